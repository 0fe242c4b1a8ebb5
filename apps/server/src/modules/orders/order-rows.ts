import { normalizeDigits } from '@qamariya/contracts/text';
import { type Column, eq, type SQL, sql } from 'drizzle-orm';

import { prepareStatement, requireRow, type Transaction } from '#platform';
import { orders } from '#schema/orders';

export type OrderRow = typeof orders.$inferSelect;

// Literals instead of parameters, so that a prepared statement can use the partial indexes.
export const IS_OPEN = sql`${orders.status} not in ('delivered', 'cancelled')`;
export const IS_NOT_CANCELLED = sql`${orders.status} <> 'cancelled'`;
export const IS_UNSETTLED = sql`${IS_NOT_CANCELLED} and ${orders.settledAt} is null`;

/** Builds a condition on an order number. Returns `undefined` unless `searchText` is a number. */
export function buildNumberSearch(
  searchText = '',
  column: Column = orders.number
): SQL | undefined {
  const digits = /^#?(\d{1,15})$/.exec(normalizeDigits(searchText))?.[1];
  return digits === undefined ? undefined : eq(column, Number(digits));
}

const selectForUpdate = prepareStatement((db) =>
  db
    .select()
    .from(orders)
    .where(eq(orders.id, sql.placeholder('orderId')))
    .for('no key update')
);

/** Every function that changes an order takes the row that this, or the previous change, returned. */
export async function lockOrder(tx: Transaction, orderId: string): Promise<OrderRow> {
  return requireRow(await selectForUpdate(tx, { orderId }));
}

export function updateOrder(
  tx: Transaction,
  order: OrderRow,
  changes: Partial<OrderRow>
): OrderRow {
  tx.defer(tx.update(orders).set(changes).where(eq(orders.id, order.id)));
  return { ...order, ...changes };
}

export function setOrderCourier(
  tx: Transaction,
  order: OrderRow,
  courierId: string | null
): OrderRow {
  return updateOrder(tx, order, { courierId });
}
