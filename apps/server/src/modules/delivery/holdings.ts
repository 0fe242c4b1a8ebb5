import { and, eq, sql } from 'drizzle-orm';

import { buildSum, type Holding } from '#platform';
import { couriers, deliveryExceptions as exceptions } from '#schema/delivery';

import { IS_PENDING } from './exception-rows';

const currency = sql<'YER'>`'YER'`;

export const holdings: Holding[] = [
  {
    account: 'courier_cash',
    sumOpenItems: (executor) =>
      executor
        .select({
          amount: buildSum(sql`-${couriers.cashInHand}`),
          currency,
        })
        .from(couriers),
  },
  {
    account: 'unmatched_cash',
    sumOpenItems: (executor) =>
      executor
        .select({ amount: buildSum(exceptions.amount), currency })
        .from(exceptions)
        .where(and(IS_PENDING, eq(exceptions.kind, 'conflict'))),
  },
];
