import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

/** Holds only the settings that an operator has changed. */
export const settings = pgTable('settings', {
  key: text().primaryKey(),
  value: bigint({ mode: 'number' }).notNull(),
});
