import type { LocalizedText } from '@qamariya/contracts/language';
import { NOTICE_KINDS } from '@qamariya/contracts/notices';
import { sql } from 'drizzle-orm';
import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { bytesColumn, timestampColumn } from './columns';
import { users } from './identity';

export const notices = pgTable(
  'notices',
  {
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTICE_KINDS }).notNull(),
    text: json().$type<LocalizedText>().notNull(),
    path: text().notNull(),
    mentionedUserId: uuid(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.createdAt, table.id] }),
    index()
      .on(table.mentionedUserId)
      .where(sql`${table.mentionedUserId} is not null`),
  ]
);

/** Applied when the inbox is read, so that sending a notice stays a single insert. */
export const inboxStates = pgTable('inbox_states', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  mutedKinds: text({ enum: NOTICE_KINDS }).array().notNull().default([]),
  /** Notices created at or before this time are read. */
  readUntil: timestampColumn(),
});

/** Messages waiting to be sent. They are encrypted, since they hold a phone number and codes. */
export const smsOutbox = pgTable(
  'sms_outbox',
  {
    id: uuid().primaryKey(),
    ciphertext: bytesColumn().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: timestampColumn()
      .notNull()
      .default(sql`'epoch'`),
  },
  (table) => [index().on(table.nextAttemptAt)]
);
