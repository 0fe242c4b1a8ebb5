import { type Quotes, RATE_ZONES } from '@qamariya/contracts/rates';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';

export const rateSnapshots = pgTable(
  'rate_snapshots',
  {
    id: uuid().primaryKey(),
    zone: text({ enum: RATE_ZONES }).notNull(),
    quotes: jsonb().$type<Quotes>().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.createdAt)]
);
