import type { RateHistoryDay } from '@qamariya/contracts/rates';
import { addDays, getAdenDate, getAdenDayStart } from '@qamariya/contracts/time';
import { and, eq, gte } from 'drizzle-orm';

import type { Context } from '#platform';
import { rateSnapshots } from '#schema/rates';

import { getCurrentRates } from './current-rates';

/** Lists the last rates published on each of the latest `dayCount` days, in the current zone. */
export async function listRateHistory(
  { db, clock }: Context,
  dayCount: number
): Promise<RateHistoryDay[]> {
  const { zone } = await getCurrentRates(db);
  const periodStart = getAdenDayStart(addDays(getAdenDate(clock.now()), 1 - dayCount));
  const snapshots = await db
    .select()
    .from(rateSnapshots)
    .where(and(gte(rateSnapshots.createdAt, periodStart), eq(rateSnapshots.zone, zone)))
    .orderBy(rateSnapshots.createdAt, rateSnapshots.id);

  const quotesByDate = new Map(
    snapshots.map(({ createdAt, quotes }) => [getAdenDate(createdAt), quotes])
  );
  return [...quotesByDate].map(([date, quotes]) => ({ date, quotes }));
}
