import type { Money } from '@qamariya/contracts/money';
import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { buildSum, type Executor, type Holding } from '#platform';
import { orders, traderDebts } from '#schema/orders';

function sumRials(executor: Executor, table: PgTable, amount: SQL): Promise<Money[]> {
  return executor
    .select({
      amount: buildSum(amount),
      currency: sql<'YER'>`'YER'`,
    })
    .from(table);
}

export const holdings: Holding[] = [
  {
    account: 'order_escrow',
    sumOpenItems: (executor) => sumRials(executor, orders, sql`${orders.escrowAmount}`),
  },
  {
    account: 'trader_debt',
    sumOpenItems: (executor) => sumRials(executor, traderDebts, sql`-${traderDebts.amount}`),
  },
];
