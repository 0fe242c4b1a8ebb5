import type { ProductInput } from '@qamariya/contracts/catalog';
import { foldText } from '@qamariya/contracts/text';
import { sql } from 'drizzle-orm';

import { type Context, runTransaction, type Transaction } from '#platform';
import { products, productSearch, searchTerms, shops } from '#schema/catalog';

import { listActiveCategories } from './categories';
import { applyProductChanges, createBlankProduct, type ProductState } from './product-changes';
import { indexProducts } from './search/indexing';

const BULK_BATCH_SIZE = 5000;

/**
 * Inserts or updates products and their search documents. Existing products must be locked. The
 * rows are sent as one JSON parameter, so their number is not bound by the parameter limit.
 */
export async function writeProducts(
  tx: Transaction,
  states: readonly (ProductState & { requestId?: string })[]
): Promise<void> {
  const rows = states.map((state) => ({ ...state, foldedTitle: foldText(state.title) }));
  await tx.execute(sql`
    insert into ${products} (
      id, shop_id, request_id, category_id, title, folded_title, description,
      price, previous_price, stock, options, photos, active, created_at, governorate
    )
    select *, ${tx.now}::timestamptz, (select governorate from ${shops} where shops.id = "shopId" for key share)
    from json_to_recordset(${JSON.stringify(rows)}) as states (
      id uuid, "shopId" uuid, "requestId" uuid, "categoryId" uuid, title text, "foldedTitle" text, description text,
      price bigint, "previousPrice" bigint, stock bigint, options jsonb, photos jsonb, active boolean
    )
    on conflict (id) do update set
      category_id = excluded.category_id,
      title = excluded.title,
      folded_title = excluded.folded_title,
      description = excluded.description,
      price = excluded.price,
      previous_price = excluded.previous_price,
      stock = excluded.stock,
      options = excluded.options,
      photos = excluded.photos,
      active = excluded.active`);
  await indexProducts(tx, states);
}

/** Adds any number of searchable products without photos, then refreshes the planner's statistics. */
export async function bulkLoadProducts(
  context: Context,
  shopId: string,
  inputs: readonly Omit<ProductInput, 'photos'>[]
): Promise<void> {
  const categories = await listActiveCategories(context.db);
  for (let offset = 0; offset < inputs.length; offset += BULK_BATCH_SIZE) {
    const states = inputs
      .slice(offset, offset + BULK_BATCH_SIZE)
      .map((input) => applyProductChanges(createBlankProduct(shopId), input, categories));
    await runTransaction(context, (tx) => writeProducts(tx, states));
  }
  await context.db.execute(
    sql`vacuum analyze ${products}, ${productSearch}, ${searchTerms}, ${shops}`
  );
}
