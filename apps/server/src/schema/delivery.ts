import {
  type Attempt,
  ATTEMPT_REASONS,
  CASH_MOVEMENT_KINDS,
  COURIER_STATUSES,
  EXCEPTION_KINDS,
  REPORTED_ACTIONS,
  type Resolution,
  TRIP_OUTCOMES,
  VEHICLES,
} from '@qamariya/contracts/delivery';
import { GOVERNORATES } from '@qamariya/contracts/geography';
import { CASE_STATUSES } from '@qamariya/contracts/queues';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { branches } from './branches';
import { amountColumn, timestampColumn } from './columns';
import { users } from './identity';
import { orders } from './orders';

export const couriers = pgTable(
  'couriers',
  {
    id: uuid()
      .primaryKey()
      .references(() => users.id),
    /** Replaced by each application, so that the queue is paged in order of applying. */
    applicationId: uuid().notNull(),
    status: text({ enum: COURIER_STATUSES }).notNull(),
    reason: text(),
    governorates: text({ enum: GOVERNORATES }).array().notNull(),
    vehicle: text({ enum: VEHICLES }).notNull(),
    onDuty: boolean().notNull().default(false),
    cashLimit: amountColumn().notNull(),
    /** The negated balance of the courier's `courier_cash` account, as a value that can be locked. */
    cashInHand: amountColumn().notNull().default(0),
    deliveredCount: integer().notNull().default(0),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    appliedAt: timestampColumn().notNull(),
    lastDeliveredAt: timestampColumn(),
  },
  (table) => [
    index().on(table.applicationId),
    index().on(table.status, table.applicationId),
    index().on(table.onDuty, table.id),
    check('couriers_on_duty_approved', sql`not ${table.onDuty} or ${table.status} = 'approved'`),
    check('couriers_cash_non_negative', sql`${table.cashInHand} >= 0`),
  ]
);

/** One row for each order that has been ready. The lock on the order's row guards it. */
export const deliveries = pgTable(
  'deliveries',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id),
    /** Couriers who had the job. Each of them may send a late report. */
    formerCourierIds: uuid().array().notNull().default([]),
    /** Former couriers whom automatic dispatch skips. */
    excludedCourierIds: uuid().array().notNull().default([]),
    attempts: jsonb().$type<Attempt[]>().notNull().default([]),
    failedCodeCount: integer().notNull().default(0),
    /** The latest proof photo, unless an operator rejected it. */
    proofPhotoRef: uuid(),
    /** When the next step becomes late. */
    dueAt: timestampColumn().notNull(),
    /** When to look for another courier. Set only while a courier has yet to pick the order up. */
    reassignAt: timestampColumn(),
  },
  (table) => [
    index()
      .on(table.reassignAt)
      .where(sql`${table.reassignAt} is not null`),
  ]
);

/** A job that a courier finished. */
export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .unique()
      .references(() => orders.id),
    courierId: uuid()
      .notNull()
      .references(() => users.id),
    outcome: text({ enum: TRIP_OUTCOMES }).notNull(),
    earning: amountColumn().notNull(),
    rating: integer(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.courierId, table.createdAt, table.id)]
);

export const courierCashMovements = pgTable(
  'courier_cash_movements',
  {
    id: uuid().primaryKey(),
    courierId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: CASH_MOVEMENT_KINDS }).notNull(),
    /** Negative when the courier's debt fell. */
    amount: amountColumn().notNull(),
    /** `couriers.cashInHand` after this movement. */
    cashInHand: amountColumn().notNull(),
    orderId: uuid().references(() => orders.id),
    branchId: uuid().references(() => branches.id),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.courierId, table.id),
    index('courier_wallet_hand_ins_index')
      .on(table.courierId, table.createdAt, table.id)
      .where(sql`${table.kind} = 'wallet_hand_in'`),
  ]
);

export const deliveryExceptions = pgTable(
  'delivery_exceptions',
  {
    id: uuid().primaryKey(),
    kind: text({ enum: EXCEPTION_KINDS }).notNull(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    courierId: uuid()
      .notNull()
      .references(() => users.id),
    /** The missing cash of `short_cash`, or the reported cash of a `conflict`. */
    amount: amountColumn().notNull().default(0),
    reportedAction: text({ enum: REPORTED_ACTIONS }),
    /** The reason of the last failed attempt that a `conflict` reported. */
    attemptReason: text({ enum: ATTEMPT_REASONS }),
    photoRef: uuid(),
    isDisputed: boolean().notNull().default(false),
    status: text({ enum: CASE_STATUSES }).notNull().default('pending'),
    resolution: text().$type<Resolution>(),
    reason: text(),
    /** With `paidAmount`: the wallet that received the cash of a conflict. */
    payeeId: uuid().references(() => users.id),
    paidAmount: amountColumn(),
    createdAt: timestampColumn().notNull(),
    decidedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.status, table.id),
    index().on(table.orderId),
    index().on(table.courierId, table.id),
    uniqueIndex('delivery_exceptions_open_index')
      .on(table.courierId, table.kind, table.orderId)
      .where(sql`${table.status} = 'pending'`),
    index()
      .on(table.payeeId, table.decidedAt, table.id)
      .where(sql`${table.payeeId} is not null`),
  ]
);
