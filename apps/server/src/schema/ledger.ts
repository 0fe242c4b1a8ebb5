import { ACCOUNTS, ENTRY_KINDS } from '@qamariya/contracts/ledger';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { amountColumn, currencyColumn, timestampColumn } from './columns';
import { users } from './identity';

/** `balance` is maintained by the insert trigger of `ledger_entries`. */
export const wallets = pgTable(
  'wallets',
  {
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    currency: currencyColumn().notNull(),
    balance: amountColumn().notNull().default(0),
    frozen: boolean().notNull().default(false),
    closed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.currency] }),
    check('wallets_balance_non_negative', sql`${table.balance} >= 0`),
    check('wallets_closed_is_empty', sql`not ${table.closed} or ${table.balance} = 0`),
    check('wallets_balance_safe_integer', sql`${table.balance} <= 9007199254740991`),
  ]
);

/** Append-only. The wallet of a `wallet` entry is identified by `ownerId` and `currency`. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    postingId: uuid().notNull(),
    account: text({ enum: ACCOUNTS }).notNull(),
    ownerId: uuid(),
    currency: currencyColumn().notNull(),
    amount: amountColumn().notNull(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    refId: uuid().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index()
      .on(table.ownerId, table.account, table.currency, table.createdAt)
      .where(sql`${table.ownerId} is not null`),
    index('ledger_entries_created_at_index').using('brin', table.createdAt),
  ]
);

/** A row with a null `fingerprint` is a voided key. */
export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    key: text().notNull(),
    fingerprint: text(),
    reply: json(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })]
);
