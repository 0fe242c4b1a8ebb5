import { divideHalfUp, sumBy } from '@qamariya/contracts/money';
import { getLineKey, type OrderLine, sumLines } from '@qamariya/contracts/orders';
import { calculateRefundAmount } from '@qamariya/contracts/refunds';

import type { RefundRow } from './refund-rows';

interface RefundedOrder {
  items: readonly OrderLine[];
  commission: number;
  codCollected: number | null;
}

/** Lists the lines of an order with the quantities that `refundedLines` leave. */
export function listRemainingLines(
  { items }: RefundedOrder,
  refundedLines: readonly OrderLine[]
): OrderLine[] {
  return items
    .map((line) => {
      const refundedQty = sumBy(
        refundedLines.filter((refundedLine) => getLineKey(refundedLine) === getLineKey(line)),
        ({ qty }) => qty
      );
      return { ...line, qty: line.qty - refundedQty };
    })
    .filter((line) => line.qty > 0);
}

/**
 * Returns the commission to give back with a refund of `amount`. It rounds the running total and
 * not each refund, so the reversals of a fully refunded order sum to its commission.
 */
export function calculateCommissionReversal(
  order: RefundedOrder,
  previousAmount: number,
  amount: number
): number {
  const goodsTotal = BigInt(sumLines(order.items));
  const prorateCommission = (refundedAmount: number): number =>
    divideHalfUp(BigInt(order.commission) * BigInt(refundedAmount), goodsTotal);
  return prorateCommission(previousAmount + amount) - prorateCommission(previousAmount);
}

function sumPaidRefunds(orderRefunds: readonly RefundRow[]): number {
  return sumBy(orderRefunds, ({ status, amount }) => (status === 'refunded' ? amount : 0));
}

/** Returns what the buyer paid for the goods of `order`, less what was refunded. */
export function calculateMaxAmount(
  order: RefundedOrder,
  orderRefunds: readonly RefundRow[]
): number {
  const paidAmount = Math.min(sumLines(order.items), order.codCollected ?? Infinity);
  return paidAmount - sumPaidRefunds(orderRefunds);
}

/** An order has one open request at most, so no other refund is paid before this one. */
export function priceRefund(
  order: RefundedOrder,
  orderRefunds: readonly RefundRow[],
  items: readonly OrderLine[]
): Pick<RefundRow, 'amount' | 'traderShare'> {
  const amount = calculateRefundAmount(items, calculateMaxAmount(order, orderRefunds));
  const reversal = calculateCommissionReversal(order, sumPaidRefunds(orderRefunds), amount);
  return { amount, traderShare: amount - reversal };
}
