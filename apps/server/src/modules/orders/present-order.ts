import { commonRefusals } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import {
  isOrderOpen,
  ORDER_TRANSITIONS,
  type orderSchema,
  type OrderViewer,
} from '@qamariya/contracts/orders';
import { listActions } from '@qamariya/contracts/state-machine';
import { sql } from 'drizzle-orm';
import { desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { z } from 'zod';

import { buildShopName } from '#modules/catalog';
import { selectUserName } from '#modules/identity';
import { type Executor, requireRow, type Session } from '#platform';
import { shops } from '#schema/catalog';
import { orders } from '#schema/orders';
import { refunds } from '#schema/refunds';

import { calculateEarnings } from './escrow';
import type { OrderRow } from './order-rows';

export type OrderReply = z.output<typeof orderSchema>;
export type NamedOrder = OrderRow &
  Pick<OrderReply, 'shopName' | 'buyerName'> & { refundedShare?: number };

/** Returns the caller's part in the order. Throws `not_found` when they have none. */
export function getOrderViewer(
  order: Pick<OrderRow, 'buyerId' | 'traderId' | 'courierId'>,
  { userId, roles }: Pick<Session, 'userId' | 'roles'>
): OrderViewer {
  if (order.buyerId === userId) return 'buyer';
  if (order.traderId === userId) return 'trader';
  if (order.courierId === userId) return 'courier';
  if (roles.includes('operator')) return 'operator';
  throw commonRefusals.notFound();
}

export function buildOrderReply(order: NamedOrder, viewer: OrderViewer): OrderReply {
  const canSeeAddress = viewer === 'buyer' || viewer === 'operator' || isOrderOpen(order);
  const canSeeSale = viewer === 'trader' || viewer === 'operator';
  const { commission, debtRepaid, refundedShare = 0 } = order;
  const proceeds = calculateEarnings(order) - debtRepaid;
  return {
    id: order.id,
    number: order.number,
    status: order.status,
    viewer,
    actions: listActions(ORDER_TRANSITIONS, { from: order.status, actor: viewer }),
    buyerId: order.buyerId,
    buyerName: order.buyerName,
    shopId: order.shopId,
    shopName: order.shopName,
    courierId: order.courierId,
    items: order.items,
    deliveryFee: order.deliveryFee,
    total: order.total,
    payMethod: order.payMethod,
    codCollected: order.codCollected,
    destination: order.destination,
    address: canSeeAddress ? order.address : null,
    note: canSeeAddress ? order.note : '',
    usualDays: order.usualDays,
    handoverCode: viewer === 'buyer' ? order.handoverCode : null,
    sale: canSeeSale
      ? { commission, debtRepaid, proceeds, refundedShare, paidAt: order.settledAt }
      : null,
    cancelCause: order.cancelCause,
    cancelReason: order.cancelReason,
    expiresAt: order.expiresAt,
    createdAt: order.createdAt,
    acceptedAt: order.acceptedAt,
    readyAt: order.readyAt,
    pickedUpAt: order.pickedUpAt,
    deliveredAt: order.deliveredAt,
    cancelledAt: order.cancelledAt,
  };
}

/** Selects orders with the names of their shop and buyer, newest first. */
export function selectNamedOrders(
  executor: Executor,
  { filter, limit, language }: { filter: SQL | undefined; limit: number; language: Language }
): Promise<NamedOrder[]> {
  return executor
    .select({
      ...getTableColumns(orders),
      // Erasure renames a shop in Arabic only.
      shopName: buildShopName(language),
      refundedShare: sql`(select coalesce(sum(${refunds.traderShare}), 0) from ${refunds}
        where ${refunds.orderId} = ${orders.id} and ${refunds.status} = 'refunded')`.mapWith(
        Number
      ),
      buyerName: selectUserName(orders.buyerId, language),
    })
    .from(orders)
    .innerJoin(shops, eq(shops.id, orders.shopId))
    .where(filter)
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(limit);
}

/** Reads an order as the caller may see it. In a transaction, it reflects the deferred writes. */
export async function presentOrder(
  executor: Executor,
  orderId: string,
  { session, language }: { session: Pick<Session, 'userId' | 'roles'>; language: Language }
): Promise<OrderReply> {
  const order = requireRow(
    await selectNamedOrders(executor, { filter: eq(orders.id, orderId), limit: 1, language })
  );
  return buildOrderReply(order, getOrderViewer(order, session));
}
