import type { LocalizedText } from '@qamariya/contracts/language';
import { NOTICE_KINDS } from '@qamariya/contracts/notices';
import { sql } from 'drizzle-orm';
import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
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
    readAt: timestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index()
      .on(table.mentionedUserId)
      .where(sql`${table.mentionedUserId} is not null`),
  ]
);
