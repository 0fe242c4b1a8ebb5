import { z } from 'zod';

import { createPageSchema, defineEndpoint, idParamsSchema, idSchema } from '../http';
import { amountSchema } from '../money';
import { createLocalizedInputSchema, createTextSchema } from '../text';
import { providerIdSchema } from './providers';

export const BUNDLE_KINDS = ['combo', 'data', 'calls'] as const;
export type BundleKind = (typeof BUNDLE_KINDS)[number];

export const bundleInputSchema = z.object({
  /** The id of the provider that sells the bundle. */
  operator: providerIdSchema,
  /** The biller's own identifier of the bundle. */
  code: createTextSchema({ max: 60 }),
  name: createLocalizedInputSchema({ max: 60 }),
  description: createLocalizedInputSchema({ min: 0, max: 120 }),
  kind: z.enum(BUNDLE_KINDS),
  price: amountSchema,
  validityDays: z.int().min(1).max(730),
  active: z.boolean(),
});

const managedBundleSchema = bundleInputSchema.extend({ id: idSchema });
export type ManagedBundle = z.infer<typeof managedBundleSchema>;

const bundleSchema = managedBundleSchema
  .omit({ code: true, active: true })
  .extend({ name: z.string(), description: z.string() });
export type Bundle = z.infer<typeof bundleSchema>;

const operatorQuerySchema = z.object({ operator: providerIdSchema.optional() });

export const bundleEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/bundles',
    summary: 'List the bundles on sale, by provider and price',
    access: 'public',
    query: operatorQuerySchema,
    response: createPageSchema(bundleSchema),
  }),
  listManaged: defineEndpoint({
    method: 'GET',
    path: '/admin/bundles',
    summary: 'List all bundles, including inactive ones',
    access: 'operator',
    response: createPageSchema(managedBundleSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/admin/bundles',
    summary: 'Add a bundle',
    access: 'operator',
    body: bundleInputSchema,
    response: managedBundleSchema,
  }),
  update: defineEndpoint({
    method: 'PUT',
    path: '/admin/bundles/:id',
    summary: 'Edit a bundle',
    access: 'operator',
    params: idParamsSchema,
    body: bundleInputSchema,
    response: managedBundleSchema,
  }),
};
