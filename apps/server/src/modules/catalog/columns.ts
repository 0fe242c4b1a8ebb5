import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import { type SQL, sql } from 'drizzle-orm';

import { products, shops } from '#schema/catalog';

function selectRating(table: typeof products | typeof shops): SQL<number | null> {
  return sql`round(${table.ratingSum}::numeric / nullif(${table.ratingCount}, 0), 1)::float8`;
}

export const isShopOpen = sql<boolean>`(${shops.status} = 'approved' and not ${shops.paused})`;

/** Matches a product that has a public page. A paused shop keeps its pages. */
export const isPublished = sql<boolean>`(${products.active} and ${shops.status} = 'approved')`;

/** Matches a product that is listed and can be ordered. */
export const isOnSale = sql<boolean>`(${products.active} and ${isShopOpen})`;

/** Builds a subquery for the id of the shop that `ownerId` owns. */
export function selectShopId(ownerId: string): SQL<string> {
  return sql`(select id from ${shops} where owner_id = ${ownerId})`;
}

export const shopSummaryColumns = {
  id: shops.id,
  name: shops.name,
  logoRef: shops.logoRef,
  governorate: shops.governorate,
  isOpen: isShopOpen,
  deliveredOrderCount: shops.deliveredOrderCount,
  rating: selectRating(shops),
  ratingCount: shops.ratingCount,
};

export const publicShopColumns = {
  ...shopSummaryColumns,
  description: shops.description,
  createdAt: shops.createdAt,
};

export const shopColumns = {
  ...publicShopColumns,
  ownerId: shops.ownerId,
  status: shops.status,
  reason: shops.reason,
  paused: shops.paused,
  district: shops.district,
  landmark: shops.landmark,
  phone: shops.phone,
};

export const productSummaryColumns = {
  id: products.id,
  shopId: products.shopId,
  title: products.title,
  price: products.price,
  hasPriceRange: sql<boolean>`${products.options} @@ '$[*].price > $[*].price'`,
  previousPrice: products.previousPrice,
  stock: products.stock,
  photos: products.photos,
  active: products.active,
  rating: selectRating(products),
  ratingCount: products.ratingCount,
};

export const productColumns = {
  ...productSummaryColumns,
  description: products.description,
  categoryId: products.categoryId,
  options: products.options,
};

export const ownProductColumns = {
  ...productColumns,
  orderedCount: products.orderedCount,
  removalReason: products.removalReason,
};

/** An erased shop is stored under the Arabic `CLOSED_ACCOUNT_NAME`. */
export function buildShopName(language: Language): SQL<string> {
  return sql`coalesce(nullif(${shops.name}, ${CLOSED_ACCOUNT_NAME.ar}), ${CLOSED_ACCOUNT_NAME[language]})`;
}
