import fc from 'fast-check';
import { expect, it } from 'vitest';

import { CURRENCIES, MAX_AMOUNT } from '../money';
import { calculateExchange } from './calculate';

const QUOTES = { USD: { buy: 53_000, sell: 53_500 }, SAR: { buy: 13_980, sell: 14_020 } };

// A spread of zero leaves rounding as the only possible source of a gain.
const ratePairArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 500_000 }), fc.oneof(fc.constant(0), fc.nat(1000)))
  .map(([buy, spread]) => ({ buy, sell: buy + spread }));

it.each([
  [10_000, 'USD', 53_000, 'YER'],
  [53_500, 'YER', 10_000, 'USD'],
  [53_499, 'YER', 9999, 'USD'],
  [199, 'SAR', 278, 'YER'],
  [10_000, 'USD', 37_803, 'SAR'],
  [5, 'YER', 0, 'USD'],
])(
  'exchanges %i minor units of %s for %i of %s',
  (fromAmount, fromCurrency, toAmount, toCurrency) => {
    expect(calculateExchange(QUOTES, { fromAmount, fromCurrency, toCurrency }).toAmount).toBe(
      toAmount
    );
  }
);

it('never gains money on a round trip through any currencies', () => {
  const property = fc.property(
    fc.record({ USD: ratePairArbitrary, SAR: ratePairArbitrary }),
    fc.oneof(fc.integer({ min: 1, max: 10_000 }), fc.integer({ min: 1, max: MAX_AMOUNT })),
    fc.array(fc.constantFrom(...CURRENCIES), { minLength: 2, maxLength: 6 }),
    (quotes, startAmount, currencies) => {
      let amount = startAmount;
      for (const [index, fromCurrency] of currencies.entries()) {
        const toCurrency = currencies[(index + 1) % currencies.length];
        amount = calculateExchange(quotes, {
          fromAmount: amount,
          fromCurrency,
          toCurrency,
        }).toAmount;
        fc.pre(amount <= MAX_AMOUNT);
      }
      expect(amount).toBeLessThanOrEqual(startAmount);
    }
  );
  fc.assert(property, { seed: 967, numRuns: 5000 });
});
