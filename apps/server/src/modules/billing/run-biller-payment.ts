import type { billEndpoints, Provider } from '@qamariya/contracts/billing';
import type { Language } from '@qamariya/contracts/language';
import { addMilliseconds } from '@qamariya/contracts/time';

import {
  assertExpectedTotal,
  assertWithinDailyLimit,
  postEntries,
  runPayment,
} from '#modules/ledger';
import { createId, type RouteRequest, type Transaction } from '#platform';
import { billPayments } from '#schema/billing';

import { requireBiller } from './biller-calls';
import { getPayment, type PaymentRow } from './payments';
import { FIRST_CHECK_DELAY_MS } from './recheck';
import { applyBillerResult, requestResult } from './settlement';

interface Purchase extends Pick<PaymentRow, 'accountNo' | 'amount' | 'bundle'> {
  provider: Provider;
}

interface BillerPaymentSteps<Reply> {
  /** Validates the request and says what is bought. */
  resolvePurchase: (tx: Transaction) => Promise<Purchase>;
  presentPayment: (payment: PaymentRow, language: Language) => Reply;
}

function createPendingPayment(
  tx: Transaction,
  userId: string,
  { provider, ...purchase }: Purchase
): PaymentRow {
  const payment: PaymentRow = {
    id: createId(),
    userId,
    kind: purchase.bundle ? 'bundle' : 'bill',
    provider: provider.id,
    providerName: provider.name,
    status: 'pending',
    providerRef: null,
    failureReason: null,
    checkCount: 0,
    lastReply: null,
    nextCheckAt: addMilliseconds(tx.now, FIRST_CHECK_DELAY_MS),
    escalatedAt: null,
    settledAt: null,
    createdAt: tx.now,
    ...purchase,
  };
  tx.deferInsert(billPayments, [payment]);
  postEntries(tx, {
    kind: payment.kind,
    refId: payment.id,
    currency: 'YER',
    entries: [
      { account: 'wallet', ownerId: userId, amount: -payment.amount },
      { account: 'bills_pending', amount: payment.amount },
    ],
  });
  return payment;
}

/**
 * Commits the debit and only then calls the biller. `recheckSweep` completes a payment that is
 * interrupted in between. A replay reports the payment's current state and submits nothing.
 */
export async function runBillerPayment<Reply extends { id: string }>(
  request: RouteRequest<typeof billEndpoints.payBill | typeof billEndpoints.buyBundle>,
  { resolvePurchase, presentPayment }: BillerPaymentSteps<Reply>
): Promise<Reply> {
  const { context, session, body, language } = request;
  let newPayment: PaymentRow | undefined;

  const { id } = await runPayment(request, {
    requiresVerification: false,
    async execute(tx, payer) {
      requireBiller(context);
      const purchase = await resolvePurchase(tx);
      assertExpectedTotal(body.expectedTotal, purchase.amount, 'YER');
      await assertWithinDailyLimit(tx, payer, { amount: purchase.amount, currency: 'YER' });

      newPayment = createPendingPayment(tx, payer.id, purchase);
      // The stored reply omits the number, which can be another person's phone.
      return presentPayment({ ...newPayment, accountNo: '' }, language);
    },
  });

  if (newPayment?.id !== id) {
    return presentPayment(await getPayment(context.db, session.userId, id), language);
  }
  const result = await requestResult(context, 'submitPayment', newPayment);
  return presentPayment(await applyBillerResult(context, newPayment, result), language);
}
