import { AD_AUDIENCES, AD_END_CAUSES, AD_STATUSES } from '@qamariya/contracts/ads';
import { GOVERNORATES } from '@qamariya/contracts/geography';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { amountColumn, timestampColumn } from './columns';
import { users } from './identity';

export const advertisers = pgTable('advertisers', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  name: text().notNull(),
  registrationNumber: text().notNull(),
  governorate: text({ enum: GOVERNORATES }).notNull(),
});

export const ads = pgTable(
  'ads',
  {
    id: uuid().primaryKey(),
    advertiserId: uuid()
      .notNull()
      .references(() => users.id),
    /** Copied from `advertisers`, so that a later rename cannot change an approved ad. */
    companyName: text().notNull(),
    imageRef: uuid(),
    title: text().notNull(),
    /** `foldText` of `title` and `companyName`, for search. */
    foldedText: text().notNull(),
    target: text().notNull(),
    /** The target shop, or the shop of the target product. */
    targetShopId: uuid(),
    targetProductId: uuid(),
    start: date().notNull(),
    end: date().notNull(),
    audience: text({ enum: AD_AUDIENCES }).notNull(),
    budget: amountColumn().notNull(),
    pricePerThousand: amountColumn().notNull(),
    impressions: integer().notNull().default(0),
    clicks: integer().notNull().default(0),
    status: text({ enum: AD_STATUSES }).notNull(),
    endCause: text({ enum: AD_END_CAUSES }),
    reason: text(),
    createdAt: timestampColumn().notNull(),
    approvedAt: timestampColumn(),
    closedAt: timestampColumn(),
    /** The part of `budget` that was spent. Set when the ad is closed. */
    chargedAmount: amountColumn(),
  },
  (table) => [
    check(
      'ads_within_budget',
      sql`${table.impressions} * ${table.pricePerThousand} <= ${table.budget} * 1000`
    ),
    index().on(table.advertiserId, table.createdAt, table.id),
    index().on(table.status, table.id),
    index().using('gin', table.foldedText.op('gin_trgm_ops')),
    index()
      .on(table.end)
      .where(sql`${table.closedAt} is null`),
  ]
);

/** Deduplicates impressions and clicks. A row is deleted once its day is over. */
export const adViews = pgTable(
  'ad_views',
  {
    date: date().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    adId: uuid()
      .notNull()
      .references(() => ads.id),
    clicked: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date, table.adId] }),
    index().on(table.date),
  ]
);

export const adDailyCounts = pgTable(
  'ad_daily_counts',
  {
    adId: uuid()
      .notNull()
      .references(() => ads.id),
    date: date().notNull(),
    impressions: integer().notNull(),
    clicks: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.adId, table.date] })]
);
