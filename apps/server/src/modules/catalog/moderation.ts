import type { LocalizedText } from '@qamariya/contracts/language';
import { eq } from 'drizzle-orm';

import type { Transaction } from '#platform';
import { products } from '#schema/catalog';

/** Removes a product from the store permanently, as a deferred write. */
export function removeProduct(
  tx: Transaction,
  productId: string,
  removalReason: LocalizedText
): void {
  tx.defer(
    tx.update(products).set({ active: false, removalReason }).where(eq(products.id, productId))
  );
}
