import { MAX_AMOUNT } from '@qamariya/contracts/money';
import { createTextSchema } from '@qamariya/contracts/text';
import { z } from 'zod';

const rialsSchema = z.int().min(0).max(MAX_AMOUNT);

/** Null means that the provider has no such account. */
export const billerAccountSchema = z
  .object({
    /** Null for a prepaid account. */
    amountDue: rialsSchema.nullable(),
    /** The remaining credit of a prepaid account. */
    balance: rialsSchema.nullable().default(null),
    /** Credit borrowed from the provider, which it deducts from the next payment. */
    loan: rialsSchema.default(0),
  })
  .nullable();

export const billerResultSchema = z.object({
  /** `failed` refunds the customer. `not_found` means that the biller never received the order. */
  status: z.enum(['success', 'failed', 'pending', 'not_found']),
  providerRef: createTextSchema({ max: 100 }).optional(),
  failureCode: z
    .enum(['invalid_account', 'invalid_amount', 'not_eligible', 'provider_down', 'declined'])
    .optional(),
});

export interface BillerAccountKey {
  provider: string;
  accountNo: string;
}

export interface BillerOrder extends BillerAccountKey {
  /** The idempotency key: the biller must apply each `id` at most once. */
  id: string;
  /** In whole YER. */
  amount: number;
  /** Null for a bill or top-up. */
  bundleCode: string | null;
}

export type BillerAccount = z.input<typeof billerAccountSchema>;
export type BillerResult = z.input<typeof billerResultSchema>;

/** The company's connection to its providers. A method rejects when its outcome is unknown. */
export interface Biller {
  getAccount(account: BillerAccountKey, signal: AbortSignal): Promise<BillerAccount>;
  submitPayment(order: BillerOrder, signal: AbortSignal): Promise<BillerResult>;
  getPaymentStatus(order: BillerOrder, signal: AbortSignal): Promise<BillerResult>;
}
