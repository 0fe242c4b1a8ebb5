import { deliveryRefusals } from '@qamariya/contracts/delivery';
import { commonRefusals } from '@qamariya/contracts/http';
import { formatMoney } from '@qamariya/contracts/money';
import { and, eq } from 'drizzle-orm';

import { type EscrowFunding, fundEscrow, type OrderRow } from '#modules/orders';
import { repriceOpenRefund } from '#modules/refunds';
import type { Transaction } from '#platform';
import { deliveryExceptions as exceptions } from '#schema/delivery';

import { recordCashMovement, reverseReportedCash } from './cash-movements';
import {
  closeExceptions,
  IS_PENDING,
  matchOpenException,
  matchReportedDelivery,
  saveException,
} from './exception-rows';
import { getCourierId, notifyOrderParties } from './job-rows';
import { completeDelivery } from './job-steps';

/** Returns the cash that a delivered order still lacks before its trader is paid. */
export function getShortfall(order: OrderRow): number {
  return order.status === 'delivered' && order.settledAt === null
    ? order.total - order.escrowAmount
    : 0;
}

export function assertValidCash(order: OrderRow, codCollected: number): void {
  if (order.payMethod !== 'cod') throw deliveryRefusals.notCashOrder();
  if (codCollected > order.total) throw deliveryRefusals.cashExceedsDue({ cashDue: order.total });
}

/** Funds the escrow of a delivered order, and opens, updates or closes its `short_cash` exception. */
export async function applyBuyerCash(
  tx: Transaction,
  order: OrderRow,
  funding: EscrowFunding
): Promise<void> {
  const orderId = order.id;
  const amount = getShortfall(await fundEscrow(tx, order, funding));
  if (amount > 0)
    saveException(tx, { kind: 'short_cash', courierId: getCourierId(order), orderId, amount });
  else closeExceptions(tx, matchOpenException(orderId, 'short_cash'), 'cash_recorded');
}

/** Raises the `codCollected` of a delivered order. The increase becomes the courier's debt. */
async function postCollectedCash(
  tx: Transaction,
  order: OrderRow,
  codCollected: number
): Promise<void> {
  const courierId = getCourierId(order);
  const orderId = order.id;
  const amount = codCollected - (order.codCollected ?? 0);
  if (amount > 0) recordCashMovement(tx, { kind: 'collection', courierId, orderId, amount });
  await applyBuyerCash(tx, order, { source: 'collected_cash', courierId, amount });
}

/**
 * Replaces the courier's pending conflict for the same delivery, so that its cash is booked once.
 * `reportedAmount` cannot lower the conflict's amount: only an operator can dismiss booked cash.
 */
export async function deliverForCash(
  tx: Transaction,
  order: OrderRow,
  reportedAmount: number
): Promise<void> {
  assertValidCash(order, reportedAmount);
  const [conflict] = await tx
    .select()
    .from(exceptions)
    .where(and(matchReportedDelivery(order.id, getCourierId(order)), IS_PENDING));
  const codCollected = Math.max(reportedAmount, conflict?.amount ?? 0);
  await postCollectedCash(tx, await completeDelivery(tx, order), codCollected);
  if (conflict) {
    closeExceptions(tx, eq(exceptions.id, conflict.id), 'apply_report');
    await reverseReportedCash(tx, conflict);
  }

  const shortfall = order.total - codCollected;
  if (shortfall === 0) return;
  const text = {
    en: `The cash for order ${order.number} is ${formatMoney(shortfall, 'YER', 'en')} short. You are paid in full once we settle it`,
    ar: `المبلغ المحصّل للطلب ${order.number} ناقص ${formatMoney(shortfall, 'YER', 'ar')}. سيصلك مستحقك كاملاً بعد تسويته`,
  };
  notifyOrderParties(tx, order, text, [order.traderId]);
}

/** `codCollected` is the total collected so far, so repeating a call books nothing more. */
export async function recordRemainingCash(
  tx: Transaction,
  order: OrderRow,
  codCollected: number
): Promise<void> {
  assertValidCash(order, codCollected);
  if (codCollected <= (order.codCollected ?? 0)) throw commonRefusals.invalidTransition();
  // A refund is locked before the trader's debt and wallet, as when it is paid.
  await repriceOpenRefund(tx, { ...order, codCollected });
  await postCollectedCash(tx, order, codCollected);
}
