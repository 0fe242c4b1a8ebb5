import { z } from 'zod';

import { idSchema, type Wire } from '../http';
import type { LocalizedText } from '../language';
import { currencySchema } from '../money';
import type { Transition } from '../state-machine';
import { timestampSchema } from '../time';

export const CASH_OPERATION_TYPES = ['deposit', 'reversal', 'withdrawal', 'pickup'] as const;
export type CashOperationType = (typeof CASH_OPERATION_TYPES)[number];

export const CASH_OPERATION_NAMES: Record<CashOperationType, LocalizedText> = {
  deposit: { en: 'Cash deposit', ar: 'إيداع نقدي' },
  reversal: { en: 'Deposit reversal', ar: 'عكس إيداع' },
  withdrawal: { en: 'Cash withdrawal', ar: 'سحب نقدي' },
  pickup: { en: 'Remittance pickup', ar: 'صرف حوالة' },
};

export const CASH_STATUSES = [
  'pending',
  'completed',
  'rejected',
  'reversed',
  'cancelled',
  'expired',
] as const;
export type CashStatus = (typeof CASH_STATUSES)[number];

const CASH_ACTIONS = ['approve', 'reject', 'reverse', 'pay', 'cancel', 'expire'] as const;
export type CashAction = (typeof CASH_ACTIONS)[number];
export type CashActor = 'customer' | 'operator' | 'system';
type CashTransition = Transition<CashStatus, CashAction, CashActor>;

const APPROVAL_TRANSITIONS: CashTransition[] = [
  { from: 'pending', action: 'approve', actors: ['operator'], to: 'completed' },
  { from: 'pending', action: 'reject', actors: ['operator'], to: 'rejected' },
];

export const CASH_TRANSITIONS: Record<CashOperationType, readonly CashTransition[]> = {
  deposit: [
    ...APPROVAL_TRANSITIONS,
    { from: 'completed', action: 'reverse', actors: ['operator'], to: 'reversed' },
  ],
  reversal: APPROVAL_TRANSITIONS,
  withdrawal: [
    { from: 'pending', action: 'pay', actors: ['operator'], to: 'completed' },
    { from: 'pending', action: 'cancel', actors: ['customer'], to: 'cancelled' },
    { from: 'pending', action: 'expire', actors: ['system'], to: 'expired' },
  ],
  pickup: [],
};

/** It differs from the length of a tracking code, so a teller's code identifies its own kind. */
export const WITHDRAWAL_CODE_LENGTH = 12;

export const PAYEE_ID_TYPES = ['national_id', 'passport', 'family_card', 'residence'] as const;
export type PayeeIdType = (typeof PAYEE_ID_TYPES)[number];

/** It holds no personal data, because idempotency records store it. */
export const cashOperationSchema = z.object({
  id: idSchema,
  type: z.enum(CASH_OPERATION_TYPES),
  status: z.enum(CASH_STATUSES),
  amount: z.int(),
  currency: currencySchema,
  createdAt: timestampSchema,
  /** When it left `pending`. Until then it equals `createdAt`. */
  effectiveAt: timestampSchema,
});
export type CashOperation = Wire<typeof cashOperationSchema>;

const cashReceiptSchema = cashOperationSchema.extend({
  branchName: z.string().nullable(),
  /** Why it was rejected, or else why a reversal was requested. */
  reason: z.string().nullable(),
  actions: z.array(z.enum(CASH_ACTIONS)),
});
export type CashReceipt = Wire<typeof cashReceiptSchema>;

export const customerReceiptSchema = cashReceiptSchema.extend({
  /** Present while a withdrawal can be paid. */
  voucher: z.object({ code: z.string(), expiresAt: timestampSchema }).nullable(),
});
export type CustomerReceipt = Wire<typeof customerReceiptSchema>;

export const tellerReceiptSchema = cashReceiptSchema.extend({
  customerName: z.string(),
  tellerName: z.string().nullable(),
  deciderName: z.string().nullable(),
  payeeId: z.object({ type: z.enum(PAYEE_ID_TYPES), number: z.string() }).nullable(),
  /** The deposit that a reversal undoes. */
  depositId: idSchema.nullable(),
  /** The pending or completed reversal of a deposit. */
  reversalId: idSchema.nullable(),
  /** The caller entered it or owns its wallet, and so cannot decide it. */
  involvesCaller: z.boolean(),
});
export type TellerReceipt = Wire<typeof tellerReceiptSchema>;
