import { catalogRefusals, MAX_FAVOURITES, type ProductSummary } from '@qamariya/contracts/catalog';
import type { Page, PageQuery } from '@qamariya/contracts/http';
import { and, desc, eq, lt } from 'drizzle-orm';

import { lockUser } from '#modules/identity';
import { buildPage, type Context, createId, type Executor, runTransaction } from '#platform';
import { favourites, products, shops } from '#schema/catalog';

import { isPublished, productSummaryColumns } from './columns';
import { getProduct } from './get-product';

/** Lists the favourites that are still published, most recently added first. */
export async function listFavourites(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<ProductSummary>> {
  const rows = await executor
    .select({ id: favourites.id, product: productSummaryColumns })
    .from(favourites)
    .innerJoin(products, eq(products.id, favourites.productId))
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(
      and(
        eq(favourites.userId, userId),
        isPublished,
        cursor ? lt(favourites.id, cursor) : undefined
      )
    )
    .orderBy(desc(favourites.id))
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => row.id);
  return { ...page, items: page.items.map((row) => row.product) };
}

export async function listFavouriteIds(executor: Executor, userId: string): Promise<string[]> {
  const { items } = await listFavourites(executor, userId, { limit: MAX_FAVOURITES });
  return items.map((product) => product.id);
}

export async function addFavourite(
  context: Context,
  userId: string,
  productId: string
): Promise<void> {
  await getProduct(context, productId);
  await runTransaction(context, async (tx) => {
    await lockUser(tx, userId);
    const favouriteIds = await listFavouriteIds(tx, userId);
    if (favouriteIds.length >= MAX_FAVOURITES && !favouriteIds.includes(productId)) {
      throw catalogRefusals.tooManyFavourites();
    }
    tx.defer(
      tx.insert(favourites).values({ id: createId(), userId, productId }).onConflictDoNothing()
    );
  });
}

export async function removeFavourite(
  executor: Executor,
  userId: string,
  productId: string
): Promise<void> {
  await executor
    .delete(favourites)
    .where(and(eq(favourites.userId, userId), eq(favourites.productId, productId)));
}
