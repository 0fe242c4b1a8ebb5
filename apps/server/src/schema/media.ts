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
    /** SHA-256 of the uploaded bytes. */
    contentHash: text().notNull(),
    createdAt: timestampColumn().notNull(),
    /** Null while a record refers to the file. Otherwise the time at which it is deleted. */
    expiresAt: timestampColumn(),
  },
  (table) => [
    index().on(table.ownerId),
    index()
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
  ]
);
