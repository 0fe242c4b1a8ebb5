import type { LocalizedText } from '@qamariya/contracts/language';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** Holds only the settings that an operator has changed. */
export const settings = pgTable('settings', {
  key: text().primaryKey(),
  value: bigint({ mode: 'number' }).notNull(),
});

/** Holds at most one row. */
export const companyContacts = pgTable(
  'company_contacts',
  {
    singleton: boolean().primaryKey().default(true),
    phone: text().notNull(),
    email: text().notNull(),
    address: jsonb().$type<LocalizedText>().notNull(),
    hours: jsonb().$type<LocalizedText>().notNull(),
  },
  (table) => [check('company_contacts_singleton', sql`${table.singleton}`)]
);
