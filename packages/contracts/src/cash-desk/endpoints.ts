import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import { userSchema } from '../identity';
import { paymentFields } from '../ledger';
import { amountSchema, currencySchema, moneySchema } from '../money';
import { defineQueue, reasonSchema } from '../queues';
import { createDigitsSchema, createTextSchema, normalizeTrackingCode, phoneSchema } from '../text';
import { dateSchema, timestampSchema } from '../time';
import {
  cashOperationSchema,
  customerReceiptSchema,
  PAYEE_ID_TYPES,
  tellerReceiptSchema,
} from './operation';

const depositorSchema = userSchema.pick({ id: true, phone: true, fullName: true, kycStatus: true });
export type Depositor = Wire<typeof depositorSchema>;

const voucherCodeSchema = createTextSchema({ max: 40 }).overwrite(normalizeTrackingCode);

const payableVoucherSchema = moneySchema.extend({
  type: z.enum(['withdrawal', 'pickup']),
  code: z.string(),
  /** The name that the ID must show. */
  payeeName: z.string(),
  senderName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type PayableVoucher = Wire<typeof payableVoucherSchema>;

export const payeeIdSchema = z.object({
  idType: z.enum(PAYEE_ID_TYPES).default('national_id'),
  idNumber: createDigitsSchema(/^[a-z\d/]{5,20}$/i, {
    en: 'Enter the number on the ID: 5 to 20 digits or Latin letters',
    ar: 'اكتب رقم الهوية: من 5 إلى 20 رقماً أو حرفاً لاتينياً',
  }).toUpperCase(),
});

/** What customers call. */
export const cashEndpoints = {
  createWithdrawal: defineEndpoint({
    method: 'POST',
    path: '/withdrawals',
    summary: 'Create a withdrawal voucher, which holds the amount',
    access: 'subscriber',
    idempotency: 'required',
    body: z.object({ amount: amountSchema, currency: currencySchema, ...paymentFields }),
    response: customerReceiptSchema,
  }),
  listOpenWithdrawals: defineEndpoint({
    method: 'GET',
    path: '/withdrawals',
    summary: 'List the withdrawal vouchers that can still be paid',
    access: 'subscriber',
    response: createPageSchema(customerReceiptSchema),
  }),
  cancelWithdrawal: defineEndpoint({
    method: 'POST',
    path: '/withdrawals/:id/cancel',
    summary: 'Cancel a withdrawal voucher and return its amount',
    access: 'subscriber',
    params: idParamsSchema,
    response: customerReceiptSchema,
  }),
  getReceipt: defineEndpoint({
    method: 'GET',
    path: '/cash-operations/:id',
    summary: 'Get a deposit, reversal or withdrawal of the signed-in user',
    access: 'subscriber',
    params: idParamsSchema,
    response: customerReceiptSchema,
  }),
};

/** What tellers call. */
export const cashDeskEndpoints = {
  findDepositor: defineEndpoint({
    method: 'POST',
    path: '/admin/cash-desk/depositor',
    summary: 'Find the account that a deposit would credit',
    access: 'operator',
    body: z.object({ phone: phoneSchema }),
    response: depositorSchema,
  }),
  createDeposit: defineEndpoint({
    method: 'POST',
    path: '/admin/cash-desk/deposits',
    summary: 'Deposit cash into a wallet. A large deposit waits for a second operator',
    access: 'operator',
    idempotency: 'required',
    body: z.object({
      userId: idSchema,
      branchId: idSchema,
      amount: amountSchema,
      currency: currencySchema,
    }),
    response: cashOperationSchema,
  }),
  requestReversal: defineEndpoint({
    method: 'POST',
    path: '/admin/cash-desk/deposits/:id/reversal',
    summary: 'Ask a second operator to reverse a mistaken deposit',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ reason: reasonSchema }),
    response: cashOperationSchema,
  }),
  findVoucher: defineEndpoint({
    method: 'POST',
    path: '/admin/cash-desk/voucher',
    summary: 'Find the withdrawal or remittance that a code pays',
    access: 'operator',
    body: z.object({ code: voucherCodeSchema }),
    response: payableVoucherSchema,
  }),
  payVoucher: defineEndpoint({
    method: 'POST',
    path: '/admin/cash-desk/payouts',
    summary: 'Pay a withdrawal or remittance in cash against an ID',
    access: 'operator',
    idempotency: 'required',
    body: payeeIdSchema.extend({ code: voucherCodeSchema, branchId: idSchema }),
    response: cashOperationSchema,
  }),
  listOperations: defineEndpoint({
    method: 'GET',
    path: '/admin/cash-desk/operations',
    summary: 'List the counter operations of a branch, newest first',
    access: 'operator',
    query: pageQuerySchema.extend({
      cursor: z.string().max(200).optional(),
      branchId: idSchema,
      date: dateSchema.optional(),
      currency: currencySchema.optional(),
    }),
    response: createPageSchema(cashOperationSchema.extend({ customerName: z.string() })),
  }),
  getReceipt: defineEndpoint({
    method: 'GET',
    path: '/admin/cash-desk/operations/:id',
    summary: 'Get the receipt of a counter operation',
    access: 'operator',
    params: idParamsSchema,
    response: tellerReceiptSchema,
  }),
};

export const cashApprovalsQueue = defineQueue({
  name: 'cash-approvals',
  title: { en: 'Cash approvals', ar: 'اعتمادات الصندوق' },
  details: tellerReceiptSchema,
});
