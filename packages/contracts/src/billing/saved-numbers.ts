import type { z } from 'zod';

import { createPageSchema, defineEndpoint, emptySchema, idParamsSchema, idSchema } from '../http';
import { createTextSchema } from '../text';
import { billAccountSchema } from './payments';

const savedNumberInputSchema = billAccountSchema.extend({ label: createTextSchema({ max: 40 }) });
const savedNumberSchema = savedNumberInputSchema.extend({ id: idSchema });
export type SavedNumber = z.infer<typeof savedNumberSchema>;

export const savedNumberEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/bills/saved-numbers',
    summary: 'List the numbers saved for bills and bundles',
    access: 'subscriber',
    response: createPageSchema(savedNumberSchema),
  }),
  save: defineEndpoint({
    method: 'POST',
    path: '/bills/saved-numbers',
    summary: 'Save a number, or rename it if it is already saved',
    access: 'subscriber',
    body: savedNumberInputSchema,
    response: savedNumberSchema,
  }),
  remove: defineEndpoint({
    method: 'DELETE',
    path: '/bills/saved-numbers/:id',
    summary: 'Remove a saved number',
    access: 'subscriber',
    params: idParamsSchema,
    response: emptySchema,
  }),
};
