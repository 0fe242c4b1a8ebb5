import { adRefusals, parseAdTarget } from '@qamariya/contracts/ads';
import { and, eq, sql } from 'drizzle-orm';

import { isShopOpen } from '#modules/catalog';
import type { Transaction } from '#platform';
import { ads } from '#schema/ads';
import { products, shops } from '#schema/catalog';

import type { AdRow } from './ad-rows';

type TargetColumns = Partial<Pick<AdRow, 'targetShopId' | 'targetProductId'>>;

/** False while the target shop is closed or the target product is archived. */
export const isTargetAvailable = sql`(
  (${ads.targetShopId} is null
    or exists (select from ${shops} where ${shops.id} = ${ads.targetShopId} and ${isShopOpen}))
  and (${ads.targetProductId} is null
    or exists (select from ${products} where ${products.id} = ${ads.targetProductId} and ${products.active})))`;

/** Looks up the shop or product that `path` opens. Refuses one that is not in the store. */
export async function resolveTarget(tx: Transaction, path: string): Promise<TargetColumns> {
  const target = parseAdTarget(path);
  if (!target || target.type === 'screen') return {};

  const [columns] =
    target.type === 'shop'
      ? await tx
          .select({ targetShopId: shops.id })
          .from(shops)
          .where(and(eq(shops.id, target.id), isShopOpen))
      : await tx
          .select({ targetShopId: shops.id, targetProductId: products.id })
          .from(products)
          .innerJoin(shops, eq(shops.id, products.shopId))
          .where(and(eq(products.id, target.id), eq(products.active, true), isShopOpen));
  if (!columns) throw adRefusals.targetUnavailable();
  return columns;
}
