import type { LocalizedText } from '@qamariya/contracts/language';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { users } from './identity';

/** Append-only, except that erasure may set `detail` to null. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: uuid().primaryKey(),
    operatorId: uuid()
      .notNull()
      .references(() => users.id),
    action: text().notNull(),
    summary: jsonb().$type<LocalizedText>().notNull(),
    subjectUserId: uuid().references(() => users.id),
    refId: text(),
    detail: text(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.subjectUserId, table.id), index().on(table.operatorId, table.id)]
);
