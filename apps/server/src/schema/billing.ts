import {
  BUNDLE_KINDS,
  INCONCLUSIVE_REPLIES,
  type ManagedBundle,
  PAYMENT_STATUSES,
  PROVIDER_KINDS,
} from '@qamariya/contracts/billing';
import type { LocalizedText } from '@qamariya/contracts/language';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { buildActivityStatusIndex } from './activity';
import { amountColumn, timestampColumn } from './columns';
import { users } from './identity';

/** Providers that operators have added or edited. A row overrides the built-in provider of its id. */
export const providers = pgTable('providers', {
  id: text().primaryKey(),
  name: jsonb().$type<LocalizedText>().notNull(),
  kind: text({ enum: PROVIDER_KINDS }).notNull(),
  patterns: text().array().notNull(),
  minAmount: amountColumn().notNull(),
  maxAmount: amountColumn().notNull(),
  active: boolean().notNull(),
});

export const bundles = pgTable(
  'bundles',
  {
    id: uuid().primaryKey(),
    operator: text().notNull(),
    code: text().notNull(),
    name: jsonb().$type<LocalizedText>().notNull(),
    description: jsonb().$type<LocalizedText>().notNull(),
    kind: text({ enum: BUNDLE_KINDS }).notNull(),
    price: amountColumn().notNull(),
    validityDays: integer().notNull(),
    active: boolean().notNull(),
  },
  (table) => [uniqueIndex('bundles_code_unique').on(table.operator, table.code)]
);

/** Bill payments and bundle purchases. `providerName` and `bundle` are copies made at payment. */
export const billPayments = pgTable(
  'bill_payments',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: ['bill', 'bundle'] }).notNull(),
    provider: text().notNull(),
    providerName: jsonb().$type<LocalizedText>().notNull(),
    accountNo: text().notNull(),
    amount: amountColumn().notNull(),
    bundle: jsonb().$type<Pick<ManagedBundle, 'id' | 'code' | 'name' | 'validityDays'>>(),
    status: text({ enum: PAYMENT_STATUSES }).notNull().default('pending'),
    providerRef: text(),
    failureReason: jsonb().$type<LocalizedText>(),
    checkCount: integer().notNull().default(0),
    lastReply: text({ enum: INCONCLUSIVE_REPLIES }),
    nextCheckAt: timestampColumn().notNull(),
    /** When the payment entered the operators' queue. */
    escalatedAt: timestampColumn(),
    settledAt: timestampColumn(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.kind, table.createdAt, table.id),
    buildActivityStatusIndex(
      'bill_payments_activity_status_index',
      [table.userId, table.kind],
      buildActivityStatus(table.status),
      table
    ),
    index().on(table.accountNo),
    index()
      .on(table.nextCheckAt)
      .where(sql`${table.status} = 'pending'`),
    index('bill_payments_escalated_account_no_index')
      .using('gin', table.accountNo.op('gin_trgm_ops'))
      .where(sql`${table.escalatedAt} is not null`),
    index('bill_payments_escalated_index')
      .on(table.id)
      .where(sql`${table.escalatedAt} is not null`),
  ]
);

export const savedNumbers = pgTable(
  'saved_numbers',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    provider: text().notNull(),
    accountNo: text().notNull(),
    label: text().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.provider, table.accountNo),
    index().on(table.accountNo),
  ]
);

export function buildActivityStatus(status: SQLWrapper): SQL {
  return sql`case ${status} when 'success' then 'completed' else ${status} end`;
}
