import { z } from 'zod';

import { governorateSchema } from '../geography';
import { createPageSchema, defineEndpoint, emptySchema, idParamsSchema, idSchema } from '../http';
import { createTextSchema, phoneSchema } from '../text';

export const addressInputSchema = z.object({
  governorate: governorateSchema,
  district: createTextSchema({ max: 80 }),
  landmark: createTextSchema({ max: 160 }),
  phone: phoneSchema,
});

export const addressSchema = z.object({
  governorate: governorateSchema,
  district: z.string(),
  landmark: z.string(),
  phone: z.string(),
});
export type Address = z.infer<typeof addressSchema>;

const savedAddressSchema = addressSchema.extend({ id: idSchema, isDefault: z.boolean() });
export type SavedAddress = z.infer<typeof savedAddressSchema>;

export const savedAddressInputSchema = addressInputSchema.extend({
  isDefault: z.boolean().default(false),
});

export const addressEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/addresses',
    summary: 'List saved addresses, the default first',
    access: 'subscriber',
    response: createPageSchema(savedAddressSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/addresses',
    summary: 'Save a delivery address',
    access: 'subscriber',
    body: savedAddressInputSchema,
    response: savedAddressSchema,
  }),
  update: defineEndpoint({
    method: 'PUT',
    path: '/addresses/:id',
    summary: 'Change a saved address',
    access: 'subscriber',
    params: idParamsSchema,
    body: savedAddressInputSchema,
    response: savedAddressSchema,
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/addresses/:id',
    summary: 'Delete a saved address',
    access: 'subscriber',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
