import { calculateShare } from '@qamariya/contracts/money';
import { sumLines } from '@qamariya/contracts/orders';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateCommissionReversal } from './refund-amounts';

const partAmounts = fc.array(
  fc.oneof(fc.integer({ min: 1, max: 200 }), fc.integer({ min: 1, max: 2_000_000_000 })),
  { minLength: 1, maxLength: 10 }
);

/** Refunds an order in parts of `amounts` and returns the commission reversed with each. */
function refundInParts(amounts) {
  const items = amounts.map((price) => ({ qty: 1, price }));
  const order = { items, commission: calculateShare(sumLines(items), 300) };
  const reversals = amounts.map((amount, index) =>
    calculateCommissionReversal(order, sumLines(items.slice(0, index)), amount)
  );
  return { order, reversals };
}

describe('calculateCommissionReversal', () => {
  it('sums to the commission over any split of an order', () => {
    const property = fc.property(partAmounts, (amounts) => {
      const { order, reversals } = refundInParts(amounts);
      expect(reversals.reduce((sum, reversal) => sum + reversal)).toBe(order.commission);
    });
    fc.assert(property, { seed: 4 });
  });

  it('stays between zero and the refunded amount', () => {
    const property = fc.property(partAmounts, (amounts) => {
      const { reversals } = refundInParts(amounts);
      expect(
        reversals.filter((reversal, index) => reversal < 0 || reversal > amounts[index])
      ).toEqual([]);
    });
    fc.assert(property, { seed: 4 });
  });
});
