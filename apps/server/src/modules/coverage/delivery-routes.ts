import {
  coverageRefusals,
  type ManagedRoute,
  type RouteChange,
} from '@qamariya/contracts/coverage';
import { GOVERNORATE_NAMES } from '@qamariya/contracts/geography';
import { eq } from 'drizzle-orm';

import { recordAudit } from '#modules/audit';
import { type Context, defineCachedQuery, type Executor, runTransaction } from '#platform';
import { deliveryRoutes } from '#schema/coverage';

type RouteKey = Pick<ManagedRoute, 'origin' | 'destination'>;

function formatKey({ origin, destination }: RouteKey): string {
  return `${origin}:${destination}`;
}

const servedRoutes = defineCachedQuery(async (executor) => {
  const rows = await executor.select().from(deliveryRoutes).where(eq(deliveryRoutes.active, true));
  return new Map(rows.map((route) => [formatKey(route), route]));
});

export async function listServedRoutes(executor: Executor): Promise<ManagedRoute[]> {
  return [...(await servedRoutes.get(executor)).values()];
}

export async function findDeliveryRoute(
  executor: Executor,
  key: RouteKey
): Promise<ManagedRoute | undefined> {
  return (await servedRoutes.get(executor)).get(formatKey(key));
}

/** Returns the terms of a route from the cache. Throws `route_not_served` when there is none. */
export async function getDeliveryRoute(
  executor: Executor,
  { origin, destination }: RouteKey
): Promise<ManagedRoute> {
  const route = await findDeliveryRoute(executor, { origin, destination });
  if (!route) throw coverageRefusals.routeNotServed({ origin, destination });
  return route;
}

/** Creates or replaces routes. The change is audited when an `operatorId` makes it. */
export async function saveDeliveryRoutes(
  context: Context,
  { origin, destinations, ...terms }: RouteChange,
  operatorId?: string
): Promise<void> {
  const rows = [...new Set(destinations)].map((destination) => ({ origin, destination, ...terms }));
  await runTransaction(context, (tx) => {
    tx.defer(
      tx
        .insert(deliveryRoutes)
        .values(rows)
        .onConflictDoUpdate({
          target: [deliveryRoutes.origin, deliveryRoutes.destination],
          set: terms,
        })
    );
    if (operatorId === undefined) return;
    const originName = GOVERNORATE_NAMES[origin];
    const names = rows.map(({ destination }) => GOVERNORATE_NAMES[destination]);
    recordAudit(tx, {
      operatorId,
      action: 'delivery-routes.save',
      summary: {
        en: `Changed delivery from ${originName.en} to ${names.map(({ en }) => en).join(', ')}`,
        ar: `تعديل التوصيل من ${originName.ar} إلى ${names.map(({ ar }) => ar).join('، ')}`,
      },
      refId: origin,
    });
  });
  servedRoutes.invalidate(context.db);
}
