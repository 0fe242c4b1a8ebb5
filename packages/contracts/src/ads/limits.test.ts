import fc from 'fast-check';
import { expect, it } from 'vitest';

import { SETTING_DEFINITIONS } from '../settings';
import { calculateAdSpend, calculateMaxImpressions, MAX_AD_BUDGET, MIN_AD_BUDGET } from './limits';

const { min: minPrice, max: maxPrice } = SETTING_DEFINITIONS.adPricePerThousand;

it('never spends more than the budget', () => {
  const budgets = fc.integer({ min: MIN_AD_BUDGET, max: MAX_AD_BUDGET });
  const prices = fc.integer({ min: minPrice, max: maxPrice });
  fc.assert(
    fc.property(budgets, prices, (budget, price) => {
      expect(calculateAdSpend(calculateMaxImpressions(budget, price), price)).toBeLessThanOrEqual(
        budget
      );
    }),
    { seed: 1 }
  );
});

it('buys an impression with the smallest budget at the highest price', () => {
  expect(calculateMaxImpressions(MIN_AD_BUDGET, maxPrice)).toBeGreaterThan(0);
});
