import { z } from 'zod';

import { governorateSchema } from '../geography';
import { defineEndpoint, idParamsSchema, idSchema, type Wire } from '../http';
import { defineQueue, reasonSchema } from '../queues';
import type { Transition } from '../state-machine';
import { createTextSchema, phoneSchema } from '../text';
import { timestampSchema } from '../time';

export const SHOP_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
type ShopStatus = (typeof SHOP_STATUSES)[number];

const SHOP_ACTIONS = ['approve', 'reject', 'reapply', 'edit', 'suspend', 'reinstate'] as const;
export type ShopAction = (typeof SHOP_ACTIONS)[number];

export const SHOP_TRANSITIONS: readonly Transition<ShopStatus, ShopAction, 'owner' | 'operator'>[] =
  [
    { from: 'pending', action: 'approve', actors: ['operator'], to: 'approved' },
    { from: 'pending', action: 'reject', actors: ['operator'], to: 'rejected' },
    { from: 'rejected', action: 'reapply', actors: ['owner'], to: 'pending' },
    { from: 'approved', action: 'edit', actors: ['owner'], to: 'approved' },
    { from: 'approved', action: 'suspend', actors: ['operator'], to: 'suspended' },
    { from: 'suspended', action: 'edit', actors: ['owner'], to: 'suspended' },
    { from: 'suspended', action: 'reinstate', actors: ['operator'], to: 'approved' },
  ];

export const ratingFields = {
  /** The mean of the reviews, to one decimal. Null without reviews. */
  rating: z.number().nullable(),
  ratingCount: z.int(),
};

export const shopSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  logoRef: idSchema.nullable(),
  governorate: governorateSchema,
  /** Approved and not paused. */
  isOpen: z.boolean(),
  deliveredOrderCount: z.int(),
  ...ratingFields,
});
export type ShopSummary = Wire<typeof shopSummarySchema>;

const publicShopSchema = shopSummarySchema.extend({
  description: z.string(),
  createdAt: timestampSchema,
});
export type PublicShop = Wire<typeof publicShopSchema>;

/** A shop as its owner and operators see it. */
const shopSchema = publicShopSchema.extend({
  ownerId: idSchema,
  status: z.enum(SHOP_STATUSES),
  /** Why the shop is rejected or suspended. */
  reason: z.string().nullable(),
  paused: z.boolean(),
  district: z.string(),
  landmark: z.string(),
  phone: z.string(),
  actions: z.array(z.enum(SHOP_ACTIONS)),
});
export type Shop = Wire<typeof shopSchema>;

export const shopInputSchema = z.object({
  name: createTextSchema({ min: 2, max: 60 }),
  description: createTextSchema({ min: 0, max: 500, multiline: true }).optional(),
  logoRef: idSchema.nullish(),
  governorate: governorateSchema,
  district: createTextSchema({ max: 80 }),
  landmark: createTextSchema({ max: 160 }),
  phone: phoneSchema,
});

export const shopEndpoints = {
  apply: defineEndpoint({
    method: 'POST',
    path: '/shops',
    summary: 'Apply for a shop, or apply again after a rejection',
    access: 'subscriber',
    body: shopInputSchema,
    response: shopSchema,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/shops/:id',
    summary: 'Get an approved shop',
    access: 'public',
    params: idParamsSchema,
    response: publicShopSchema,
  }),
  getMine: defineEndpoint({
    method: 'GET',
    path: '/shop',
    summary: 'Get the caller’s shop in any status',
    access: 'subscriber',
    response: z.object({ shop: shopSchema.nullable() }),
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/shop',
    summary: 'Edit, pause or resume the caller’s shop',
    access: 'trader',
    body: shopInputSchema.extend({ paused: z.boolean() }).partial(),
    response: shopSchema,
  }),
  suspend: defineEndpoint({
    method: 'POST',
    path: '/admin/shops/:id/suspend',
    summary: 'Suspend a shop. Its open orders still finish',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: shopSchema,
  }),
  reinstate: defineEndpoint({
    method: 'POST',
    path: '/admin/shops/:id/reinstate',
    summary: 'End the suspension of a shop',
    access: 'operator',
    params: idParamsSchema,
    response: shopSchema,
  }),
};

/** The `:id` of a case is the shop's id. */
export const shopQueue = defineQueue({
  name: 'shops',
  title: { en: 'Shops', ar: 'المتاجر' },
  details: shopSchema,
});
