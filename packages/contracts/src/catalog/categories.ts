import { z } from 'zod';

import { createPageSchema, defineEndpoint, idParamsSchema, idSchema, type Wire } from '../http';
import { localizedTextSchema } from '../language';
import { createLocalizedInputSchema } from '../text';

const categorySchema = z.object({ id: idSchema, name: localizedTextSchema });
export type Category = Wire<typeof categorySchema>;

/** The default category. It is built in, so it exists before operators have added any. */
export const OTHER_CATEGORY: Category = {
  id: '00000000-0000-0000-0000-000000000000',
  name: { en: 'Other', ar: 'أخرى' },
};

const categoryRecordSchema = categorySchema.extend({ position: z.int(), active: z.boolean() });
export type CategoryRecord = Wire<typeof categoryRecordSchema>;

const categoryInputSchema = z.object({
  name: createLocalizedInputSchema({ max: 40 }),
  position: z.int().min(0).max(1000).default(0),
  active: z.boolean().default(true),
});

export const categoryEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/categories',
    summary: 'List the active product categories',
    access: 'public',
    response: createPageSchema(categorySchema),
  }),
  listAll: defineEndpoint({
    method: 'GET',
    path: '/admin/categories',
    summary: 'List every editable category',
    access: 'operator',
    response: createPageSchema(categoryRecordSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/admin/categories',
    summary: 'Add a category',
    access: 'operator',
    body: categoryInputSchema,
    response: categoryRecordSchema,
  }),
  update: defineEndpoint({
    method: 'PUT',
    path: '/admin/categories/:id',
    summary: 'Rename, move or hide a category',
    access: 'operator',
    params: idParamsSchema,
    body: categoryInputSchema,
    response: categoryRecordSchema,
  }),
};
