import { sql } from 'drizzle-orm';

import { attachFiles, releaseFiles } from '#modules/media';
import type { Transaction } from '#platform';
import { products, shops } from '#schema/catalog';

type PhotoRefs = readonly (string | null | undefined)[];

function subtractRefs(refs: PhotoRefs, excludedRefs: PhotoRefs): string[] {
  return refs.filter((ref) => typeof ref === 'string').filter((ref) => !excludedRefs.includes(ref));
}

/**
 * Attaches the photos that a saved record gained, and releases those it lost unless the shop
 * still uses them elsewhere. Call it after writing the record.
 */
export async function replacePhotos(
  tx: Transaction,
  shop: { id: string; ownerId: string },
  { previous, next }: { previous: PhotoRefs; next: PhotoRefs }
): Promise<void> {
  await attachFiles(
    tx,
    { ownerId: shop.ownerId, visibility: 'public' },
    subtractRefs(next, previous)
  );

  const removedRefs = subtractRefs(previous, next);
  if (removedRefs.length === 0) return;
  const { rows } = await tx.execute<{ ref: string }>(sql`
    select ref from unnest(${sql.param(removedRefs)}::uuid[]) as ref
    where not exists (select from ${shops} where ${shops.id} = ${shop.id} and ${shops.logoRef} = ref)
      and not exists (select from ${products} where ${products.shopId} = ${shop.id} and ${products.photos} ? ref::text)`);
  releaseFiles(
    tx,
    rows.map((row) => row.ref)
  );
}
