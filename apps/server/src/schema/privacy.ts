import { DELETION_STAGES } from '@qamariya/contracts/privacy';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { users } from './identity';

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    stage: text({ enum: DELETION_STAGES }).notNull(),
    reason: text(),
    requestedAt: timestampColumn().notNull(),
    decidedAt: timestampColumn(),
    /** When the blockers of an approved request are evaluated next. */
    nextCheckAt: timestampColumn(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index().on(table.stage, table.id),
    index()
      .on(table.nextCheckAt)
      .where(sql`${table.stage} = 'approved'`),
    uniqueIndex()
      .on(table.userId)
      .where(sql`${table.stage} in ('pending', 'approved')`),
  ]
);
