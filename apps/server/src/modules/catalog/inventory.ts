import type { InventoryFilter, OwnProduct, productEndpoints } from '@qamariya/contracts/catalog';
import type { Page } from '@qamariya/contracts/http';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';

import { buildPage, type Executor, requireRow, type RouteRequest } from '#platform';
import { products } from '#schema/catalog';

import { ownProductColumns, selectShopId } from './columns';
import { buildProductSearch } from './search/conditions';

const FILTER_CONDITIONS: Record<InventoryFilter, SQL | undefined> = {
  active: eq(products.active, true),
  low_stock: and(eq(products.active, true), products.isLowInStock),
  archived: eq(products.active, false),
};

export async function listOwnProducts(
  executor: Executor,
  ownerId: string,
  { filter, q = '', cursor, limit }: RouteRequest<typeof productEndpoints.listMine>['query']
): Promise<Page<OwnProduct>> {
  const rows = await executor
    .select(ownProductColumns)
    .from(products)
    .where(
      and(
        eq(products.shopId, selectShopId(ownerId)),
        FILTER_CONDITIONS[filter],
        q ? buildProductSearch(products.id, q) : undefined,
        cursor ? lt(products.id, cursor) : undefined
      )
    )
    .orderBy(desc(products.id))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => row.id);
}

export async function getOwnProduct(
  executor: Executor,
  ownerId: string,
  productId: string
): Promise<OwnProduct> {
  return requireRow(
    await executor
      .select(ownProductColumns)
      .from(products)
      .where(and(eq(products.id, productId), eq(products.shopId, selectShopId(ownerId))))
  );
}
