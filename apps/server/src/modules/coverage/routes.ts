import { coverageEndpoints, routeTermsSchema } from '@qamariya/contracts/coverage';
import { GOVERNORATES } from '@qamariya/contracts/geography';
import { eq } from 'drizzle-orm';

import { buildSinglePage, defineRoute, type Route } from '#platform';
import { deliveryRoutes } from '#schema/coverage';

import { listServedRoutes, saveDeliveryRoutes } from './delivery-routes';

export const routes: Route[] = [
  defineRoute(coverageEndpoints.list, async ({ context, query }) => {
    const matchingRoutes = (await listServedRoutes(context.db))
      .filter(({ origin }) => !query.origin || origin === query.origin)
      .filter(({ destination }) => !query.destination || destination === query.destination);
    return buildSinglePage(
      matchingRoutes.map(({ origin, destination, fee, usualDays }) => ({
        origin,
        destination,
        fee,
        usualDays,
      }))
    );
  }),
  defineRoute(coverageEndpoints.listManaged, async ({ context, query }) => {
    const rows = await context.db
      .select()
      .from(deliveryRoutes)
      .where(eq(deliveryRoutes.origin, query.origin));
    const unservedRoute = { ...routeTermsSchema.parse({ active: false }), origin: query.origin };
    return buildSinglePage(
      GOVERNORATES.map(
        (destination) =>
          rows.find((row) => row.destination === destination) ?? { ...unservedRoute, destination }
      )
    );
  }),
  defineRoute(coverageEndpoints.save, async ({ context, session, body }) => {
    await saveDeliveryRoutes(context, body, session.userId);
    return {};
  }),
];
