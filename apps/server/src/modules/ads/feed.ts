import type { adEndpoints } from '@qamariya/contracts/ads';
import { getAdenDate, HOUR_MS } from '@qamariya/contracts/time';
import { and, eq, gte, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { getUser } from '#modules/identity';
import { buildSinglePage, type RouteReply, type RouteRequest } from '#platform';
import { ads } from '#schema/ads';

import { isTargetAvailable } from './targets';

type ListFeed = typeof adEndpoints.listFeed;

const FEED_SIZE = 5;

/** Matches the ads that a resident of `country` may be shown. A live ad always has budget left. */
export function buildServingFilter(country: string, today: string): SQL | undefined {
  return and(
    eq(ads.status, 'live'),
    lte(ads.start, today),
    gte(ads.end, today),
    inArray(ads.audience, ['both', country === 'YE' ? 'inside' : 'abroad']),
    isTargetAvailable
  );
}

/**
 * Shuffles the ads with a seed per user and hour. Every ad has the same chance of every position,
 * and a refetch does not reorder the carousel.
 */
export async function listFeed({
  context: { db, clock },
  session: { userId },
}: RouteRequest<ListFeed>): Promise<RouteReply<ListFeed>> {
  const now = clock.now();
  const { country } = await getUser(db, userId);
  const seed = `${userId}:${Math.floor(now.getTime() / HOUR_MS)}`;
  const { id, imageRef, title, companyName, target } = ads;
  return buildSinglePage(
    await db
      .select({ id, imageRef, title, companyName, target })
      .from(ads)
      .where(buildServingFilter(country, getAdenDate(now)))
      .orderBy(sql`md5(${ads.id}::text || ${seed})`)
      .limit(FEED_SIZE)
  );
}
