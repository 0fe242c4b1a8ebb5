import { catalogRefusals, SHOP_TRANSITIONS, type shopEndpoints } from '@qamariya/contracts/catalog';
import { isOrderOpen, ORDER_STATUSES } from '@qamariya/contracts/orders';
import { getNextState, listActions } from '@qamariya/contracts/state-machine';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import { assertVerified, lockUser } from '#modules/identity';
import {
  createId,
  type Executor,
  requireRow,
  type RouteReply,
  type RouteRequest,
  type Transaction,
} from '#platform';
import { shops } from '#schema/catalog';
import { orders } from '#schema/orders';

import { publicShopColumns, shopColumns } from './columns';
import { replacePhotos } from './photos';
import { indexShop } from './search/indexing';
import { runCatalogEdit } from './search/search-cache';

export type ShopRow = RouteReply<typeof shopEndpoints.update>;

/** Selects the shops that match `condition`, each with the actions open to `actor`. */
export async function selectShops(
  executor: Executor,
  condition: SQL,
  actor: 'owner' | 'operator'
): Promise<ShopRow[]> {
  const rows = await executor.select(shopColumns).from(shops).where(condition);
  return rows.map((shop) => ({
    ...shop,
    actions: listActions(SHOP_TRANSITIONS, { from: shop.status, actor }),
  }));
}

export async function findOwnShop(executor: Executor, ownerId: string): Promise<ShopRow | null> {
  const [shop] = await selectShops(executor, eq(shops.ownerId, ownerId), 'owner');
  return shop ?? null;
}

/** Returns the shop of `ownerId` in any status. Throws `not_found` when there is none. */
export async function getOwnShop(executor: Executor, ownerId: string): Promise<ShopRow> {
  return requireRow(await selectShops(executor, eq(shops.ownerId, ownerId), 'owner'));
}

export async function getPublicShop(
  executor: Executor,
  shopId: string
): Promise<RouteReply<typeof shopEndpoints.get>> {
  return requireRow(
    await executor
      .select(publicShopColumns)
      .from(shops)
      .where(and(eq(shops.id, shopId), eq(shops.status, 'approved')))
  );
}

export function applyForShop({
  context,
  session,
  body,
}: RouteRequest<typeof shopEndpoints.apply>): Promise<ShopRow> {
  const ownerId = session.userId;
  return runCatalogEdit(context, async (tx) => {
    assertVerified(await lockUser(tx, ownerId));
    const previousShop = await findOwnShop(tx, ownerId);
    if (previousShop && !previousShop.actions.includes('reapply'))
      throw catalogRefusals.shopExists();

    const application = { ...body, status: 'pending', reason: null, appliedAt: tx.now } as const;
    await tx
      .insert(shops)
      .values({ ...application, id: createId(), ownerId, createdAt: tx.now })
      .onConflictDoUpdate({ target: shops.ownerId, set: application });
    const shop = await getOwnShop(tx, ownerId);
    await indexShop(tx, shop);
    await replacePhotos(tx, shop, { previous: [previousShop?.logoRef], next: [shop.logoRef] });
    return shop;
  });
}

async function assertNoOpenOrders(tx: Transaction, ownerId: string): Promise<void> {
  const openStatuses = ORDER_STATUSES.filter((status) => isOrderOpen({ status }));
  const isOpenSale = and(eq(orders.traderId, ownerId), inArray(orders.status, openStatuses));
  if ((await tx.$count(orders, isOpenSale)) > 0) throw catalogRefusals.shopHasOpenOrders();
}

export function updateShop({
  context,
  session,
  body,
}: RouteRequest<typeof shopEndpoints.update>): Promise<ShopRow> {
  return runCatalogEdit(context, async (tx) => {
    const previousShop = requireRow(
      await tx.select().from(shops).where(eq(shops.ownerId, session.userId)).for('no key update')
    );
    const status = getNextState(SHOP_TRANSITIONS, {
      from: previousShop.status,
      action: 'edit',
      actor: 'owner',
    });
    // An order is dispatched in the governorate that its shop had at checkout.
    if (body.governorate && body.governorate !== previousShop.governorate)
      await assertNoOpenOrders(tx, session.userId);
    await tx
      .update(shops)
      .set({ ...body, status })
      .where(eq(shops.id, previousShop.id));
    const shop = await getOwnShop(tx, session.userId);
    await indexShop(tx, shop);
    await replacePhotos(tx, shop, { previous: [previousShop.logoRef], next: [shop.logoRef] });
    return shop;
  });
}

/** Adds one to the "orders delivered" figure that buyers see, as a deferred write. */
export function recordDeliveredOrder(tx: Transaction, shopId: string): void {
  tx.defer(
    tx
      .update(shops)
      .set({ deliveredOrderCount: sql`${shops.deliveredOrderCount} + 1` })
      .where(eq(shops.id, shopId))
  );
}
