import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@qamariya/contracts/time';
import { and, eq, lte } from 'drizzle-orm';

import { type BillerResult, type Context, runTransaction, type Sweep } from '#platform';
import { billPayments } from '#schema/billing';

import { isPending, type PaymentRow } from './payments';
import { applyBillerResult, requestResult } from './settlement';

export const FIRST_CHECK_DELAY_MS = 10 * MINUTE_MS;
const MAX_CHECK_DELAY_MS = HOUR_MS;
const ESCALATION_AGE_MS = DAY_MS;
const BATCH_SIZE = 10;
/** Bounds one run, so that a backlog at an unresponsive biller cannot block shutdown. */
const MAX_RUN_DURATION_MS = 10 * SECOND_MS;

/** Schedules the next check of due payments before they are checked, so no other server takes them. */
function claimDuePayments(context: Context): Promise<PaymentRow[]> {
  return runTransaction(context, async (tx) => {
    const payments = await tx
      .select()
      .from(billPayments)
      .where(and(isPending, lte(billPayments.nextCheckAt, tx.now)))
      .orderBy(billPayments.nextCheckAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });

    return payments.map((payment) => {
      const checkCount = payment.checkCount + 1;
      const delayMs = Math.min(FIRST_CHECK_DELAY_MS * 2 ** checkCount, MAX_CHECK_DELAY_MS);
      const nextCheckAt = addMilliseconds(tx.now, delayMs);
      tx.defer(
        tx
          .update(billPayments)
          .set({ checkCount, nextCheckAt })
          .where(eq(billPayments.id, payment.id))
      );
      return { ...payment, checkCount, nextCheckAt };
    });
  });
}

async function checkOrResubmit(
  context: Context,
  payment: PaymentRow
): Promise<BillerResult | undefined> {
  const result = await requestResult(context, 'getPaymentStatus', payment);
  // An escalated payment is never resubmitted, because an operator may be refunding it.
  const needsResubmission = result?.status === 'not_found' && payment.escalatedAt === null;
  return needsResubmission ? requestResult(context, 'submitPayment', payment) : result;
}

async function recheckPayment(context: Context, payment: PaymentRow): Promise<void> {
  await applyBillerResult(context, payment, await checkOrResubmit(context, payment));

  const now = context.clock.now();
  const isOverdue = addMilliseconds(payment.createdAt, ESCALATION_AGE_MS) <= now;
  if (isOverdue && payment.escalatedAt === null) {
    await context.db
      .update(billPayments)
      .set({ escalatedAt: now })
      .where(and(eq(billPayments.id, payment.id), isPending));
  }
}

export const recheckSweep: Sweep = {
  name: 'recheck-pending-bills',
  intervalMs: 15 * SECOND_MS,
  async run(context) {
    const deadline = performance.now() + MAX_RUN_DURATION_MS;
    while (performance.now() < deadline) {
      const payments = await claimDuePayments(context);
      if (payments.length === 0) return;
      await Promise.all(payments.map((payment) => recheckPayment(context, payment)));
    }
  },
};
