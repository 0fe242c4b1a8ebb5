import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { partners } from './partners';

/** The messages received from partners, kept so that a repeated one replays its reply. */
export const partnerMessages = pgTable(
  'partner_messages',
  {
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    /** The `webhook-id` header. */
    messageId: text().notNull(),
    fingerprint: text().notNull(),
    reply: json(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.partnerId, table.messageId] })]
);
