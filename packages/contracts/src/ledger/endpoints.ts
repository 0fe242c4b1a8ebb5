import { z } from 'zod';

import { createPageSchema, defineEndpoint, idSchema } from '../http';
import { pinDigestSchema } from '../identity';
import { currencySchema } from '../money';
import { createTextSchema } from '../text';

/** The body fields that every debit shares. */
export const paymentFields = {
  pinDigest: pinDigestSchema,
  /** The total that the user agreed to. A different total is refused with `total_changed`. */
  expectedTotal: z.int().min(0).optional(),
};

export const walletSchema = z.object({
  id: idSchema,
  userId: idSchema,
  currency: currencySchema,
  balance: z.int(),
  frozen: z.boolean(),
});
export type Wallet = z.infer<typeof walletSchema>;

const keyParamsSchema = z.object({ key: createTextSchema({ max: 128 }) });

const paymentOutcomeSchema = z.object({
  status: z.enum(['completed', 'voided', 'unknown']),
  /** The original reply of a completed payment. */
  reply: z.unknown(),
});

export const ledgerEndpoints = {
  listWallets: defineEndpoint({
    method: 'GET',
    path: '/wallets',
    summary: 'List the balances of the signed-in user',
    access: 'subscriber',
    response: createPageSchema(walletSchema),
  }),
  getPayment: defineEndpoint({
    method: 'GET',
    path: '/payments/:key',
    summary: 'Get the outcome of a payment by its idempotency key',
    access: 'subscriber',
    params: keyParamsSchema,
    response: paymentOutcomeSchema,
  }),
  voidPayment: defineEndpoint({
    method: 'POST',
    path: '/payments/:key/void',
    summary: 'Void an unused idempotency key, or get its outcome if it was used',
    access: 'subscriber',
    params: keyParamsSchema,
    response: paymentOutcomeSchema,
  }),
};
