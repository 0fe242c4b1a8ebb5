import { setTimeout } from 'node:timers/promises';

import {
  type Biller,
  type BillerAccount,
  type BillerAccountKey,
  type BillerOrder,
  type BillerResult,
  generateCode,
} from '@qamariya/server/platform';

export const BILLER_OUTCOMES = ['success', 'failed', 'pending', 'timeout'] as const;
export type BillerOutcome = (typeof BILLER_OUTCOMES)[number];

/** Shorter than the server's own timeout, so that nobody has to wait for that one. */
const SIMULATED_TIMEOUT_MS = 200;
const UNKNOWN_ACCOUNT_SUFFIX = '404404';

/** An odd last digit means a postpaid account. A prepaid one that ends in 4 or 8 has a loan. */
function deriveAccount(
  { provider, accountNo }: BillerAccountKey,
  paidAmount: number
): BillerAccount {
  if (accountNo.endsWith(UNKNOWN_ACCOUNT_SUFFIX)) return null;

  const seed = Number(accountNo.slice(-3));
  if (provider === 'fixed-line' || seed % 2 === 1) {
    return { amountDue: Math.max(0, 1500 + seed * 10 - paidAmount) };
  }
  const loan = /[48]$/.test(accountNo) ? 200 : 0;
  return {
    amountDue: null,
    balance: seed + Math.max(0, paidAmount - loan),
    loan: Math.max(0, loan - paidAmount),
  };
}

/** Keeps orders in memory and answers each unsettled one with the current `outcome`. */
export class FakeBiller implements Biller {
  outcome: BillerOutcome = 'success';
  readonly resultsByOrderId = new Map<string, BillerResult>();
  private readonly paidAmountsByAccount = new Map<string, number>();

  /** The total of the successful bill payments to an account. */
  getPaidAmount({ provider, accountNo }: BillerAccountKey): number {
    return this.paidAmountsByAccount.get(`${provider}:${accountNo}`) ?? 0;
  }

  getAccount(account: BillerAccountKey): Promise<BillerAccount> {
    return this.sendReply(deriveAccount(account, this.getPaidAmount(account)));
  }

  submitPayment(order: BillerOrder): Promise<BillerResult> {
    if (!this.resultsByOrderId.has(order.id)) {
      this.resultsByOrderId.set(order.id, { status: 'pending', providerRef: generateCode(10) });
    }
    return this.getPaymentStatus(order);
  }

  getPaymentStatus(order: BillerOrder): Promise<BillerResult> {
    const result = this.resultsByOrderId.get(order.id);
    if (result?.status === 'pending') {
      this.resultsByOrderId.set(order.id, { ...result, ...this.processOrder(order) });
    }
    return this.sendReply(this.resultsByOrderId.get(order.id) ?? { status: 'not_found' });
  }

  private processOrder(order: BillerOrder): BillerResult {
    if (this.outcome === 'pending' || this.outcome === 'timeout') return { status: 'pending' };
    if (this.outcome === 'failed') return { status: 'failed', failureCode: 'declined' };
    if (order.accountNo.endsWith(UNKNOWN_ACCOUNT_SUFFIX)) {
      return { status: 'failed', failureCode: 'invalid_account' };
    }
    if (order.bundleCode === null) {
      const paidAmount = this.getPaidAmount(order) + order.amount;
      this.paidAmountsByAccount.set(`${order.provider}:${order.accountNo}`, paidAmount);
    }
    return { status: 'success' };
  }

  private async sendReply<Reply>(reply: Reply): Promise<Reply> {
    if (this.outcome !== 'timeout') return reply;
    await setTimeout(SIMULATED_TIMEOUT_MS);
    throw new Error(`Simulated timeout after ${SIMULATED_TIMEOUT_MS} ms`);
  }
}
