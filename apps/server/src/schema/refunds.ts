import type { OrderLine } from '@qamariya/contracts/orders';
import { REFUND_STATUSES } from '@qamariya/contracts/refunds';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { amountColumn, timestampColumn } from './columns';
import { users } from './identity';
import { orders } from './orders';

/** All amounts are in YER. */
export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    orderNumber: bigint({ mode: 'number' }).notNull(),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    traderId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: REFUND_STATUSES }).notNull(),
    items: jsonb().$type<OrderLine[]>().notNull(),
    amount: amountColumn().notNull(),
    /** `amount` less the commission that the company gives back. */
    traderShare: amountColumn().notNull(),
    reason: text().notNull(),
    photos: jsonb().$type<string[]>().notNull(),
    traderNote: text(),
    operatorNote: text(),
    decidedBy: text({ enum: ['trader', 'operator'] }),
    /** Whether it is, or was, a case of the operators' queue. */
    isEscalated: boolean().notNull().default(false),
    /** Set while the status is `requested`. */
    escalatesAt: timestampColumn(),
    createdAt: timestampColumn().notNull(),
    closedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.orderId, table.id),
    uniqueIndex()
      .on(table.orderId)
      .where(sql`${table.closedAt} is null`),
    index().on(table.buyerId, table.closedAt, table.id),
    index().on(table.traderId, table.closedAt, table.id),
    index().on(table.status, table.id),
    index().on(table.orderNumber),
    index()
      .on(table.id)
      .where(sql`${table.isEscalated}`),
    index()
      .on(table.escalatesAt)
      .where(sql`${table.escalatesAt} is not null`),
  ]
);
