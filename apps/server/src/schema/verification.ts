import { CASE_STATUSES } from '@qamariya/contracts/queues';
import { DOCUMENT_TYPES, VERIFICATION_ITEMS } from '@qamariya/contracts/verification';
import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { bytesColumn, timestampColumn } from './columns';
import { users } from './identity';

const applicationColumns = {
  fullName: text().notNull(),
  dob: date(),
  documentType: text({ enum: DOCUMENT_TYPES }),
  encryptedDocumentNumber: bytesColumn(),
  /** HMAC of the number, to find it on another account. */
  documentNumberHash: text(),
  documentExpiry: date(),
  nationality: text(),
  country: text(),
  address: text(),
  idPhotoRef: uuid(),
  idBackRef: uuid(),
  selfieRef: uuid(),
  videoRef: uuid(),
  spokenDigits: text(),
};

export const verificationCases = pgTable(
  'verification_cases',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: CASE_STATUSES }).notNull(),
    ...applicationColumns,
    reason: text(),
    /** Set on a rejected case when only this item must be redone. */
    requestedItem: text({ enum: VERIFICATION_ITEMS }),
    createdAt: timestampColumn().notNull(),
    /** When a draft was submitted. Null while the case holds only a registration. */
    submittedAt: timestampColumn(),
    decidedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index().on(table.status, table.id),
    index().on(table.documentNumberHash),
    uniqueIndex()
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
  ]
);

/** An application in progress. Operators see none of it before it is submitted. */
export const verificationDrafts = pgTable(
  'verification_drafts',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    ...applicationColumns,
    items: text({ enum: VERIFICATION_ITEMS }).array().notNull(),
    completedItems: text({ enum: VERIFICATION_ITEMS }).array().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt)]
);

export type ApplicationRow = Pick<
  typeof verificationCases.$inferSelect,
  keyof typeof applicationColumns
>;
