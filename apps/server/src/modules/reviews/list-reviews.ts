import type { PageQuery } from '@qamariya/contracts/http';
import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import type { reviewEndpoints } from '@qamariya/contracts/reviews';
import { getFirstName } from '@qamariya/contracts/text';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';

import { buildPage, type Context, type Executor, type RouteReply } from '#platform';
import { products } from '#schema/catalog';
import { users } from '#schema/identity';
import { reviews } from '#schema/reviews';

type ReviewPage = RouteReply<typeof reviewEndpoints.listReceived>;

/** Selects the newest reviews that match `condition`, including removed ones. */
export async function selectReviews(
  executor: Executor,
  condition: SQL | undefined,
  { limit, language }: { limit: number; language: Language }
): Promise<ReviewPage['items']> {
  const rows = await executor
    .select({
      id: reviews.id,
      productId: reviews.productId,
      productTitle: products.title,
      fullName: users.fullName,
      rating: reviews.rating,
      text: reviews.text,
      reply: reviews.reply,
      createdAt: reviews.createdAt,
    })
    .from(reviews)
    .innerJoin(products, eq(products.id, reviews.productId))
    .innerJoin(users, eq(users.id, reviews.authorId))
    .where(condition)
    .orderBy(desc(reviews.id))
    .limit(limit);
  return rows.map(({ fullName, ...review }) => ({
    ...review,
    authorName: fullName === '' ? CLOSED_ACCOUNT_NAME[language] : getFirstName(fullName),
  }));
}

export async function listReviews(
  { context, query, language }: { context: Context; query: PageQuery; language: Language },
  condition: SQL | undefined
): Promise<ReviewPage> {
  const rows = await selectReviews(
    context.db,
    and(
      condition,
      eq(reviews.removed, false),
      query.cursor ? lt(reviews.id, query.cursor) : undefined
    ),
    { limit: query.limit + 1, language }
  );
  return buildPage(rows, query.limit, (review) => review.id);
}
