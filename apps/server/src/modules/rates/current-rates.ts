import { CURRENCY_DECIMALS, divideHalfUp, type Money } from '@qamariya/contracts/money';
import { type Quotes, RATE_DECIMALS, rateRefusals } from '@qamariya/contracts/rates';
import { addMilliseconds, HOUR_MS } from '@qamariya/contracts/time';
import { desc } from 'drizzle-orm';

import { getSettings } from '#modules/settings';
import { defineCachedQuery, type Executor } from '#platform';
import { rateSnapshots } from '#schema/rates';

export type RateSnapshotRow = typeof rateSnapshots.$inferSelect;

export const latestSnapshot = defineCachedQuery((executor) =>
  executor.select().from(rateSnapshots).orderBy(desc(rateSnapshots.id)).limit(1)
);

export async function getCurrentRates(executor: Executor): Promise<RateSnapshotRow> {
  const [snapshot] = await latestSnapshot.get(executor);
  if (!snapshot) throw rateRefusals.ratesUnavailable();
  return snapshot;
}

export async function isSnapshotStale(
  executor: Executor,
  { createdAt }: RateSnapshotRow,
  now: Date
): Promise<boolean> {
  const { rateMaxAgeHours } = await getSettings(executor);
  return addMilliseconds(createdAt, rateMaxAgeHours * HOUR_MS) < now;
}

export async function hasTradableRates(executor: Executor, now: Date): Promise<boolean> {
  const [snapshot] = await latestSnapshot.get(executor);
  return snapshot !== undefined && !(await isSnapshotStale(executor, snapshot, now));
}

/** Returns the rates at which money may be exchanged. Refuses when they are stale at `now`. */
export async function getTradableQuotes(executor: Executor, now: Date): Promise<Quotes> {
  const snapshot = await getCurrentRates(executor);
  if (await isSnapshotStale(executor, snapshot, now)) throw rateRefusals.ratesStale();
  return snapshot.quotes;
}

/** Values `money` in YER at the current buy rate, for limits and thresholds. */
export async function convertToYer(
  executor: Executor,
  { amount, currency }: Money
): Promise<number> {
  if (currency === 'YER') return amount;
  const { quotes } = await getCurrentRates(executor);
  const scale = 10n ** BigInt(CURRENCY_DECIMALS[currency] + RATE_DECIMALS);
  return divideHalfUp(BigInt(amount) * BigInt(quotes[currency].buy), scale);
}
