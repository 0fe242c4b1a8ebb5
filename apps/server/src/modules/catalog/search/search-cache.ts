import type { productEndpoints } from '@qamariya/contracts/catalog';

import {
  type Context,
  defineCachedQuery,
  type RouteReply,
  runTransaction,
  type Transaction,
} from '#platform';

export type StorePage = RouteReply<typeof productEndpoints.list>;

/** Search results by query. The whole map expires together, which also bounds its size. */
export const recentSearches = defineCachedQuery(() =>
  Promise.resolve(new Map<string, Promise<StorePage>>())
);

/** Runs a transaction that can change what a search matches, then discards `recentSearches`. */
export async function runCatalogEdit<Result>(
  context: Context,
  body: (tx: Transaction) => Promise<Result>
): Promise<Result> {
  const result = await runTransaction(context, body);
  recentSearches.invalidate(context.db);
  return result;
}
