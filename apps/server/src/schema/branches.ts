import { GOVERNORATES } from '@qamariya/contracts/geography';
import type { LocalizedText } from '@qamariya/contracts/language';
import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** A branch's tills are the `till` ledger entries whose `ownerId` is the branch's id. */
export const branches = pgTable('branches', {
  id: uuid().primaryKey(),
  name: jsonb().$type<LocalizedText>().notNull(),
  governorate: text({ enum: GOVERNORATES }).notNull(),
  address: jsonb().$type<LocalizedText>().notNull(),
  hours: jsonb().$type<LocalizedText>().notNull(),
  active: boolean().notNull(),
});
