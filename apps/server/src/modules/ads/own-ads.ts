import type { adEndpoints } from '@qamariya/contracts/ads';
import type { Page } from '@qamariya/contracts/http';
import { addDays, getAdenDate } from '@qamariya/contracts/time';
import { and, desc, eq, inArray } from 'drizzle-orm';

import {
  buildTimeCursorFilter,
  buildTimePage,
  requireRow,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { adDailyCounts, ads } from '#schema/ads';

import { type AdReply, type AdRow, presentAd } from './ad-rows';
import { isTargetAvailable } from './targets';

type GetAd = typeof adEndpoints.get;

const CHART_DAY_COUNT = 30;

/** Lists the latest dates on which `ad` was live and within its schedule, oldest first. */
function listServingDates({ start, end, approvedAt, closedAt }: AdRow, now: Date): string[] {
  if (!approvedAt) return [];
  const lastOpenDate = getAdenDate(closedAt ?? now);
  const lastDate = end < lastOpenDate ? end : lastOpenDate;
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) => addDays(lastDate, -index))
    .filter((date) => date >= start && date >= getAdenDate(approvedAt))
    .reverse();
}

export async function getOwnAd({
  context: { db, clock },
  session,
  params,
}: RouteRequest<GetAd>): Promise<RouteReply<GetAd>> {
  const ad = requireRow(
    await db
      .select()
      .from(ads)
      .where(and(eq(ads.id, params.id), eq(ads.advertiserId, session.userId)))
  );
  const dates = listServingDates(ad, clock.now());
  const dailyCounts = await db
    .select()
    .from(adDailyCounts)
    .where(and(eq(adDailyCounts.adId, ad.id), inArray(adDailyCounts.date, dates)));
  const days = dates.map((date) => {
    const { impressions = 0, clicks = 0 } = dailyCounts.find((row) => row.date === date) ?? {};
    return { date, impressions, clicks };
  });
  const availableCount = await db.$count(ads, and(eq(ads.id, ad.id), isTargetAvailable));
  return { ...presentAd(ad, 'advertiser'), isTargetAvailable: availableCount > 0, days };
}

export async function listOwnAds({
  context,
  session,
  query,
}: RouteRequest<typeof adEndpoints.list>): Promise<Page<AdReply>> {
  const rows = await context.db
    .select()
    .from(ads)
    .where(and(eq(ads.advertiserId, session.userId), buildTimeCursorFilter(ads, query.cursor)))
    .orderBy(desc(ads.createdAt), desc(ads.id))
    .limit(query.limit + 1);
  return buildTimePage(
    rows.map((ad) => presentAd(ad, 'advertiser')),
    query.limit
  );
}
