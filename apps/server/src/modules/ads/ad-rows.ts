import {
  AD_TRANSITIONS,
  type AdActor,
  type adEndpoints,
  calculateAdSpend,
} from '@qamariya/contracts/ads';
import { listActions } from '@qamariya/contracts/state-machine';
import { and, eq, isNull } from 'drizzle-orm';

import { type Executor, requireRow, type RouteReply, type Transaction } from '#platform';
import { ads } from '#schema/ads';

export type AdRow = typeof ads.$inferSelect;
export type AdReply = RouteReply<typeof adEndpoints.create>;

/** Pending or live: the ad's budget is still held. */
export const isAdOpen = isNull(ads.closedAt);

export async function lockAd(tx: Transaction, id: string): Promise<AdRow> {
  return requireRow(await tx.select().from(ads).where(eq(ads.id, id)).for('no key update'));
}

export function listOpenAds(executor: Executor, advertiserId: string): Promise<AdRow[]> {
  return executor
    .select()
    .from(ads)
    .where(and(eq(ads.advertiserId, advertiserId), isAdOpen));
}

export function presentAd(ad: AdRow, actor: AdActor): AdReply {
  return {
    id: ad.id,
    advertiserId: ad.advertiserId,
    companyName: ad.companyName,
    imageRef: ad.imageRef,
    title: ad.title,
    target: ad.target,
    start: ad.start,
    end: ad.end,
    audience: ad.audience,
    budget: ad.budget,
    pricePerThousand: ad.pricePerThousand,
    spent: calculateAdSpend(ad.impressions, ad.pricePerThousand),
    impressions: ad.impressions,
    clicks: ad.clicks,
    status: ad.status,
    endCause: ad.endCause,
    reason: ad.reason,
    actions: listActions(AD_TRANSITIONS, { from: ad.status, actor }),
    createdAt: ad.createdAt,
    approvedAt: ad.approvedAt,
  };
}
