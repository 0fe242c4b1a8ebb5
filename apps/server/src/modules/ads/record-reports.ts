import { type adEndpoints, calculateMaxImpressions } from '@qamariya/contracts/ads';
import { getAdenDate, HOUR_MS } from '@qamariya/contracts/time';
import { and, eq, lt, sql } from 'drizzle-orm';

import { getUser, type UserRow } from '#modules/identity';
import {
  requireRow,
  type RouteRequest,
  runTransaction,
  type Sweep,
  type Transaction,
} from '#platform';
import { adDailyCounts, ads, adViews } from '#schema/ads';

import type { AdRow } from './ad-rows';
import { closeAd } from './close-ad';
import { buildServingFilter } from './feed';

async function incrementCounter(
  tx: Transaction,
  adId: string,
  counter: 'impressions' | 'clicks'
): Promise<AdRow> {
  const ad = requireRow(
    await tx
      .update(ads)
      .set({ [counter]: sql`${ads[counter]} + 1` })
      .where(eq(ads.id, adId))
      .returning()
  );
  tx.defer(
    tx
      .insert(adDailyCounts)
      .values({ adId, date: getAdenDate(tx.now), impressions: 0, clicks: 0, [counter]: 1 })
      .onConflictDoUpdate({
        target: [adDailyCounts.adId, adDailyCounts.date],
        set: { [counter]: sql`${adDailyCounts[counter]} + 1` },
      })
  );
  return ad;
}

/** The row lock serializes impressions, so exactly one of them uses up the budget. */
async function recordImpression(tx: Transaction, viewer: UserRow, adId: string): Promise<void> {
  const date = getAdenDate(tx.now);
  const servedAds = await tx
    .select({ id: ads.id })
    .from(ads)
    .where(and(eq(ads.id, adId), buildServingFilter(viewer.country, date)))
    .for('no key update');
  if (servedAds.length === 0) return;

  const { rowCount } = await tx
    .insert(adViews)
    .values({ date, userId: viewer.id, adId, clicked: false })
    .onConflictDoNothing();
  if (rowCount === 0) return;

  const ad = await incrementCounter(tx, adId, 'impressions');
  if (ad.impressions === calculateMaxImpressions(ad.budget, ad.pricePerThousand))
    closeAd(tx, ad, { action: 'exhaust', actor: 'system' });
}

/** A click counts only after an impression on the same day, so the rate never exceeds 100%. */
async function recordClick(tx: Transaction, viewer: UserRow, adId: string): Promise<void> {
  const { rowCount } = await tx
    .update(adViews)
    .set({ clicked: true })
    .where(
      and(
        eq(adViews.userId, viewer.id),
        eq(adViews.date, getAdenDate(tx.now)),
        eq(adViews.adId, adId),
        eq(adViews.clicked, false)
      )
    );
  if (rowCount === 1) await incrementCounter(tx, adId, 'clicks');
}

/** One transaction per report holds one ad's lock at a time. Repeating a batch changes nothing. */
export async function recordReports({
  context,
  session,
  body,
}: RouteRequest<typeof adEndpoints.report>): Promise<void> {
  const viewer = await getUser(context.db, session.userId);
  if (!viewer.adMeasurement) return;

  for (const { adId, clicked } of body.reports) {
    await runTransaction(context, async (tx) => {
      await recordImpression(tx, viewer, adId);
      if (clicked) await recordClick(tx, viewer, adId);
    });
  }
}

export const pastViewsSweep: Sweep = {
  name: 'delete-past-ad-views',
  intervalMs: HOUR_MS,
  run: ({ db, clock }) => db.delete(adViews).where(lt(adViews.date, getAdenDate(clock.now()))),
};
