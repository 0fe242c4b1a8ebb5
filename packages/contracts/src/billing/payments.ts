import { z } from 'zod';

import { defineEndpoint, idParamsSchema, idSchema, type Wire } from '../http';
import { paymentFields } from '../ledger';
import { amountSchema } from '../money';
import { timestampSchema } from '../time';
import { accountNoSchema } from './account-number';
import { providerIdSchema } from './providers';

export const PAYMENT_STATUSES = ['pending', 'success', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const billAccountSchema = z.object({
  provider: providerIdSchema,
  accountNo: accountNoSchema,
});

/** Amounts are in YER. `amountDue` is null for a prepaid account. */
const accountSummarySchema = z.object({
  amountDue: z.int().nullable(),
  balance: z.int().nullable(),
  loan: z.int(),
  /** The total of the caller's bill payments to the account that the provider has not confirmed. */
  pendingAmount: z.int(),
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;

const receiptSchema = z.object({
  id: idSchema,
  userId: idSchema,
  provider: z.string(),
  providerName: z.string(),
  amount: z.int(),
  providerRef: z.string().nullable(),
  failureReason: z.string().nullable(),
  createdAt: timestampSchema,
});

const billPaymentSchema = receiptSchema.extend({
  accountNo: z.string(),
  status: z.enum(PAYMENT_STATUSES),
});
export type BillPayment = Wire<typeof billPaymentSchema>;

const bundlePurchaseSchema = receiptSchema.extend({
  bundleId: idSchema,
  bundleName: z.string(),
  number: z.string(),
  status: z.enum(['pending', 'active', 'failed']),
  expiresAt: timestampSchema.nullable(),
});
export type BundlePurchase = Wire<typeof bundlePurchaseSchema>;

export const billEndpoints = {
  getAccount: defineEndpoint({
    method: 'POST',
    path: '/bills/inquiry',
    summary: 'Ask the provider for the amount due, balance and loan of a number',
    access: 'subscriber',
    body: billAccountSchema,
    response: accountSummarySchema,
  }),
  payBill: defineEndpoint({
    method: 'POST',
    path: '/bills/pay',
    summary: 'Pay a bill or top up a prepaid number',
    access: 'subscriber',
    idempotency: 'required',
    body: billAccountSchema.extend({ amount: amountSchema, ...paymentFields }),
    response: billPaymentSchema,
  }),
  getBillPayment: defineEndpoint({
    method: 'GET',
    path: '/bills/:id',
    summary: 'Get a bill payment as its payer',
    access: 'subscriber',
    params: idParamsSchema,
    response: billPaymentSchema,
  }),
  buyBundle: defineEndpoint({
    method: 'POST',
    path: '/bundles/buy',
    summary: 'Buy and activate a bundle',
    access: 'subscriber',
    idempotency: 'required',
    body: z.object({ bundleId: idSchema, number: accountNoSchema, ...paymentFields }),
    response: bundlePurchaseSchema,
  }),
  getBundlePurchase: defineEndpoint({
    method: 'GET',
    path: '/bundles/purchases/:id',
    summary: 'Get a bundle purchase as its payer',
    access: 'subscriber',
    params: idParamsSchema,
    response: bundlePurchaseSchema,
  }),
};
