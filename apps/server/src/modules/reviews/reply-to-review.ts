import type { reviewEndpoints } from '@qamariya/contracts/reviews';
import { and, eq } from 'drizzle-orm';

import { selectShopId } from '#modules/catalog';
import { sendNotice } from '#modules/notices';
import { requireRow, type RouteRequest, runTransaction } from '#platform';
import { reviews } from '#schema/reviews';

export function replyToReview({
  context,
  session,
  params,
  body,
}: RouteRequest<typeof reviewEndpoints.reply>): Promise<void> {
  return runTransaction(context, async (tx) => {
    const review = requireRow(
      await tx
        .select()
        .from(reviews)
        .where(
          and(
            eq(reviews.id, params.id),
            eq(reviews.shopId, selectShopId(session.userId)),
            eq(reviews.removed, false)
          )
        )
        .for('no key update')
    );
    tx.defer(tx.update(reviews).set({ reply: body.text }).where(eq(reviews.id, review.id)));

    if (review.reply === null) {
      sendNotice(tx, {
        userId: review.authorId,
        kind: 'order',
        text: { en: 'The shop replied to your review', ar: 'ردّ المتجر على تقييمك' },
        path: `/products/${review.productId}/reviews`,
      });
    }
  });
}
