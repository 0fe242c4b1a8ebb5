import type { Product } from '@qamariya/contracts/catalog';
import { and, eq, sql } from 'drizzle-orm';

import { type Context, defineBatchLoader, prepareStatement, requireRow } from '#platform';
import { products, shops } from '#schema/catalog';

import { isPublished, productColumns, shopSummaryColumns } from './columns';

const selectProducts = prepareStatement((db) =>
  db
    .select({ ...productColumns, shop: shopSummaryColumns })
    .from(products)
    .innerJoin(shops, eq(shops.id, products.shopId))
    .where(and(sql`${products.id} = any(${sql.placeholder('ids')})`, isPublished))
);

const loadProduct = defineBatchLoader(
  ({ db }, ids) => selectProducts(db, { ids: [...new Set(ids)] }),
  (product) => product.id
);

/** A product of a paused shop is still shown, with `shop.isOpen` false. */
export async function getProduct(context: Context, productId: string): Promise<Product> {
  const product = requireRow(await loadProduct(context, productId));
  return {
    ...product,
    options: product.options.map(({ id, name, price, stock }) => ({ id, name, price, stock })),
  };
}
