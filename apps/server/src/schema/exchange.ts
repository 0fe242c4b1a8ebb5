import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { amountColumn, currencyColumn, timestampColumn } from './columns';
import { users } from './identity';

export const exchanges = pgTable(
  'exchanges',
  {
    /** The id of the accepted quote, which makes a quote single-use. */
    id: uuid().primaryKey(),
    /** Activity lists the credit as a second row, and its paging needs a distinct id for each. */
    creditId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    fromCurrency: currencyColumn().notNull(),
    fromAmount: amountColumn().notNull(),
    toCurrency: currencyColumn().notNull(),
    toAmount: amountColumn().notNull(),
    buyRate: integer(),
    sellRate: integer(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.userId, table.createdAt, table.creditId),
  ]
);
