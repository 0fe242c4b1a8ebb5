import { and, eq, isNotNull } from 'drizzle-orm';

import { selectShopId } from '#modules/catalog';
import type { PersonalDataPolicy } from '#platform';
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

  /** Erases everything that the user wrote. Their stars stay in the ratings. */
  async eraseData(tx, user) {
    await tx.update(reports).set({ note: '', reason: null }).where(eq(reports.reporterId, user.id));
    await tx
      .update(reports)
      .set({ reportedText: '', note: '', reason: null })
      .where(eq(reports.publisherId, user.id));
    // A reply often addresses the buyer by name.
    await tx.update(reviews).set({ text: '', reply: null }).where(eq(reviews.authorId, user.id));
    await tx
      .update(reviews)
      .set({ reply: null })
      .where(eq(reviews.shopId, selectShopId(user.id)));
  },
};
