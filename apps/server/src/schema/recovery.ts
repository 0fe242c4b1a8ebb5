import { CASE_STATUSES } from '@qamariya/contracts/queues';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { users } from './identity';

const requestColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id),
  /** The account's number at the time of the request. */
  accountPhone: text().notNull(),
  /** The number that received the code. An approval makes it the account's number. */
  phone: text().notNull(),
  /** The hash of the new PIN. Empty once a challenge is submitted or a recovery is decided. */
  pinHash: text().notNull(),
  spokenDigits: text().notNull(),
  isKnownDevice: boolean().notNull(),
};

/** A recovery that has passed the code check and waits for its video. */
export const recoveryChallenges = pgTable(
  'recovery_challenges',
  {
    tokenHash: text().primaryKey(),
    ...requestColumns,
    isSubmitted: boolean().notNull().default(false),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)]
);

export const recoveries = pgTable(
  'recoveries',
  {
    id: uuid().primaryKey(),
    ...requestColumns,
    videoRef: uuid().notNull(),
    status: text({ enum: CASE_STATUSES }).notNull(),
    reason: text(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.status, table.id)]
);
