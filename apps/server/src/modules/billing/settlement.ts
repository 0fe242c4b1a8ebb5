import { and, eq, sql } from 'drizzle-orm';

import { type Entry, postEntries } from '#modules/ledger';
import { sendNotice } from '#modules/notices';
import {
  type BillerResult,
  billerResultSchema,
  type Context,
  getViolatedConstraint,
  prepareStatement,
  runTransaction,
  type Transaction,
} from '#platform';
import { billPayments } from '#schema/billing';

import { callBiller, requireBiller } from './biller-calls';
import { getPayment, getReceiptPath, isPending, type PaymentRow } from './payments';
import { describeSettlement, FAILURE_REASONS } from './settlement-texts';

interface Settlement extends Pick<PaymentRow, 'providerRef' | 'failureReason'> {
  status: 'success' | 'failed';
}

const markSettled = prepareStatement((db) =>
  db
    .update(billPayments)
    .set({
      status: sql`${sql.placeholder('status')}`,
      providerRef: sql`${sql.placeholder('providerRef')}`,
      failureReason: sql`${sql.placeholder('failureReason')}`,
      settledAt: sql`${sql.placeholder('settledAt')}`,
    })
    .where(eq(billPayments.id, sql.placeholder('id')))
);

/**
 * Pays the biller or refunds the customer. PostgreSQL rejects the settlement of a payment that is
 * no longer pending, so exactly one of any concurrent callers moves the money.
 */
export function settlePayment(
  tx: Transaction,
  pendingPayment: PaymentRow,
  settlement: Settlement
): PaymentRow {
  const providerRef = settlement.providerRef ?? pendingPayment.providerRef;
  const payment = { ...pendingPayment, ...settlement, providerRef, settledAt: tx.now };
  tx.defer(markSettled(tx, payment));

  const { id, userId, amount } = payment;
  const isRefund = payment.status === 'failed';
  const credit: Entry = isRefund
    ? { account: 'wallet', ownerId: userId, amount }
    : { account: 'billers', amount };
  postEntries(tx, {
    kind: isRefund ? 'refund' : payment.kind,
    refId: id,
    currency: 'YER',
    entries: [{ account: 'bills_pending', amount: -amount }, credit],
  });

  // An immediate success needs no notice: the customer is looking at its receipt.
  if (isRefund || payment.checkCount > 0) {
    sendNotice(tx, {
      userId,
      kind: 'bill',
      text: describeSettlement(payment),
      path: getReceiptPath(payment),
    });
  }
  return payment;
}

/** Resolves with `undefined` when the biller gives no usable reply. */
export function requestResult(
  context: Context,
  method: 'submitPayment' | 'getPaymentStatus',
  { id, provider, accountNo, amount, bundle }: PaymentRow
): Promise<BillerResult | undefined> {
  const order = { id, provider, accountNo, amount, bundleCode: bundle?.code ?? null };
  return callBiller(context, billerResultSchema, (signal) =>
    requireBiller(context)[method](order, signal)
  );
}

/** Settles `payment` on a final `result`, or else records it. Returns the payment's current state. */
export async function applyBillerResult(
  context: Context,
  pendingPayment: PaymentRow,
  result: BillerResult | undefined
): Promise<PaymentRow> {
  const { id, userId } = pendingPayment;
  const status = result?.status ?? 'no_reply';
  if (status !== 'success' && status !== 'failed') {
    await context.db
      .update(billPayments)
      .set({ lastReply: status, providerRef: result?.providerRef })
      .where(and(eq(billPayments.id, id), isPending));
    return getPayment(context.db, userId, id);
  }

  const providerRef = result?.providerRef ?? null;
  const failureReason =
    status === 'failed' ? FAILURE_REASONS[result?.failureCode ?? 'declined'] : null;
  const payment = await runTransaction(context, (tx) =>
    settlePayment(tx, pendingPayment, { status, providerRef, failureReason })
  ).catch((error: unknown) => {
    if (getViolatedConstraint(error) !== 'bill_payments_settled_once') throw error;
    return getPayment(context.db, userId, id);
  });
  if (payment.status !== status) {
    context.logger.error(
      { paymentId: id, billerStatus: status },
      'The biller contradicts a settled payment'
    );
  }
  return payment;
}
