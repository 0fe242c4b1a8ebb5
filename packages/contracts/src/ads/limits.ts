import { divideHalfUp } from '../money';

/** Buys at least one impression at the highest price that the setting allows. */
export const MIN_AD_BUDGET = 1000;
export const MAX_AD_BUDGET = 100_000_000;

/** An ad ends at most this many days after the day on which it is submitted. */
export const MAX_SCHEDULE_DAYS = 365;

/** Rounds down, so that the spend of this many impressions never exceeds `budget`. */
export function calculateMaxImpressions(budget: number, pricePerThousand: number): number {
  return Number((BigInt(budget) * 1000n) / BigInt(pricePerThousand));
}

export function calculateAdSpend(impressions: number, pricePerThousand: number): number {
  return divideHalfUp(BigInt(impressions) * BigInt(pricePerThousand), 1000n);
}
