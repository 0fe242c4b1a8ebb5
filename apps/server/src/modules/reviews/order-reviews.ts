import { commonRefusals } from '@qamariya/contracts/http';
import {
  type ReviewableProduct,
  type reviewEndpoints,
  reviewRefusals,
} from '@qamariya/contracts/reviews';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { applyRatingChanges } from '#modules/catalog';
import { lockUser } from '#modules/identity';
import { sendNotice } from '#modules/notices';
import { createId, type Executor, requireRow, type RouteRequest, runTransaction } from '#platform';
import { orders } from '#schema/orders';
import { reviews } from '#schema/reviews';

type Order = typeof orders.$inferSelect;

async function getDeliveredOrder(
  executor: Executor,
  buyerId: string,
  orderId: string
): Promise<Order> {
  const order = requireRow(
    await executor
      .select()
      .from(orders)
      .where(and(eq(orders.id, orderId), eq(orders.buyerId, buyerId)))
  );
  if (order.status !== 'delivered') throw reviewRefusals.notDelivered();
  return order;
}

/** Matches the buyer's reviews of the products of `order`, from whichever order they came. */
function belongsToOrder({ buyerId, items }: Order): SQL | undefined {
  const productIds = items.map((line) => line.productId);
  return and(eq(reviews.authorId, buyerId), inArray(reviews.productId, productIds));
}

export async function listReviewableProducts(
  executor: Executor,
  buyerId: string,
  orderId: string
): Promise<ReviewableProduct[]> {
  const order = await getDeliveredOrder(executor, buyerId, orderId);
  const ownReviews = await executor.select().from(reviews).where(belongsToOrder(order));
  const linesByProduct = new Map(order.items.map((line) => [line.productId, line]));

  return [...linesByProduct.values()].map(({ productId, title, photo }) => {
    const review = ownReviews.find((row) => row.productId === productId);
    return {
      productId,
      title,
      photo,
      review: review ? { rating: review.rating, text: review.text, removed: review.removed } : null,
    };
  });
}

/** A buyer has one review of each product, so buying it again cannot multiply their weight. */
export function saveReviews({
  context,
  session,
  params,
  body,
}: RouteRequest<typeof reviewEndpoints.save>): Promise<void> {
  const authorId = session.userId;
  return runTransaction(context, async (tx) => {
    const [, order] = await Promise.all([
      lockUser(tx, authorId),
      getDeliveredOrder(tx, authorId, params.id),
    ]);
    const previousReviews = await tx
      .select()
      .from(reviews)
      .where(belongsToOrder(order))
      .for('no key update');

    const ratingChanges = body.items.map(({ productId, rating }) => {
      if (!order.items.some((line) => line.productId === productId))
        throw commonRefusals.notFound();
      const previousReview = previousReviews.find((review) => review.productId === productId);
      if (previousReview?.removed) throw reviewRefusals.reviewRemoved();
      return { productId, previous: previousReview?.rating ?? null, next: rating };
    });

    for (const item of body.items) {
      tx.defer(
        tx
          .insert(reviews)
          .values({ ...item, id: createId(), authorId, shopId: order.shopId, createdAt: tx.now })
          .onConflictDoUpdate({
            target: [reviews.authorId, reviews.productId],
            set: { rating: item.rating, text: item.text },
          })
      );
    }
    applyRatingChanges(tx, order.shopId, ratingChanges);

    if (ratingChanges.some(({ previous }) => previous === null)) {
      sendNotice(tx, {
        userId: order.traderId,
        kind: 'shop',
        text: {
          en: `The buyer of order ${order.number} wrote a review`,
          ar: `وصلك تقييم جديد على الطلب ${order.number}`,
        },
        path: '/shop/reviews',
      });
    }
  });
}
