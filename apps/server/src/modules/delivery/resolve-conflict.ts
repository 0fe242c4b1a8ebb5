import { calculateShare, formatMoney } from '@qamariya/contracts/money';
import { COMMISSION_BASIS_POINTS } from '@qamariya/contracts/orders';
import { eq } from 'drizzle-orm';

import { lockUser } from '#modules/identity';
import { postEntries } from '#modules/ledger';
import { type OrderRow, payProceeds } from '#modules/orders';
import { repriceOpenRefund } from '#modules/refunds';
import type { Transaction } from '#platform';
import { deliveryExceptions as exceptions, trips } from '#schema/delivery';

import { applyBuyerCash, deliverForCash, getShortfall } from './cash-delivery';
import { assignJob } from './dispatch';
import { type ExceptionRow, updateExceptions } from './exception-rows';
import {
  getCourierId,
  getJobStage,
  type JobRows,
  notifyCourier,
  notifyOrderParties,
} from './job-rows';
import { payCourier, pickUpJob, recordAttempt } from './job-steps';

/** Gives an open job back to the courier who reported it, and takes the reported steps. */
export async function applyReport(
  tx: Transaction,
  conflict: ExceptionRow,
  job: JobRows
): Promise<void> {
  const assignedJob = await assignJob(tx, job, conflict.courierId);
  const pickedUpJob =
    assignedJob.order.status === 'ready' ? await pickUpJob(tx, assignedJob) : assignedJob;
  if (conflict.reportedAction === 'deliver') {
    await deliverForCash(tx, pickedUpJob.order, conflict.amount);
  } else if (conflict.attemptReason !== null && getJobStage(pickedUpJob) === 'in_transit') {
    recordAttempt(tx, pickedUpJob, { reason: conflict.attemptReason, note: '' });
  }
}

/** Pays for goods that reached the buyer although their order was cancelled, as for a delivery. */
export async function payTrader(
  tx: Transaction,
  { id, courierId, amount }: ExceptionRow,
  order: OrderRow
): Promise<void> {
  // Refuses an account that was closed before the report arrived.
  await lockUser(tx, order.traderId);
  // An order has one trip, which a confirmed return or another courier's report may have recorded.
  if ((await tx.$count(trips, eq(trips.orderId, order.id))) === 0)
    payCourier(tx, { ...order, courierId });

  const goodsAmount = Math.min(amount, order.total - order.deliveryFee);
  const sale = {
    ...order,
    total: amount,
    deliveryFee: amount - goodsAmount,
    commission: calculateShare(goodsAmount, COMMISSION_BASIS_POINTS),
  };
  const { proceeds } = await payProceeds(tx, sale, 'unmatched_cash');
  updateExceptions(tx, eq(exceptions.id, id), { payeeId: order.traderId, paidAmount: proceeds });
  const traderText = {
    en: `Order ${order.number} was delivered despite its cancellation, so check your stock`,
    ar: `سُلّم الطلب ${order.number} رغم إلغائه، فراجع كمية المخزون`,
  };
  const buyerText = {
    en: `Order ${order.number} reached you despite its cancellation. We passed your payment to the shop`,
    ar: `وصلك الطلب ${order.number} رغم إلغائه، وحوّلنا ما دفعته إلى المتجر`,
  };
  notifyOrderParties(tx, order, traderText, [order.traderId]);
  notifyOrderParties(tx, order, buyerText, [order.buyerId]);
}

export async function refundBuyer(
  tx: Transaction,
  { id, amount }: ExceptionRow,
  order: OrderRow
): Promise<void> {
  await lockUser(tx, order.buyerId);
  updateExceptions(tx, eq(exceptions.id, id), { payeeId: order.buyerId, paidAmount: amount });
  postEntries(tx, {
    kind: 'refund',
    refId: order.id,
    currency: 'YER',
    entries: [
      { account: 'unmatched_cash', amount: -amount },
      { account: 'wallet', ownerId: order.buyerId, amount },
    ],
  });
  const text = {
    en: `${formatMoney(amount, 'YER', 'en')} for order ${order.number} is in your wallet. It is the cash that you paid the courier`,
    ar: `أُضيف إلى محفظتك ${formatMoney(amount, 'YER', 'ar')} عن الطلب ${order.number}. هذا هو المبلغ الذي دفعته للمندوب`,
  };
  notifyOrderParties(tx, order, text, [order.buyerId]);
}

/** Pays the shortfall that another courier left from the reported cash, and refunds any excess. */
export async function coverShortfall(
  tx: Transaction,
  conflict: ExceptionRow,
  order: OrderRow
): Promise<void> {
  // Payments lock a user before any wallet.
  await lockUser(tx, order.buyerId);
  const amount = Math.min(conflict.amount, getShortfall(order));
  await repriceOpenRefund(tx, { ...order, codCollected: (order.codCollected ?? 0) + amount });
  await applyBuyerCash(tx, order, { source: 'late_report', amount });
  const text = {
    en: `The buyer of order ${order.number} paid ${formatMoney(amount, 'YER', 'en')} of the missing cash to another courier. Do not collect it again`,
    ar: `دفع مشتري الطلب ${order.number} مبلغ ${formatMoney(amount, 'YER', 'ar')} من النقص لمندوب آخر، فلا تحصّله مرة أخرى`,
  };
  notifyCourier(tx, getCourierId(order), text, '/courier/cash');

  const excess = conflict.amount - amount;
  if (excess > 0) await refundBuyer(tx, { ...conflict, amount: excess }, order);
}
