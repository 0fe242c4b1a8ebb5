import type { courierCashEndpoints, Shortfall } from '@qamariya/contracts/delivery';
import type { Page } from '@qamariya/contracts/http';
import { and, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';

import { selectBranchName } from '#modules/branches';
import { selectUserName } from '#modules/identity';
import { buildPage, requireRow, type RouteReply, type RouteRequest } from '#platform';
import {
  courierCashMovements as movements,
  deliveryExceptions as exceptions,
} from '#schema/delivery';
import { orders } from '#schema/orders';

import { IS_PENDING } from './exception-rows';

type ListMovements = typeof courierCashEndpoints.listMovements;
type GetReceipt = typeof courierCashEndpoints.getReceipt;

const movementColumns = {
  id: movements.id,
  kind: movements.kind,
  amount: movements.amount,
  cashInHand: movements.cashInHand,
  createdAt: movements.createdAt,
};

export async function listCashMovements({
  context,
  session,
  query,
  language,
}: RouteRequest<ListMovements>): Promise<RouteReply<ListMovements>> {
  const rows = await context.db
    .select({
      ...movementColumns,
      orderNumber: orders.number,
      branchName: selectBranchName(movements.branchId, language),
    })
    .from(movements)
    .leftJoin(orders, eq(orders.id, movements.orderId))
    .where(
      and(
        eq(movements.courierId, session.userId),
        query.cursor ? lt(movements.id, query.cursor) : undefined
      )
    )
    .orderBy(desc(movements.id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, (movement) => movement.id);
}

export async function getHandInReceipt({
  context,
  session,
  params,
  language,
}: RouteRequest<GetReceipt>): Promise<RouteReply<GetReceipt>> {
  const isVisible = session.roles.includes('operator')
    ? undefined
    : eq(movements.courierId, session.userId);
  const handIn = requireRow(
    await context.db
      .select({
        ...movementColumns,
        branchName: selectBranchName(movements.branchId, language),
        courierName: selectUserName(movements.courierId, language),
      })
      .from(movements)
      .where(
        and(
          eq(movements.id, params.id),
          inArray(movements.kind, ['branch_hand_in', 'wallet_hand_in']),
          isVisible
        )
      )
  );
  return { ...handIn, orderNumber: null };
}

export async function listShortfalls({
  context,
  session,
  query,
}: RouteRequest<typeof courierCashEndpoints.listShortfalls>): Promise<Page<Shortfall>> {
  const rows = await context.db
    .select({
      orderId: orders.id,
      number: orders.number,
      total: orders.total,
      codCollected: sql`${orders.codCollected}`.mapWith(Number),
    })
    .from(exceptions)
    .innerJoin(orders, eq(orders.id, exceptions.orderId))
    .where(
      and(
        eq(exceptions.courierId, session.userId),
        eq(exceptions.kind, 'short_cash'),
        IS_PENDING,
        query.cursor ? gt(exceptions.orderId, query.cursor) : undefined
      )
    )
    .orderBy(exceptions.orderId)
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, (shortfall) => shortfall.orderId);
}
