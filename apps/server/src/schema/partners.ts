import type { LocalizedText } from '@qamariya/contracts/language';
import { boolean, integer, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytesColumn } from './columns';

export const partners = pgTable('partners', {
  id: uuid().primaryKey(),
  name: json().$type<LocalizedText>().notNull(),
  countries: text().array().notNull(),
  feeBasisPoints: integer().notNull(),
  active: boolean().notNull(),
  /** Null for a partner whose remittances operators move by hand. */
  apiUrl: text(),
  /** The Standard Webhooks secret that signs messages in both directions. */
  encryptedSecret: bytesColumn(),
});
