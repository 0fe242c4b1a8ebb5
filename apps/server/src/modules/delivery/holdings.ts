import { and, eq, sql } from 'drizzle-orm';

import type { Holding } from '#platform';
import { couriers, deliveryExceptions as exceptions } from '#schema/delivery';

import { IS_PENDING } from './exception-rows';

const currency = sql<'YER'>`'YER'`;

export const holdings: Holding[] = [
  {
    account: 'courier_cash',
    sumOpenItems: (executor) =>
      executor
        .select({
          amount: sql`coalesce(sum(-${couriers.cashInHand}), 0)`.mapWith(Number),
          currency,
        })
        .from(couriers),
  },
  {
    account: 'unmatched_cash',
    sumOpenItems: (executor) =>
      executor
        .select({ amount: sql`coalesce(sum(${exceptions.amount}), 0)`.mapWith(Number), currency })
        .from(exceptions)
        .where(and(IS_PENDING, eq(exceptions.kind, 'conflict'))),
  },
];
