import {
  type reportEndpoints,
  reportRefusals,
  type ReportTarget,
} from '@qamariya/contracts/reviews';
import { DAY_MS } from '@qamariya/contracts/time';
import { and, eq } from 'drizzle-orm';

import { isPublished } from '#modules/catalog';
import {
  consumeRateLimit,
  createId,
  type Executor,
  type RateLimit,
  requireRow,
  type RouteRequest,
} from '#platform';
import { products, shops } from '#schema/catalog';
import { reports, reviews } from '#schema/reviews';

const REPORT_LIMIT: RateLimit = { name: 'report', maxAttempts: 20, windowMs: DAY_MS };

function selectTarget(
  executor: Executor,
  target: ReportTarget,
  targetId: string
): Promise<{ productId: string; publisherId: string; reportedText?: string }[]> {
  if (target === 'review') {
    return executor
      .select({
        productId: reviews.productId,
        publisherId: reviews.authorId,
        reportedText: reviews.text,
      })
      .from(reviews)
      .where(and(eq(reviews.id, targetId), eq(reviews.removed, false)));
  }
  return executor
    .select({ productId: products.id, publisherId: shops.ownerId })
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(and(eq(products.id, targetId), isPublished));
}

/** A second report of the same target by the same user is ignored while the first is open. */
export async function createReport({
  context,
  session,
  body,
}: RouteRequest<typeof reportEndpoints.create>): Promise<void> {
  const reporterId = session.userId;
  await consumeRateLimit(context, REPORT_LIMIT, reporterId);
  const {
    productId,
    publisherId,
    reportedText = '',
  } = requireRow(await selectTarget(context.db, body.target, body.targetId));
  if (publisherId === reporterId) throw reportRefusals.ownContent();

  await context.db
    .insert(reports)
    .values({
      ...body,
      id: createId(),
      reporterId,
      productId,
      publisherId,
      reportedText,
      status: 'pending',
      createdAt: context.clock.now(),
    })
    .onConflictDoNothing();
}
