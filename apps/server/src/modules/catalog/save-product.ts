import type { OwnProduct, ProductChanges, productEndpoints } from '@qamariya/contracts/catalog';
import { and, eq, type SQL } from 'drizzle-orm';

import { assertVerified, lockUser } from '#modules/identity';
import { requireRow, type RouteRequest, type Transaction } from '#platform';
import { products } from '#schema/catalog';

import { listActiveCategories } from './categories';
import { ownProductColumns } from './columns';
import { getOwnProduct } from './inventory';
import { replacePhotos } from './photos';
import { applyProductChanges, createBlankProduct, type ProductState } from './product-changes';
import { runCatalogEdit } from './search/search-cache';
import { getOwnShop, type ShopRow } from './shops';
import { writeProducts } from './write-products';

/** Locks the trader's user row, which serializes that trader's catalog edits. */
export async function lockTraderShop(tx: Transaction, ownerId: string): Promise<ShopRow> {
  const [owner, shop] = await Promise.all([lockUser(tx, ownerId), getOwnShop(tx, ownerId)]);
  assertVerified(owner);
  return shop;
}

/** Locks the products of `shopId` that match `condition`, in the order that checkout uses. */
export function lockShopProducts(
  tx: Transaction,
  shopId: string,
  condition?: SQL
): Promise<OwnProduct[]> {
  return tx
    .select(ownProductColumns)
    .from(products)
    .where(and(eq(products.shopId, shopId), condition))
    .orderBy(products.id)
    .for('no key update');
}

async function saveProduct(
  tx: Transaction,
  shop: ShopRow,
  current: ProductState,
  changes: ProductChanges & { requestId?: string }
): Promise<OwnProduct> {
  const next = applyProductChanges(current, changes, await listActiveCategories(tx));
  await writeProducts(tx, [{ ...next, requestId: changes.requestId }]);
  // Order lines show the photo that they were placed with, so an ordered product releases none.
  const releasablePhotos = current.orderedCount > 0 ? [] : current.photos;
  await replacePhotos(tx, shop, { previous: releasablePhotos, next: next.photos });
  return getOwnProduct(tx, shop.ownerId, next.id);
}

export function createProduct({
  context,
  session,
  body,
}: RouteRequest<typeof productEndpoints.create>): Promise<OwnProduct> {
  return runCatalogEdit(context, async (tx) => {
    const shop = await lockTraderShop(tx, session.userId);
    const [earlierAttempt] = body.requestId
      ? await lockShopProducts(tx, shop.id, eq(products.requestId, body.requestId))
      : [];
    return saveProduct(tx, shop, earlierAttempt ?? createBlankProduct(shop.id), {
      ...body,
      orderedCount: 0,
    });
  });
}

export function updateProduct(
  { context, session, params }: RouteRequest<(typeof productEndpoints)['update' | 'archive']>,
  changes: ProductChanges
): Promise<OwnProduct> {
  return runCatalogEdit(context, async (tx) => {
    const shop = await lockTraderShop(tx, session.userId);
    const current = requireRow(await lockShopProducts(tx, shop.id, eq(products.id, params.id)));
    return saveProduct(tx, shop, current, changes);
  });
}
