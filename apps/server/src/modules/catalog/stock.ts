import type { Governorate } from '@qamariya/contracts/geography';
import { and, eq, sql } from 'drizzle-orm';

import { type Executor, prepareStatement, type Transaction } from '#platform';
import { products, shops } from '#schema/catalog';

import { isOnSale } from './columns';

interface CartLineKey {
  productId: string;
  optionId?: string | null;
}

interface StockLine extends CartLineKey {
  qty: number;
}

/** The current catalog data of one cart line. */
export interface CatalogLine {
  productId: string;
  optionId: string | null;
  title: string;
  optionName: string | null;
  price: number;
  stock: number;
  photoRef: string | null;
  /** False for an archived product, a shop that is not open, or a missing or removed option. */
  isAvailable: boolean;
  shop: { id: string; name: string; ownerId: string; governorate: Governorate };
}

const cartColumns = {
  id: products.id,
  title: products.title,
  price: products.price,
  stock: products.stock,
  options: products.options,
  photoRef: sql<string | null>`${products.photos} ->> 0`,
  isOnSale,
  shop: { id: shops.id, name: shops.name, ownerId: shops.ownerId, governorate: shops.governorate },
};
const isInCart = sql`${products.id} = any(${sql.placeholder('productIds')})`;

const selectProducts = prepareStatement((db) =>
  db
    .select(cartColumns)
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(isInCart)
);

const selectProductsForUpdate = prepareStatement((db) =>
  db
    .select(cartColumns)
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(isInCart)
    .orderBy(products.id)
    .for('no key update', { of: products })
);

function buildCatalogLine(
  rows: Awaited<ReturnType<typeof selectProducts>>,
  { productId, optionId = null }: CartLineKey
): CatalogLine | undefined {
  const product = rows.find((row) => row.id === productId);
  if (!product) return undefined;
  const option = product.options.find(({ id }) => id === optionId);
  const hasValidOption = optionId === null ? product.options.length === 0 : option !== undefined;
  const { price, stock } = option ?? product;
  return {
    productId,
    optionId,
    title: product.title,
    optionName: option?.name ?? null,
    price,
    stock,
    photoRef: product.photoRef,
    isAvailable: product.isOnSale && hasValidOption,
    shop: product.shop,
  };
}

/** Returns one result per item of `lines`, in order: undefined for an unknown `productId`. */
export async function readCartLines(
  executor: Executor,
  lines: readonly CartLineKey[]
): Promise<(CatalogLine | undefined)[]> {
  const rows = await selectProducts(executor, { productIds: lines.map((line) => line.productId) });
  return lines.map((line) => buildCatalogLine(rows, line));
}

/** `readCartLines` that also locks the products, in id order so that crossing carts cannot deadlock. */
export async function lockCartLines(
  tx: Transaction,
  lines: readonly CartLineKey[]
): Promise<(CatalogLine | undefined)[]> {
  const rows = await selectProductsForUpdate(tx, {
    productIds: lines.map((line) => line.productId),
  });
  return lines.map((line) => buildCatalogLine(rows, line));
}

const subtractStock = prepareStatement((db) => {
  const qty = sql`${sql.placeholder('qty')}::bigint`;
  const optionId = sql`${sql.placeholder('optionId')}::text`;
  return db
    .update(products)
    .set({
      stock: sql`${products.stock} - ${qty}`,
      orderedCount: sql`${products.orderedCount} + ${qty}`,
      options: sql`(
        select coalesce(jsonb_agg(
          case when item ->> 'id' = ${optionId} then item || jsonb_build_object(
            'stock', (item -> 'stock')::bigint - ${qty},
            'orderedCount', (item -> 'orderedCount')::bigint + ${qty}
          ) else item end order by item_index), '[]')
        from jsonb_array_elements(${products.options}) with ordinality as items (item, item_index))`,
    })
    .where(
      and(
        eq(products.id, sql.placeholder('productId')),
        sql`case when ${optionId} is null then ${products.options} = '[]'
          else ${products.options} @> jsonb_build_array(jsonb_build_object('id', ${optionId})) end`
      )
    );
});

export function sortInLockOrder<Line extends { productId: string }>(
  lines: readonly Line[]
): Line[] {
  return lines.toSorted((first, second) => (first.productId < second.productId ? -1 : 1));
}

/** Reserves stock as a deferred write. Check the quantities against `lockCartLines` first. */
export function reserveStock(tx: Transaction, lines: readonly StockLine[]): void {
  for (const { productId, optionId = null, qty } of sortInLockOrder(lines)) {
    tx.defer(subtractStock(tx, { productId, optionId, qty }));
  }
}

/** Puts stock back as a deferred write. It needs no earlier lock, and skips a removed option. */
export function releaseStock(tx: Transaction, lines: readonly StockLine[]): void {
  reserveStock(
    tx,
    lines.map((line) => ({ ...line, qty: -line.qty }))
  );
}
