import type { ProductQuery } from '@qamariya/contracts/catalog';
import { idSchema } from '@qamariya/contracts/http';
import { z } from 'zod';

import {
  type Context,
  type Database,
  decodeCursor,
  defineBatchLoader,
  requireRow,
} from '#platform';

import { type ProductPageQuery, selectProductPage } from './product-page-query';
import type { StorePage } from './search/search-cache';
import { searchStore } from './search/search-store';

const cursorSchema = z.tuple([z.int32(), idSchema]);

async function selectStorePage(db: Database, query: ProductPageQuery): Promise<StorePage> {
  if (query.q) return searchStore(db, query);
  return { ...(await selectProductPage(db, query)), correction: null, shops: [] };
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
