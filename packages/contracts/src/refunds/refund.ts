import { z } from 'zod';

import { idSchema, type Wire } from '../http';
import { type OrderLine, orderLineSchema, sumLines } from '../orders';
import type { Transition } from '../state-machine';
import { timestampSchema } from '../time';

export const MAX_REFUND_PHOTOS = 3;

export const REFUND_STATUSES = [
  'requested',
  'disputed',
  'refunded',
  'rejected',
  'withdrawn',
] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

const REFUND_ACTIONS = ['agree', 'dispute', 'withdraw', 'approve', 'reject'] as const;
export type RefundAction = (typeof REFUND_ACTIONS)[number];
export type RefundActor = 'buyer' | 'trader' | 'operator' | 'system';

export const REFUND_TRANSITIONS: readonly Transition<RefundStatus, RefundAction, RefundActor>[] = [
  { from: 'requested', action: 'agree', actors: ['trader'], to: 'refunded' },
  { from: 'requested', action: 'dispute', actors: ['trader', 'system'], to: 'disputed' },
  { from: 'requested', action: 'withdraw', actors: ['buyer'], to: 'withdrawn' },
  { from: 'requested', action: 'approve', actors: ['operator'], to: 'refunded' },
  { from: 'requested', action: 'reject', actors: ['operator'], to: 'rejected' },
  { from: 'disputed', action: 'agree', actors: ['trader'], to: 'refunded' },
  { from: 'disputed', action: 'withdraw', actors: ['buyer'], to: 'withdrawn' },
  { from: 'disputed', action: 'approve', actors: ['operator'], to: 'refunded' },
  { from: 'disputed', action: 'reject', actors: ['operator'], to: 'rejected' },
];

export function isRefundOpen({ status }: { status: RefundStatus }): boolean {
  return status === 'requested' || status === 'disputed';
}

export function calculateRefundAmount(items: readonly OrderLine[], maxAmount: number): number {
  return Math.min(sumLines(items), maxAmount);
}

/** All amounts are in YER. */
export const refundSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  orderNumber: z.int(),
  status: z.enum(REFUND_STATUSES),
  actions: z.array(z.enum(REFUND_ACTIONS)),
  /** Lines of the order, each with the quantity to refund. */
  items: z.array(orderLineSchema),
  /** What the buyer gets. */
  amount: z.int(),
  /** `amount` less the reversed commission. Null for the buyer. */
  traderShare: z.int().nullable(),
  reason: z.string(),
  photos: z.array(idSchema),
  traderNote: z.string().nullable(),
  operatorNote: z.string().nullable(),
  /** Who decided it. An operator's refund is the trader's debt. */
  decidedBy: z.enum(['trader', 'operator']).nullable(),
  /** When an unanswered request goes to an operator. */
  escalatesAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
});
export type Refund = Wire<typeof refundSchema>;
