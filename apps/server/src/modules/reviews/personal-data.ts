import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';

import { selectShopId } from '#modules/catalog';
import type { PersonalDataPolicy } from '#platform';
import { products } from '#schema/catalog';
import { reports, reviews } from '#schema/reviews';

export const personalData: PersonalDataPolicy = {
  name: 'reviews',
  tables: [reviews, reports],

  async exportData(executor, user) {
    const { target, cause, note, status, createdAt } = reports;
    return {
      reviews: await executor.select().from(reviews).where(eq(reviews.authorId, user.id)),
      replies: await executor
        .select({ reviewId: reviews.id, reply: reviews.reply })
        .from(reviews)
        .where(and(eq(reviews.shopId, selectShopId(user.id)), isNotNull(reviews.reply))),
      reports: await executor
        .select({ target, cause, note, status, createdAt })
        .from(reports)
        .where(eq(reports.reporterId, user.id)),
    };
  },

  listSharedRecords: (tx, user) =>
    tx.select({ id: reports.id }).from(reports).where(eq(reports.reporterId, user.id)),

  /** Erases what the user wrote and what was written about their shop. The stars stay. */
  async eraseData(tx, user) {
    const shopId = selectShopId(user.id);
    const productIds = tx
      .select({ id: products.id })
      .from(products)
      .where(eq(products.shopId, shopId));
    await tx.update(reports).set({ note: '', reason: null }).where(eq(reports.reporterId, user.id));
    const erasedTexts = { reportedText: '', note: '', reason: null };
    await tx.update(reports).set(erasedTexts).where(eq(reports.publisherId, user.id));
    await tx.update(reports).set(erasedTexts).where(inArray(reports.productId, productIds));
    // A review and its reply often address the other side by name.
    await tx
      .update(reviews)
      .set({ text: '', reply: null })
      .where(or(eq(reviews.authorId, user.id), eq(reviews.shopId, shopId)));
  },
};
