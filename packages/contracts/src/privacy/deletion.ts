import { z } from 'zod';

import { defineEndpoint, idParamsSchema, idSchema, type Wire } from '../http';
import { pinDigestSchema } from '../identity';
import { defineQueue } from '../queues';
import type { Transition } from '../state-machine';
import { timestampSchema } from '../time';

export const DELETION_STAGES = ['pending', 'approved', 'rejected', 'withdrawn', 'done'] as const;
export type DeletionStage = (typeof DELETION_STAGES)[number];

const actionSchema = z.enum(['approve', 'reject', 'withdraw', 'complete']);
export type DeletionTransition = Transition<
  DeletionStage,
  z.infer<typeof actionSchema>,
  'owner' | 'operator' | 'system'
>;

export const DELETION_TRANSITIONS: readonly DeletionTransition[] = [
  { from: 'pending', action: 'approve', actors: ['operator'], to: 'approved' },
  { from: 'pending', action: 'reject', actors: ['operator'], to: 'rejected' },
  { from: 'pending', action: 'withdraw', actors: ['owner'], to: 'withdrawn' },
  { from: 'approved', action: 'withdraw', actors: ['owner'], to: 'withdrawn' },
  { from: 'approved', action: 'complete', actors: ['system'], to: 'done' },
];

const requestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** `open` covers the stages `pending` and `approved`. */
  status: z.enum(['open', 'done', 'rejected', 'withdrawn']),
  stage: z.enum(DELETION_STAGES),
  reason: z.string().nullable(),
  requestedAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
  actions: z.array(actionSchema),
});
export type DeletionRequest = Wire<typeof requestSchema>;

const blockerSchema = z.object({
  code: z.string(),
  text: z.string(),
  /** The app route on which the user settles it. */
  path: z.string(),
});
export type DeletionBlocker = Wire<typeof blockerSchema>;

export const deletionEndpoints = {
  getStatus: defineEndpoint({
    method: 'GET',
    path: '/deletion-requests/latest',
    summary: 'Get the latest deletion request and what blocks closing the account',
    access: 'subscriber',
    response: z.object({ request: requestSchema.nullable(), blockers: z.array(blockerSchema) }),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/deletion-requests',
    summary: 'Ask to close the account and erase its data, or get the open request',
    access: 'subscriber',
    body: z.object({ pinDigest: pinDigestSchema }),
    response: requestSchema,
  }),
  withdraw: defineEndpoint({
    method: 'POST',
    path: '/deletion-requests/:id/withdraw',
    summary: 'Withdraw an open deletion request',
    access: 'subscriber',
    params: idParamsSchema,
    response: requestSchema,
  }),
};

export const deletionQueue = defineQueue({
  name: 'deletion-requests',
  title: { en: 'Deletions', ar: 'طلبات الحذف' },
  details: z.object({
    request: requestSchema,
    /** Empty once the account is closed. */
    phone: z.string(),
    accountCreatedAt: timestampSchema,
    blockers: z.array(blockerSchema),
  }),
});
export type DeletionDetails = Wire<typeof deletionQueue.details>;
