import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '#platform';
import { products, shops } from '#schema/catalog';

import { sortInLockOrder } from './stock';

/** A review's stars before and after a change. Null means that the review does not count. */
interface RatingChange {
  productId: string;
  previous: number | null;
  next: number | null;
}

function updateTotals(
  tx: Transaction,
  table: typeof products | typeof shops,
  id: string,
  { previous, next }: RatingChange
): void {
  const sumDelta = (next ?? 0) - (previous ?? 0);
  const countDelta = Number(next !== null) - Number(previous !== null);
  tx.defer(
    tx
      .update(table)
      .set({
        ratingSum: sql`${table.ratingSum} + ${sumDelta}`,
        ratingCount: sql`${table.ratingCount} + ${countDelta}`,
      })
      .where(eq(table.id, id))
  );
}

/** Updates the rating totals of some products of one shop, and then the shop's, as deferred writes. */
export function applyRatingChanges(
  tx: Transaction,
  shopId: string,
  changes: readonly RatingChange[]
): void {
  for (const change of sortInLockOrder(changes))
    updateTotals(tx, products, change.productId, change);
  for (const change of changes) updateTotals(tx, shops, shopId, change);
}
