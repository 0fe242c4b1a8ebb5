import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../http';
import { queueQuerySchema } from '../queues';
import { courierSchema } from './couriers';
import { jobSchema } from './jobs';

export const BOARD_VIEWS = ['unassigned', 'active', 'late', 'failed'] as const;
export type BoardView = (typeof BOARD_VIEWS)[number];

const searchQuerySchema = pageQuerySchema.extend({ q: queueQuerySchema.shape.q });

export const dispatchEndpoints = {
  countJobs: defineEndpoint({
    method: 'GET',
    path: '/admin/dispatch/counts',
    summary: 'Count the open jobs in each view of the board',
    access: 'operator',
    response: z.record(z.enum(BOARD_VIEWS), z.int()),
  }),
  listJobs: defineEndpoint({
    method: 'GET',
    path: '/admin/dispatch/jobs',
    summary: 'List open jobs, oldest first. `q` finds an order number in any view',
    access: 'operator',
    query: searchQuerySchema.extend({ view: z.enum(BOARD_VIEWS).default('active') }),
    response: createPageSchema(jobSchema),
  }),
  listCouriers: defineEndpoint({
    method: 'GET',
    path: '/admin/dispatch/couriers',
    summary: 'List approved and suspended couriers with their load and cash, on duty first',
    access: 'operator',
    query: searchQuerySchema.extend({ cursor: z.string().max(200).optional() }),
    response: createPageSchema(courierSchema),
  }),
  assign: defineEndpoint({
    method: 'PUT',
    path: '/admin/dispatch/jobs/:id/courier',
    summary: 'Assign or reassign a job',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ courierId: idSchema }),
    response: emptySchema,
  }),
};
