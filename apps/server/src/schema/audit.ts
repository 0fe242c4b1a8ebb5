import type { LocalizedText } from '@qamariya/contracts/language';
import { sql } from 'drizzle-orm';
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
    /** `foldText` of `summary` in both languages, for search. */
    foldedSummary: text().notNull(),
    subjectUserId: uuid().references(() => users.id),
    refId: text(),
    detail: text(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.subjectUserId, table.createdAt),
    index().on(table.operatorId, table.createdAt),
    index()
      .on(table.refId)
      .where(sql`${table.detail} is not null`),
    index().using('gin', table.foldedSummary.op('gin_trgm_ops'), table.detail.op('gin_trgm_ops')),
  ]
);
