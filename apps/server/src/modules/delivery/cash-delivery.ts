import { deliveryRefusals } from '@qamariya/contracts/delivery';
import { commonRefusals } from '@qamariya/contracts/http';
import { formatMoney } from '@qamariya/contracts/money';

import { fundEscrow, type OrderRow } from '#modules/orders';
import type { Transaction } from '#platform';

import { recordCashMovement } from './cash-movements';
import { closeExceptions, matchOpenException, saveException } from './exception-rows';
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

/** Raises the `codCollected` of a delivered order. The increase becomes the courier's debt. */
async function bookCollectedCash(
  tx: Transaction,
  order: OrderRow,
  codCollected: number
): Promise<void> {
  const courierId = getCourierId(order);
  const orderId = order.id;
  const amount = codCollected - (order.codCollected ?? 0);
  if (amount > 0) recordCashMovement(tx, { kind: 'collection', courierId, orderId, amount });

  const shortfall = getShortfall(
    await fundEscrow(tx, order, { source: 'collected_cash', courierId, amount })
  );
  if (shortfall > 0)
    saveException(tx, { kind: 'short_cash', courierId, orderId, amount: shortfall });
  else closeExceptions(tx, matchOpenException(orderId, 'short_cash'), 'cash_recorded');
}

export async function deliverForCash(
  tx: Transaction,
  order: OrderRow,
  codCollected: number
): Promise<void> {
  assertValidCash(order, codCollected);
  await bookCollectedCash(tx, await completeDelivery(tx, order), codCollected);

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
  await bookCollectedCash(tx, order, codCollected);
}
