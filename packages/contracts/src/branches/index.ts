import { z } from 'zod';

import { governorateSchema } from '../geography';
import { createPageSchema, defineEndpoint, defineRefusal, idParamsSchema, idSchema } from '../http';
import { localizedTextSchema } from '../language';
import { createLocalizedInputSchema } from '../text';

export const branchInputSchema = z.object({
  name: createLocalizedInputSchema({ max: 80 }),
  governorate: governorateSchema,
  address: createLocalizedInputSchema({ max: 200 }),
  hours: createLocalizedInputSchema({ max: 120 }),
  active: z.boolean().default(true),
});
export type BranchInput = z.output<typeof branchInputSchema>;

const branchSchema = z.object({
  id: idSchema,
  name: localizedTextSchema,
  governorate: governorateSchema,
  address: localizedTextSchema,
  hours: localizedTextSchema,
  active: z.boolean(),
});
export type Branch = z.infer<typeof branchSchema>;

export const branchEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/branches',
    summary: 'List the active branches',
    access: 'public',
    response: createPageSchema(branchSchema),
  }),
  listAll: defineEndpoint({
    method: 'GET',
    path: '/admin/branches',
    summary: 'List every branch, closed ones included',
    access: 'operator',
    response: createPageSchema(branchSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/admin/branches',
    summary: 'Add a branch',
    access: 'operator',
    body: branchInputSchema,
    response: branchSchema,
  }),
  update: defineEndpoint({
    method: 'PUT',
    path: '/admin/branches/:id',
    summary: 'Change or close a branch',
    access: 'operator',
    params: idParamsSchema,
    body: branchInputSchema,
    response: branchSchema,
  }),
};

export const branchRefusals = {
  branchExists: defineRefusal('branch_exists', 409, {
    en: 'This governorate already has a branch with this name',
    ar: 'يوجد فرع بهذا الاسم في هذه المحافظة',
  }),
  branchUnavailable: defineRefusal('branch_unavailable', 422, {
    en: 'This branch is closed. Choose another branch',
    ar: 'هذا الفرع مغلق. اختر فرعاً آخر',
  }),
};
