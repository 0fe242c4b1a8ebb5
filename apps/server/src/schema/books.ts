import {
  type LedgerDifference,
  SETTLED_ACCOUNTS,
  SETTLEMENT_DIRECTIONS,
} from '@qamariya/contracts/books';
import { ACCOUNTS, ENTRY_KINDS } from '@qamariya/contracts/ledger';
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { amountColumn, currencyColumn, timestampColumn } from './columns';

/** Sums of the ledger entries up to the largest `lastEntryId`, by Asia/Aden date. */
export const ledgerDayTotals = pgTable(
  'ledger_day_totals',
  {
    account: text({ enum: ACCOUNTS }).notNull(),
    /** The branch of a till or the partner. Other accounts are summed across their owners. */
    ownerId: uuid(),
    date: date().notNull(),
    currency: currencyColumn().notNull(),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    credits: amountColumn().notNull(),
    /** Positive, like `credits`. */
    debits: amountColumn().notNull(),
    entryCount: bigint({ mode: 'number' }).notNull(),
    lastEntryId: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    unique('ledger_day_totals_key')
      .on(table.account, table.ownerId, table.date, table.currency, table.kind)
      .nullsNotDistinct(),
    index().on(table.lastEntryId),
  ]
);

/** The same entries as in `ledgerDayTotals`, summed for each wallet. */
export const walletDayTotals = pgTable(
  'wallet_day_totals',
  {
    ownerId: uuid().notNull(),
    currency: currencyColumn().notNull(),
    date: date().notNull(),
    credits: amountColumn().notNull(),
    debits: amountColumn().notNull(),
    entryCount: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.currency, table.date] })]
);

export const ledgerChecks = pgTable('ledger_checks', {
  id: uuid().primaryKey(),
  entryCount: bigint({ mode: 'number' }).notNull(),
  walletCount: integer().notNull(),
  differenceCount: integer().notNull(),
  differences: jsonb().$type<LedgerDifference[]>().notNull(),
  createdAt: timestampColumn().notNull(),
});

/** The audit log names the operator who recorded each. */
export const settlements = pgTable(
  'settlements',
  {
    id: uuid().primaryKey(),
    account: text({ enum: SETTLED_ACCOUNTS }).notNull(),
    ownerId: uuid(),
    direction: text({ enum: SETTLEMENT_DIRECTIONS }).notNull(),
    amount: amountColumn().notNull(),
    currency: currencyColumn().notNull(),
    reference: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.ownerId, table.id)]
);
