import type { productEndpoints, ProductQuery } from '@qamariya/contracts/catalog';
import { idSchema } from '@qamariya/contracts/http';
import { and, desc } from 'drizzle-orm';
import { z } from 'zod';

import {
  type Context,
  decodeCursor,
  defineBatchLoader,
  type Executor,
  prepareStatement,
  requireRow,
  type RouteReply,
} from '#platform';
import { shops } from '#schema/catalog';

import { isShopOpen, shopSummaryColumns } from './columns';
import { type ProductPageQuery, selectProductPage } from './product-page-query';
import { matchesPlaceholder } from './search/conditions';
import { findCorrection } from './search/find-correction';
import { buildSearchQueries, splitQueryWords } from './search/terms';
import type { Word } from './search/words';

type StorePage = RouteReply<typeof productEndpoints.list>;

const MAX_SHOP_MATCHES = 3;
const EMPTY_PAGE: StorePage = { items: [], nextCursor: null, correction: null, shops: [] };
const cursorSchema = z.tuple([z.int32(), idSchema]);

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

async function searchWords(
  executor: Executor,
  query: ProductPageQuery,
  words: readonly Word[]
): Promise<StorePage> {
  const searchQuery = { ...query, ...buildSearchQueries(words) };
  const includesShops = query.afterId === undefined && query.shopId === undefined;
  const [page, matchingShops] = await Promise.all([
    selectProductPage(executor, searchQuery),
    includesShops ? selectMatchingShops(executor, searchQuery) : [],
  ]);
  return { ...page, correction: null, shops: matchingShops };
}

async function selectStorePage(executor: Executor, query: ProductPageQuery): Promise<StorePage> {
  if (!query.q) return { ...EMPTY_PAGE, ...(await selectProductPage(executor, query)) };

  const words = splitQueryWords(query.q);
  if (words.length === 0) return EMPTY_PAGE;
  const page = await searchWords(executor, query, words);
  if (page.items.length > 0 || page.shops.length > 0) return page;

  const correction = await findCorrection(executor, words);
  if (correction === null) return page;
  return { ...(await searchWords(executor, query, splitQueryWords(correction))), correction };
}

/** Equal concurrent requests share one query. Each page is a promise, so none waits for another. */
const loadStorePage = defineBatchLoader(
  ({ db }, keys) =>
    Promise.resolve(
      [...new Set(keys)].map((key) => ({
        key,
        page: selectStorePage(db, JSON.parse(key) as ProductPageQuery),
      }))
    ),
  ({ key }) => key
);

export async function listProducts(
  context: Context,
  { cursor, ...query }: ProductQuery
): Promise<StorePage> {
  const [afterKey, afterId] = cursor ? decodeCursor(cursor, cursorSchema) : [];
  const pageQuery: ProductPageQuery = { ...query, afterKey, afterId };
  return requireRow(await loadStorePage(context, JSON.stringify(pageQuery))).page;
}
