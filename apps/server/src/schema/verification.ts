import { CASE_STATUSES } from '@qamariya/contracts/queues';
import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { users } from './identity';

export const verificationCases = pgTable(
  'verification_cases',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: CASE_STATUSES }).notNull(),
    fullName: text().notNull(),
    dob: date().notNull(),
    idPhotoRef: uuid().notNull(),
    reason: text(),
    createdAt: timestampColumn().notNull(),
    decidedAt: timestampColumn(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index().on(table.status, table.id),
    uniqueIndex()
      .on(table.userId)
      .where(sql`${table.status} = 'pending'`),
  ]
);
