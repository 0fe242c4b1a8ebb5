import { LOW_STOCK_THRESHOLD, type OwnProduct, SHOP_STATUSES } from '@qamariya/contracts/catalog';
import { GOVERNORATES } from '@qamariya/contracts/geography';
import type { LocalizedText } from '@qamariya/contracts/language';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { amountColumn, timestampColumn } from './columns';
import { users } from './identity';

const vectorColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const categories = pgTable('categories', {
  id: uuid().primaryKey(),
  name: jsonb().$type<LocalizedText>().notNull(),
  position: integer().notNull(),
  active: boolean().notNull(),
});

export const shops = pgTable(
  'shops',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    name: text().notNull(),
    nameVector: vectorColumn().notNull().default(''),
    description: text().notNull().default(''),
    logoRef: uuid(),
    status: text({ enum: SHOP_STATUSES }).notNull(),
    reason: text(),
    paused: boolean().notNull().default(false),
    /** With `district`, `landmark` and `phone`: where couriers pick orders up. */
    governorate: text({ enum: GOVERNORATES }).notNull(),
    district: text().notNull(),
    landmark: text().notNull(),
    phone: text().notNull(),
    deliveredOrderCount: integer().notNull().default(0),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    createdAt: timestampColumn().notNull(),
    /** The time of the latest application. */
    appliedAt: timestampColumn().notNull(),
  },
  (table) => [
    index().on(table.status, table.id),
    unique().on(table.id, table.governorate),
    index().using('gin', table.nameVector).with({ fastupdate: false }),
  ]
);

/** No index covers `stock`, `orderedCount` or `options`, so a checkout updates no index. */
export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey(),
    shopId: uuid().notNull(),
    /** The shop's, so that the store can page by it. The foreign key keeps it current. */
    governorate: text({ enum: GOVERNORATES }).notNull(),
    /** The id of a row of `categories`, or `OTHER_CATEGORY.id`. */
    categoryId: uuid().notNull(),
    title: text().notNull(),
    /** `foldText(title)`, by which a sheet row without an id finds its product. */
    foldedTitle: text().notNull(),
    description: text().notNull(),
    /** With options, their lowest price. */
    price: amountColumn().notNull(),
    previousPrice: amountColumn(),
    /** With options, their total stock. */
    stock: bigint({ mode: 'number' }).notNull(),
    orderedCount: bigint({ mode: 'number' }).notNull().default(0),
    /** Stored in the row, so that one row lock covers the stock of every option. */
    options: jsonb().$type<OwnProduct['options']>().notNull(),
    /** True when the total or any option is low. Indexing `stock` itself would slow every sale. */
    isLowInStock: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql.raw(
          `stock <= ${LOW_STOCK_THRESHOLD} or options @@ '$[*].stock <= ${LOW_STOCK_THRESHOLD}'`
        )
      ),
    photos: jsonb().$type<string[]>().notNull(),
    /** False once archived by the trader or removed by an operator. */
    active: boolean().notNull(),
    removalReason: jsonb().$type<LocalizedText>(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** The sort key of "top rated": the mean after adding two 3-star reviews, in thousandths. */
    ratingScore: integer()
      .notNull()
      .generatedAlwaysAs(sql`(rating_sum + 6)::bigint * 1000 / (rating_count + 2)`),
    requestId: uuid(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => {
    const isActive = sql`${table.active}`;
    return [
      check(
        'products_stock_not_negative',
        sql`${table.stock} >= 0 and not ${table.options} @@ '$[*].stock < 0'`
      ),
      foreignKey({
        name: 'products_shop_fk',
        columns: [table.shopId, table.governorate],
        foreignColumns: [shops.id, shops.governorate],
      }).onUpdate('cascade'),
      index().on(table.shopId, table.id),
      index('products_low_stock_index')
        .on(table.shopId, table.id)
        .where(sql`${isActive} and ${table.isLowInStock}`),
      index('products_archived_index')
        .on(table.shopId, table.id)
        .where(sql`not ${isActive}`),
      uniqueIndex()
        .on(table.shopId, table.requestId)
        .where(sql`${table.requestId} is not null`),
      index().on(table.price, table.id).where(isActive),
      index().on(table.ratingScore, table.id).where(isActive),
      index().on(table.governorate, table.id).where(isActive),
      index().on(table.governorate, table.price, table.id).where(isActive),
      index().on(table.governorate, table.ratingScore, table.id).where(isActive),
      index().on(table.categoryId, table.id).where(isActive),
      index().on(table.categoryId, table.price, table.id).where(isActive),
      index().on(table.categoryId, table.ratingScore, table.id).where(isActive),
    ];
  }
);

/** Search documents. They are apart from `products`, so that ranking scans narrow, stable rows. */
export const productSearch = pgTable(
  'product_search',
  {
    productId: uuid()
      .primaryKey()
      .references(() => products.id),
    titleWordCount: integer().notNull(),
    titleVector: vectorColumn().notNull(),
    /** The title, description and option names. */
    fullVector: vectorColumn().notNull(),
  },
  // Every search would have to scan the pending list of `fastupdate`.
  (table) => [index().using('gin', table.fullVector).with({ fastupdate: false })]
);

/** The vocabulary of product titles and shop names, against which typos are corrected. */
export const searchTerms = pgTable('search_terms', { term: text().primaryKey() });

export const favourites = pgTable(
  'favourites',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    productId: uuid()
      .notNull()
      .references(() => products.id),
  },
  (table) => [uniqueIndex().on(table.userId, table.productId), index().on(table.userId, table.id)]
);
