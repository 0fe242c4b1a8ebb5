import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { amountColumn, currencyColumn, timestampColumn } from './columns';
import { users } from './identity';

export const transfers = pgTable(
  'transfers',
  {
    id: uuid().primaryKey(),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    toUserId: uuid()
      .notNull()
      .references(() => users.id),
    amount: amountColumn().notNull(),
    currency: currencyColumn().notNull(),
    note: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.fromUserId, table.createdAt, table.id),
    index().on(table.toUserId, table.createdAt, table.id),
  ]
);
