import { and, desc, eq, sql } from 'drizzle-orm';

import { type Database, prepareStatement } from '#platform';
import { products, shops } from '#schema/catalog';

import { isOnSale, isShopOpen, productSummaryColumns, shopSummaryColumns } from '../columns';
import { type ProductPageQuery, selectProductPage } from '../product-page-query';
import { matchesPlaceholder } from './conditions';
import { findCorrection } from './find-correction';
import { recentSearches, type StorePage } from './search-cache';
import { buildSearchQueries, splitQueryWords } from './terms';
import type { Word } from './words';

const MAX_SHOP_MATCHES = 3;

const selectMatchingShops = prepareStatement((db) =>
  db
    .select(shopSummaryColumns)
    .from(shops)
    .where(and(isShopOpen, matchesPlaceholder(shops.nameVector, 'anyForm')))
    .orderBy(
      desc(matchesPlaceholder(shops.nameVector, 'exactForm')),
      desc(shops.deliveredOrderCount),
      shops.id
    )
    .limit(MAX_SHOP_MATCHES)
);

const selectProductsOnSale = prepareStatement((db) =>
  db
    .select(productSummaryColumns)
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(and(sql`${products.id} = any(${sql.placeholder('ids')})`, isOnSale))
    .orderBy(sql`array_position(${sql.placeholder('ids')}, ${products.id})`)
);

async function searchWords(
  db: Database,
  query: ProductPageQuery,
  words: readonly Word[]
): Promise<StorePage> {
  const searchQuery = { ...query, ...buildSearchQueries(words) };
  const includesShops = query.afterId === undefined && query.shopId === undefined;
  const [page, matchingShops] = await Promise.all([
    selectProductPage(db, searchQuery),
    includesShops ? selectMatchingShops(db, searchQuery) : [],
  ]);
  return { ...page, correction: null, shops: matchingShops };
}

async function searchWithCorrection(db: Database, query: ProductPageQuery): Promise<StorePage> {
  const words = splitQueryWords(query.q ?? '');
  if (words.length === 0) return { items: [], nextCursor: null, correction: null, shops: [] };

  const page = await searchWords(db, query, words);
  if (page.items.length > 0 || page.shops.length > 0) return page;

  const correction = await findCorrection(db, words);
  if (correction === null) return page;
  return { ...(await searchWords(db, query, splitQueryWords(correction))), correction };
}

/** A repeated search reuses its ranking, but always reads current prices and stock. */
export async function searchStore(db: Database, query: ProductPageQuery): Promise<StorePage> {
  const pagesByQuery = await recentSearches.get(db);
  const key = JSON.stringify(query);
  const cachedPage = pagesByQuery.get(key);
  if (!cachedPage) {
    const newPage = searchWithCorrection(db, query);
    pagesByQuery.set(key, newPage);
    return newPage;
  }

  const page = await cachedPage;
  const items = await selectProductsOnSale(db, { ids: page.items.map(({ id }) => id) });
  return { ...page, items: query.availability ? items.filter(({ stock }) => stock > 0) : items };
}
