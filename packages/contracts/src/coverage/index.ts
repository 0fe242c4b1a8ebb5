import { z } from 'zod';

import { type Governorate, GOVERNORATE_NAMES, GOVERNORATES, governorateSchema } from '../geography';
import { createPageSchema, defineEndpoint, defineRefusal, emptySchema } from '../http';

const MAX_ROUTE_AMOUNT = 1_000_000;
const MAX_USUAL_DAYS = 30;

const deliveryRouteSchema = z.object({
  origin: governorateSchema,
  destination: governorateSchema,
  /** What the buyer pays, in YER. */
  fee: z.int(),
  usualDays: z.int(),
});

const managedRouteSchema = deliveryRouteSchema.extend({
  /** What the company pays the courier for one delivery, in YER. */
  courierPay: z.int(),
  active: z.boolean(),
});
export type ManagedRoute = z.infer<typeof managedRouteSchema>;

export const routeTermsSchema = z.object({
  fee: z.int().min(0).max(MAX_ROUTE_AMOUNT).default(0),
  courierPay: z.int().min(0).max(MAX_ROUTE_AMOUNT).default(0),
  usualDays: z.int().min(1).max(MAX_USUAL_DAYS).default(2),
  active: z.boolean().default(true),
});

const routeChangeSchema = routeTermsSchema.extend({
  origin: governorateSchema,
  destinations: z.array(governorateSchema).min(1).max(GOVERNORATES.length),
});
export type RouteChange = z.output<typeof routeChangeSchema>;

export const coverageEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/delivery-routes',
    summary: 'List the served delivery routes',
    access: 'public',
    query: z.object({
      origin: governorateSchema.optional(),
      destination: governorateSchema.optional(),
    }),
    response: createPageSchema(deliveryRouteSchema),
  }),
  listManaged: defineEndpoint({
    method: 'GET',
    path: '/admin/delivery-routes',
    summary: 'List the terms of every route from a governorate, served or not',
    access: 'operator',
    query: z.object({ origin: governorateSchema }),
    response: createPageSchema(managedRouteSchema),
  }),
  save: defineEndpoint({
    method: 'PUT',
    path: '/admin/delivery-routes',
    summary: 'Set the terms of the routes from one governorate to others',
    access: 'operator',
    body: routeChangeSchema,
    response: emptySchema,
  }),
};

export const coverageRefusals = {
  routeNotServed: defineRefusal(
    'route_not_served',
    422,
    ({ origin, destination }: { origin: Governorate; destination: Governorate }) => ({
      en: `We do not deliver from ${GOVERNORATE_NAMES[origin].en} to ${GOVERNORATE_NAMES[destination].en} yet`,
      ar: `التوصيل من ${GOVERNORATE_NAMES[origin].ar} إلى ${GOVERNORATE_NAMES[destination].ar} غير متاح حالياً`,
    })
  ),
};
