import { CURRENCY_DECIMALS, divideHalfUp, type Money } from '@qamariya/contracts/money';
import { RATE_DECIMALS, rateRefusals } from '@qamariya/contracts/rates';
import { desc } from 'drizzle-orm';

import { type Context, createId, defineCachedQuery, type Executor } from '#platform';
import { rateSnapshots } from '#schema/rates';

type RateSnapshotRow = typeof rateSnapshots.$inferSelect;

const latestSnapshot = defineCachedQuery((executor) =>
  executor.select().from(rateSnapshots).orderBy(desc(rateSnapshots.id)).limit(1)
);

export async function getCurrentRates(executor: Executor): Promise<RateSnapshotRow> {
  const [snapshot] = await latestSnapshot.get(executor);
  if (!snapshot) throw rateRefusals.ratesUnavailable();
  return snapshot;
}

export async function publishRates(
  context: Context,
  rates: Pick<RateSnapshotRow, 'zone' | 'quotes'>
): Promise<void> {
  await context.db
    .insert(rateSnapshots)
    .values({ ...rates, id: createId(), createdAt: context.clock.now() });
  latestSnapshot.invalidate(context.db);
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
