import { z } from 'zod';

import { governorateSchema } from '../geography';
import {
  createPageSchema,
  defineEndpoint,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import { MAX_AMOUNT } from '../money';
import { addressSchema, orderLineSchema, PAY_METHODS } from '../orders';
import { timestampSchema } from '../time';
import { attemptInputSchema, attemptSchema } from './attempts';
import { JOB_ACTIONS, JOB_STAGES } from './transitions';

export const MAX_CODE_ATTEMPTS = 5;

/** An order between `ready` and its end. All amounts are in YER. */
export const jobSchema = z.object({
  /** The order's id. */
  id: idSchema,
  number: z.int(),
  stage: z.enum(JOB_STAGES),
  actions: z.array(z.enum(JOB_ACTIONS)),
  shopName: z.string(),
  pickup: addressSchema,
  buyerName: z.string(),
  dropOff: addressSchema,
  note: z.string(),
  items: z.array(orderLineSchema),
  payMethod: z.enum(PAY_METHODS),
  /** Zero for a wallet order. */
  cashDue: z.int(),
  courierPay: z.int(),
  courierId: idSchema.nullable(),
  courierName: z.string().nullable(),
  attempts: z.array(attemptSchema),
  remainingCodeAttempts: z.int(),
  /** When the next step becomes late. */
  dueAt: timestampSchema,
  pickedUpAt: timestampSchema.nullable(),
});
export type Job = Wire<typeof jobSchema>;

export const TRIP_OUTCOMES = ['delivered', 'returned'] as const;

/** A finished job. It holds nothing about the buyer. */
const tripSchema = z.object({
  id: idSchema,
  number: z.int(),
  shopName: z.string(),
  destination: governorateSchema,
  outcome: z.enum(TRIP_OUTCOMES),
  earning: z.int(),
  rating: z.int().nullable(),
  createdAt: timestampSchema,
});
export type Trip = Wire<typeof tripSchema>;

const jobChange = {
  method: 'POST',
  access: 'courier',
  params: idParamsSchema,
  response: emptySchema,
} as const;

/** A report may arrive late. If the job has moved or closed since, it goes to an operator. */
const jobReport = {
  ...jobChange,
  idempotency: 'required',
  response: z.object({ outcome: z.enum(['applied', 'conflict']) }),
} as const;

export const jobEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/courier/jobs',
    summary: 'List the open jobs of the signed-in courier, oldest first',
    access: 'courier',
    query: pageQuerySchema,
    response: createPageSchema(jobSchema),
  }),
  listHistory: defineEndpoint({
    method: 'GET',
    path: '/courier/history',
    summary: 'List the finished jobs of the signed-in courier, newest first',
    access: 'courier',
    query: pageQuerySchema,
    response: createPageSchema(tripSchema),
  }),
  decline: defineEndpoint({
    ...jobChange,
    path: '/courier/jobs/:id/decline',
    summary: 'Decline a job before pickup',
  }),
  submitProof: defineEndpoint({
    ...jobChange,
    path: '/courier/jobs/:id/proof',
    summary: 'Submit a photo in place of the hand-over code',
    body: z.object({ photoRef: idSchema }),
  }),
  reportPickup: defineEndpoint({
    ...jobReport,
    path: '/courier/jobs/:id/pickup',
    summary: 'Report a pickup',
  }),
  reportAttempt: defineEndpoint({
    ...jobReport,
    path: '/courier/jobs/:id/attempts',
    summary: 'Report a failed delivery attempt',
    body: attemptInputSchema,
  }),
  reportCashDelivery: defineEndpoint({
    ...jobReport,
    path: '/courier/jobs/:id/cash-delivery',
    summary: 'Report the delivery of a cash order',
    body: z.object({ codCollected: z.int().min(0).max(MAX_AMOUNT) }),
  }),
};
