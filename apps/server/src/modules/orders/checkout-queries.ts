import type { CartItem } from '@qamariya/contracts/orders';
import { and, count, eq, sql } from 'drizzle-orm';

import { prepareStatement, requireRow, type Transaction } from '#platform';
import { products } from '#schema/catalog';
import { orderNumbers, orders } from '#schema/orders';

import { IS_OPEN } from './order-rows';

const selectNumbers = prepareStatement((db) =>
  db
    .select({ number: sql`nextval(${orderNumbers.seqName})`.mapWith(Number) })
    .from(products)
    .where(sql`${products.id} = any(${sql.placeholder('productIds')})`)
    .groupBy(products.shopId)
);

/** Takes one order number for each shop in the cart, without waiting for the cart to be read. */
export async function reserveOrderNumbers(
  tx: Transaction,
  items: readonly CartItem[]
): Promise<number[]> {
  const rows = await selectNumbers(tx, { productIds: items.map((item) => item.productId) });
  return rows.map((row) => row.number);
}

const selectCashOrderCount = prepareStatement((db) =>
  db
    .select({ orderCount: count() })
    .from(orders)
    .where(
      and(eq(orders.buyerId, sql.placeholder('buyerId')), IS_OPEN, eq(orders.payMethod, 'cod'))
    )
);

export async function countOpenCashOrders(tx: Transaction, buyerId: string): Promise<number> {
  return requireRow(await selectCashOrderCount(tx, { buyerId })).orderCount;
}
