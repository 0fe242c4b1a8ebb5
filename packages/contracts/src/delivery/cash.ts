import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import { paymentFields } from '../ledger';
import { amountSchema } from '../money';
import { timestampSchema } from '../time';

export const CASH_MOVEMENT_KINDS = [
  'collection',
  'charge',
  'reversal',
  'branch_hand_in',
  'wallet_hand_in',
] as const;

/** A change of the cash that a courier owes, in YER. */
const cashMovementSchema = z.object({
  id: idSchema,
  kind: z.enum(CASH_MOVEMENT_KINDS),
  /** Negative when the debt fell. */
  amount: z.int(),
  /** The courier's debt after this movement. */
  cashInHand: z.int(),
  orderNumber: z.int().nullable(),
  branchName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type CashMovement = Wire<typeof cashMovementSchema>;

const shortfallSchema = z.object({
  orderId: idSchema,
  number: z.int(),
  total: z.int(),
  codCollected: z.int(),
});
export type Shortfall = z.infer<typeof shortfallSchema>;

export const courierCashEndpoints = {
  listMovements: defineEndpoint({
    method: 'GET',
    path: '/courier/cash',
    summary: 'List the cash movements of the signed-in courier, newest first',
    access: 'courier',
    query: pageQuerySchema,
    response: createPageSchema(cashMovementSchema),
  }),
  listShortfalls: defineEndpoint({
    method: 'GET',
    path: '/courier/shortfalls',
    summary: 'List the orders that the signed-in courier delivered and that are still short',
    access: 'courier',
    query: pageQuerySchema,
    response: createPageSchema(shortfallSchema),
  }),
  getReceipt: defineEndpoint({
    method: 'GET',
    path: '/courier/hand-ins/:id',
    summary: 'Get the receipt of a hand-in as its courier or as an operator',
    access: 'subscriber',
    params: idParamsSchema,
    response: cashMovementSchema.extend({ courierName: z.string() }),
  }),
  handInFromWallet: defineEndpoint({
    method: 'POST',
    path: '/courier/hand-ins',
    summary: 'Settle collected cash from the wallet',
    access: 'courier',
    idempotency: 'required',
    body: z.object({ amount: amountSchema, ...paymentFields }),
    response: idParamsSchema,
  }),
  handInAtBranch: defineEndpoint({
    method: 'POST',
    path: '/admin/couriers/:id/hand-ins',
    summary: 'Receive cash from a courier at a branch',
    access: 'operator',
    idempotency: 'required',
    params: idParamsSchema,
    body: z.object({ amount: amountSchema, branchId: idSchema }),
    response: idParamsSchema,
  }),
};
