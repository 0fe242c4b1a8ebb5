import type { LocalizedText } from '@qamariya/contracts/language';
import type { EntryKind } from '@qamariya/contracts/ledger';
import { formatMoney, takeBasisPoints } from '@qamariya/contracts/money';
import { COMMISSION_BASIS_POINTS } from '@qamariya/contracts/orders';
import { eq } from 'drizzle-orm';

import { lockUser } from '#modules/identity';
import { postEntries } from '#modules/ledger';
import type { OrderRow } from '#modules/orders';
import type { Transaction } from '#platform';
import { deliveryExceptions as exceptions } from '#schema/delivery';

import { deliverForCash } from './cash-delivery';
import { recordCashMovement } from './cash-movements';
import { lockCourier } from './courier-rows';
import { assignJob } from './dispatch';
import { type ExceptionRow, updateExceptions } from './exception-rows';
import { type JobRows, notifyOrderParties } from './job-rows';
import { pickUpJob } from './job-steps';

interface Payout {
  payeeId: string;
  paidAmount: number;
  kind: EntryKind;
  explanation: LocalizedText;
}

/** Takes the reported cash off the courier's debt. What they have handed in returns to their wallet. */
export async function reverseReportedCash(
  tx: Transaction,
  { id, courierId, orderId, amount }: ExceptionRow
): Promise<void> {
  const { cashInHand } = await lockCourier(tx, courierId);
  const reversedAmount = Math.min(amount, cashInHand);
  const paidAmount = amount - reversedAmount;
  if (reversedAmount > 0)
    recordCashMovement(tx, { kind: 'reversal', courierId, orderId, amount: -reversedAmount });
  if (paidAmount > 0)
    updateExceptions(tx, eq(exceptions.id, id), { payeeId: courierId, paidAmount });
  postEntries(tx, {
    kind: 'reversal',
    refId: orderId,
    currency: 'YER',
    entries: [
      { account: 'unmatched_cash', amount: -amount },
      { account: 'courier_cash', ownerId: courierId, amount: reversedAmount },
      { account: 'wallet', ownerId: courierId, amount: paidAmount },
    ],
  });
}

/** Gives an open job back to the courier who reported it, and takes the reported steps. */
export async function applyReport(
  tx: Transaction,
  conflict: ExceptionRow,
  job: JobRows
): Promise<void> {
  const assignedJob = await assignJob(tx, job, conflict.courierId);
  const { order } =
    assignedJob.order.status === 'ready' ? await pickUpJob(tx, assignedJob) : assignedJob;
  if (conflict.reportedAction !== 'deliver') return;

  // The delivery books the cash against the order, which replaces its provisional booking.
  await deliverForCash(tx, order, conflict.amount);
  await reverseReportedCash(tx, conflict);
}

async function payReportedCash(
  tx: Transaction,
  { id, amount }: ExceptionRow,
  order: OrderRow,
  { payeeId, paidAmount, kind, explanation }: Payout
): Promise<void> {
  // Refuses an account that has been closed since the order ended.
  await lockUser(tx, payeeId);
  updateExceptions(tx, eq(exceptions.id, id), { payeeId, paidAmount });
  postEntries(tx, {
    kind,
    refId: order.id,
    currency: 'YER',
    entries: [
      { account: 'unmatched_cash', amount: -amount },
      { account: 'wallet', ownerId: payeeId, amount: paidAmount },
      { account: 'fees', amount: amount - paidAmount, kind: 'commission' },
    ],
  });
  const text = {
    en: `${formatMoney(paidAmount, 'YER', 'en')} for order ${order.number} is in your wallet. ${explanation.en}`,
    ar: `أُضيف إلى محفظتك ${formatMoney(paidAmount, 'YER', 'ar')} عن الطلب ${order.number}. ${explanation.ar}`,
  };
  notifyOrderParties(tx, order, text, [payeeId]);
}

/** For goods that reached the buyer although their order was cancelled. */
export function payTrader(tx: Transaction, conflict: ExceptionRow, order: OrderRow): Promise<void> {
  const goodsAmount = Math.min(conflict.amount, order.total - order.deliveryFee);
  return payReportedCash(tx, conflict, order, {
    payeeId: order.traderId,
    paidAmount: goodsAmount - takeBasisPoints(goodsAmount, COMMISSION_BASIS_POINTS),
    kind: 'sale',
    explanation: {
      en: 'It was delivered despite its cancellation, so check your stock',
      ar: 'سُلّم الطلب رغم إلغائه، فراجع كمية المخزون',
    },
  });
}

export function refundBuyer(
  tx: Transaction,
  conflict: ExceptionRow,
  order: OrderRow
): Promise<void> {
  return payReportedCash(tx, conflict, order, {
    payeeId: order.buyerId,
    paidAmount: conflict.amount,
    kind: 'refund',
    explanation: {
      en: 'It is the cash that you paid the courier',
      ar: 'هذا هو المبلغ الذي دفعته للمندوب',
    },
  });
}
