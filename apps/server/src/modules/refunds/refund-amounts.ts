import { divideHalfUp, sumBy } from '@qamariya/contracts/money';
import { getLineKey, type OrderLine, sumLines } from '@qamariya/contracts/orders';

interface RefundedOrder {
  items: readonly OrderLine[];
  commission: number;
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
