import { commonRefusals, type Page } from '@qamariya/contracts/http';
import type { refundEndpoints } from '@qamariya/contracts/refunds';
import { and, eq, gt, isNull } from 'drizzle-orm';

import { getOrderViewer } from '#modules/orders';
import {
  buildPage,
  buildSinglePage,
  requireRow,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { orders } from '#schema/orders';
import { refunds } from '#schema/refunds';

import { checkEligibility } from './eligibility';
import { presentRefund, type RefundReply, selectOrderRefunds } from './refund-rows';

type ListForOrder = typeof refundEndpoints.listForOrder;

export async function listOrderRefunds({
  context,
  session,
  params,
}: RouteRequest<ListForOrder>): Promise<RouteReply<ListForOrder>> {
  const { db, clock } = context;
  const [orderRows, refundRows] = await Promise.all([
    db.select().from(orders).where(eq(orders.id, params.id)),
    selectOrderRefunds(db, params.id),
  ]);
  const order = requireRow(orderRows);
  const viewer = getOrderViewer(order, session);
  if (viewer === 'courier') throw commonRefusals.notFound();

  const { refundable } = await checkEligibility(db, order, refundRows, clock.now());
  return {
    ...buildSinglePage(refundRows.map((refund) => presentRefund(refund, viewer))),
    refundable: viewer === 'buyer' ? refundable : null,
  };
}

export async function listOpenShopRefunds({
  context,
  session,
  query,
}: RouteRequest<typeof refundEndpoints.listOpenForShop>): Promise<Page<RefundReply>> {
  const { cursor, limit } = query;
  const rows = await context.db
    .select()
    .from(refunds)
    .where(
      and(
        eq(refunds.traderId, session.userId),
        isNull(refunds.closedAt),
        cursor ? gt(refunds.id, cursor) : undefined
      )
    )
    .orderBy(refunds.id)
    .limit(limit + 1);
  return buildPage(
    rows.map((refund) => presentRefund(refund, 'trader')),
    limit,
    (refund) => refund.id
  );
}
