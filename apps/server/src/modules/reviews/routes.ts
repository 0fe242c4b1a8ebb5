import { reportEndpoints, reviewEndpoints } from '@qamariya/contracts/reviews';
import { and, eq, isNull } from 'drizzle-orm';

import { selectShopId } from '#modules/catalog';
import { buildSinglePage, defineRoute, type Route } from '#platform';
import { reviews } from '#schema/reviews';

import { createReport } from './create-report';
import { listReviews } from './list-reviews';
import { listReviewableProducts, saveReviews } from './order-reviews';
import { replyToReview } from './reply-to-review';

export const routes: Route[] = [
  defineRoute(reviewEndpoints.listForProduct, (request) =>
    listReviews(request, eq(reviews.productId, request.params.id))
  ),
  defineRoute(reviewEndpoints.listForShop, (request) =>
    listReviews(request, eq(reviews.shopId, request.params.id))
  ),
  defineRoute(reviewEndpoints.listReceived, (request) =>
    listReviews(
      request,
      and(
        eq(reviews.shopId, selectShopId(request.session.userId)),
        request.query.filter === 'unanswered' ? isNull(reviews.reply) : undefined
      )
    )
  ),
  defineRoute(reviewEndpoints.listForOrder, async ({ context, session, params }) =>
    buildSinglePage(await listReviewableProducts(context.db, session.userId, params.id))
  ),
  defineRoute(reviewEndpoints.save, async (request) => {
    await saveReviews(request);
    return {};
  }),
  defineRoute(reviewEndpoints.reply, async (request) => {
    await replyToReview(request);
    return {};
  }),
  defineRoute(reportEndpoints.create, async (request) => {
    await createReport(request);
    return {};
  }),
];
