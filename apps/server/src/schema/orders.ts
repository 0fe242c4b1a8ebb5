import { GOVERNORATES } from '@qamariya/contracts/geography';
import {
  type Address,
  CANCEL_CAUSES,
  ORDER_STATUSES,
  type OrderLine,
  PAY_METHODS,
} from '@qamariya/contracts/orders';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { buildActivityStatusIndex } from './activity';
import { shops } from './catalog';
import { amountColumn, timestampColumn } from './columns';
import { users } from './identity';

export const orderNumbers = pgSequence('order_numbers', { startWith: 10_001 });

/** All amounts are in YER. */
export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    /** From `orderNumbers`. A refused checkout leaves a gap. */
    number: bigint({ mode: 'number' }).notNull().unique(),
    /** Shared by the orders of one cart. */
    checkoutId: uuid().notNull(),
    buyerId: uuid()
      .notNull()
      .references(() => users.id),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    /** The owner of the shop. */
    traderId: uuid().notNull(),
    courierId: uuid().references(() => users.id),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    items: jsonb().$type<OrderLine[]>().notNull(),
    /** The goods plus `deliveryFee`. */
    total: amountColumn().notNull(),
    commission: amountColumn().notNull(),
    payMethod: text({ enum: PAY_METHODS }).notNull(),
    codCollected: amountColumn(),
    /** This order's part of the `order_escrow` account. */
    escrowAmount: amountColumn().notNull(),
    /** The part of the proceeds that repaid the trader's debt. */
    debtRepaid: amountColumn().notNull().default(0),
    // The delivery route and its terms at checkout.
    origin: text({ enum: GOVERNORATES }).notNull(),
    destination: text({ enum: GOVERNORATES }).notNull(),
    deliveryFee: amountColumn().notNull(),
    courierPay: amountColumn().notNull(),
    usualDays: integer().notNull(),
    /** Null after the buyer's data is erased. */
    address: jsonb().$type<Address>(),
    note: text().notNull(),
    /** Set while a wallet order is open. */
    handoverCode: text(),
    cancelCause: text({ enum: CANCEL_CAUSES }),
    cancelReason: text(),
    /** When the order cancels itself. Null from pickup on. */
    expiresAt: timestampColumn(),
    createdAt: timestampColumn().notNull(),
    acceptedAt: timestampColumn(),
    readyAt: timestampColumn(),
    pickedUpAt: timestampColumn(),
    deliveredAt: timestampColumn(),
    cancelledAt: timestampColumn(),
    /** When the trader was paid. Later than `deliveredAt` when the cash was short. */
    settledAt: timestampColumn(),
  },
  (table) => [
    index().on(table.buyerId, table.createdAt, table.id),
    buildActivityStatusIndex(
      'orders_activity_status_index',
      [table.buyerId, table.payMethod],
      buildActivityStatus(table.status),
      table
    ),
    index('orders_open_index')
      .on(table.buyerId, table.createdAt, table.id)
      .where(sql`${table.status} not in ('delivered', 'cancelled')`),
    index('orders_unsettled_index')
      .on(table.buyerId)
      .where(sql`${table.status} <> 'cancelled' and ${table.settledAt} is null`),
    index().on(table.checkoutId),
    index().on(table.traderId, table.createdAt, table.id),
    index().on(table.traderId, table.status, table.createdAt, table.id),
    index('orders_sales_index')
      .on(table.traderId, table.settledAt, table.id)
      .where(sql`${table.status} <> 'cancelled'`),
    index()
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
    index('orders_open_jobs_index')
      .on(table.id)
      .where(sql`${table.status} in ('ready', 'picked_up')`),
    index('orders_courier_load_index')
      .on(table.courierId, table.id, table.payMethod, table.total)
      .where(sql`${table.status} in ('ready', 'picked_up')`),
    index('orders_unassigned_index')
      .on(table.origin, table.id)
      .where(sql`${table.status} = 'ready' and ${table.courierId} is null`),
    check('orders_escrow_non_negative', sql`${table.escrowAmount} >= 0`),
  ]
);

/** The negated balance of each trader's `trader_debt` account, as a row that a payout can lock. */
export const traderDebts = pgTable(
  'trader_debts',
  {
    traderId: uuid()
      .primaryKey()
      .references(() => users.id),
    amount: amountColumn().notNull(),
  },
  (table) => [check('trader_debts_amount_non_negative', sql`${table.amount} >= 0`)]
);

/** Debt that a trader repaid from their wallet instead of from proceeds. */
export const debtPayments = pgTable(
  'debt_payments',
  {
    id: uuid().primaryKey(),
    traderId: uuid()
      .notNull()
      .references(() => users.id),
    amount: amountColumn().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.traderId, table.createdAt, table.id)]
);

export const addresses = pgTable(
  'addresses',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    governorate: text({ enum: GOVERNORATES }).notNull(),
    district: text().notNull(),
    landmark: text().notNull(),
    phone: text().notNull(),
    isDefault: boolean().notNull(),
  },
  (table) => [index().on(table.userId)]
);

export function buildActivityStatus(status: SQLWrapper): SQL {
  return sql`case ${status} when 'delivered' then 'completed' when 'cancelled' then 'cancelled' else 'pending' end`;
}
