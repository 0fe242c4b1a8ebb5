import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';

export const rateLimitWindows = pgTable(
  'rate_limit_windows',
  {
    key: text().primaryKey(),
    attemptCount: integer().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt)]
);
