import { sql } from 'drizzle-orm';

import { buildShopName } from '#modules/catalog';
import type { ActivitySource } from '#platform';
import { shops } from '#schema/catalog';
import {
  courierCashMovements as movements,
  deliveryExceptions as exceptions,
  trips,
} from '#schema/delivery';
import { orders } from '#schema/orders';

const currency = sql`'YER'`;

/** The cash of a conflict that an operator paid into a wallet. */
const conflictPayout = {
  table: exceptions,
  userId: exceptions.payeeId,
  id: exceptions.id,
  refId: exceptions.orderId,
  createdAt: exceptions.decidedAt,
  amount: exceptions.paidAmount,
  currency,
};
const fromOrder = sql`from ${orders} where ${orders.id} = ${exceptions.orderId}`;

export const activitySources: ActivitySource[] = [
  {
    kind: 'courier_earning',
    table: trips,
    filter: sql`${trips.earning} > 0`,
    userId: trips.courierId,
    id: trips.id,
    createdAt: trips.createdAt,
    amount: trips.earning,
    currency,
  },
  {
    kind: 'courier_hand_in',
    table: movements,
    filter: sql`${movements.kind} = 'wallet_hand_in'`,
    userId: movements.courierId,
    id: movements.id,
    createdAt: movements.createdAt,
    amount: movements.amount,
    currency,
  },
  {
    ...conflictPayout,
    kind: 'sale',
    filter: sql`${exceptions.resolution} = 'pay_trader'`,
    selectCounterparty: () => sql`(select ${orders.number} ${fromOrder})`,
  },
  {
    ...conflictPayout,
    kind: 'refund_received',
    filter: sql`${exceptions.resolution} in ('refund_buyer', 'cover_shortfall')`,
    selectCounterparty: (language) =>
      sql`(select ${buildShopName(language)} from ${shops} where ${shops.id} = (select ${orders.shopId} ${fromOrder}))`,
  },
  {
    ...conflictPayout,
    kind: 'courier_earning',
    filter: sql`${exceptions.resolution} = 'dismiss_report'`,
  },
];
