import type { Page, PageQuery } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import type { orderEndpoints, OrderStatus, OrderViewer } from '@qamariya/contracts/orders';
import { parsePhone } from '@qamariya/contracts/text';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import { matchesPhone } from '#modules/identity';
import { buildPage, type Context, type RouteRequest } from '#platform';
import { users } from '#schema/identity';
import { orders } from '#schema/orders';

import { buildNumberSearch, IS_OPEN } from './order-rows';
import { buildOrderReply, type OrderReply, selectNamedOrders } from './present-order';

interface ListRequest {
  context: Context;
  language: Language;
  query: PageQuery & { status?: OrderStatus | 'open' };
}

function isOlderThan(orderId: string): SQL {
  return sql`(${orders.createdAt}, ${orders.id}) <
    ((select previous.created_at from ${orders} previous where previous.id = ${orderId}), ${orderId})`;
}

async function listOrders(
  { context, language, query }: ListRequest,
  viewer: OrderViewer,
  viewerFilter: SQL | undefined
): Promise<Page<OrderReply>> {
  const { status, cursor, limit } = query;
  const filter = and(
    viewerFilter,
    status === 'open' ? IS_OPEN : status && eq(orders.status, status),
    cursor ? isOlderThan(cursor) : undefined
  );
  const rows = await selectNamedOrders(context.db, { filter, limit: limit + 1, language });
  return buildPage(
    rows.map((row) => buildOrderReply(row, viewer)),
    limit,
    (order) => order.id
  );
}

export function listBuyerOrders(
  request: RouteRequest<typeof orderEndpoints.list>
): Promise<Page<OrderReply>> {
  const { checkoutId } = request.query;
  const checkoutFilter = checkoutId ? eq(orders.checkoutId, checkoutId) : undefined;
  return listOrders(
    request,
    'buyer',
    and(eq(orders.buyerId, request.session.userId), checkoutFilter)
  );
}

export function listShopOrders(
  request: RouteRequest<typeof orderEndpoints.listForShop>
): Promise<Page<OrderReply>> {
  return listOrders(request, 'trader', eq(orders.traderId, request.session.userId));
}

function buildOrderSearch(searchText: string): SQL {
  const phone = parsePhone(searchText);
  const buyerFilter = phone
    ? sql`${orders.buyerId} = (select ${users.id} from ${users} where ${matchesPhone(phone)})`
    : undefined;
  return or(buyerFilter, buildNumberSearch(searchText)) ?? sql`false`;
}

export function searchOrders(
  request: RouteRequest<typeof orderEndpoints.search>
): Promise<Page<OrderReply>> {
  const { q } = request.query;
  return listOrders(request, 'operator', q ? buildOrderSearch(q) : IS_OPEN);
}
