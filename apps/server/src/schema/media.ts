import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { users } from './identity';

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    visibility: text({ enum: ['public', 'private'] }).notNull(),
    contentType: text().notNull(),
    /** SHA-256 of the content, to find the same file on another account. */
    contentHash: text().notNull(),
    /** The hex id of the key that encrypts a private file. Null for a public file. */
    keyId: text(),
    createdAt: timestampColumn().notNull(),
    /** Null while a record refers to the file. Otherwise the time at which it is deleted. */
    expiresAt: timestampColumn(),
  },
  (table) => [
    index().on(table.ownerId, table.id),
    index().on(table.contentHash),
    index()
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
  ]
);
