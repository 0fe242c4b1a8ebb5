import { CASE_STATUSES } from '@qamariya/contracts/queues';
import { REPORT_CAUSES, REPORT_TARGETS } from '@qamariya/contracts/reviews';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { products, shops } from './catalog';
import { timestampColumn } from './columns';
import { users } from './identity';

export const reviews = pgTable(
  'reviews',
  {
    id: uuid().primaryKey(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    rating: integer().notNull(),
    text: text().notNull(),
    reply: text(),
    /** Set by an operator after a report. */
    removed: boolean().notNull().default(false),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.authorId, table.productId),
    index().on(table.productId, table.id),
    index().on(table.shopId, table.id),
    index('reviews_unanswered_index')
      .on(table.shopId, table.id)
      .where(sql`${table.reply} is null`),
  ]
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    target: text({ enum: REPORT_TARGETS }).notNull(),
    /** The id of the product or the review. */
    targetId: uuid().notNull(),
    /** The target, or the product that the target reviews. */
    productId: uuid()
      .notNull()
      .references(() => products.id),
    /** The trader or buyer who published the target. */
    publisherId: uuid()
      .notNull()
      .references(() => users.id),
    /** The text of a review when it was reported. Its author can edit it afterwards. */
    reportedText: text().notNull(),
    cause: text({ enum: REPORT_CAUSES }).notNull(),
    note: text().notNull(),
    status: text({ enum: CASE_STATUSES }).notNull(),
    reason: text(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.status, table.id),
    index().on(table.reporterId),
    index().on(table.publisherId),
    index().on(table.productId),
    uniqueIndex()
      .on(table.targetId, table.reporterId)
      .where(sql`${table.status} = 'pending'`),
  ]
);
