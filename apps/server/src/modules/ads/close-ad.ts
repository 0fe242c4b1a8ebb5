import {
  AD_TRANSITIONS,
  type AdActor,
  type AdEndCause,
  calculateAdSpend,
} from '@qamariya/contracts/ads';
import { getNextState } from '@qamariya/contracts/state-machine';
import { getAdenDate, MINUTE_MS } from '@qamariya/contracts/time';
import { and, eq, lt } from 'drizzle-orm';

import { postEntries } from '#modules/ledger';
import { processDueRows, type Sweep, type Transaction } from '#platform';
import { ads } from '#schema/ads';

import { type AdRow, isAdOpen } from './ad-rows';
import { notifyAdvertiser } from './notices';

interface Closure {
  action: AdEndCause;
  actor: AdActor;
  reason?: string | null;
}

/** Closes a locked ad: the spent part of its budget becomes income and the rest is refunded. */
export function closeAd(
  tx: Transaction,
  ad: AdRow,
  { action, actor, reason = null }: Closure
): AdRow {
  const status = getNextState(AD_TRANSITIONS, { from: ad.status, action, actor });
  const chargedAmount = calculateAdSpend(ad.impressions, ad.pricePerThousand);
  const refundAmount = ad.budget - chargedAmount;
  const changes = { status, endCause: action, reason, chargedAmount, closedAt: tx.now };
  const closedAd = { ...ad, ...changes };

  tx.defer(tx.update(ads).set(changes).where(eq(ads.id, ad.id)));
  postEntries(tx, {
    kind: 'ad',
    refId: ad.id,
    currency: 'YER',
    entries: [
      { account: 'ad_budgets', amount: -ad.budget },
      { account: 'fees', amount: chargedAmount },
      { account: 'wallet', ownerId: ad.advertiserId, amount: refundAmount, kind: 'refund' },
    ],
  });
  notifyAdvertiser(tx, closedAd, action, refundAmount);
  return closedAd;
}

export const expiredAdsSweep: Sweep = {
  name: 'close-expired-ads',
  intervalMs: MINUTE_MS,
  run: (context) =>
    processDueRows(
      context,
      (tx) =>
        tx
          .select()
          .from(ads)
          .where(and(isAdOpen, lt(ads.end, getAdenDate(tx.now))))
          .limit(1)
          .for('no key update', { skipLocked: true }),
      (tx, ad) => void closeAd(tx, ad, { action: 'expire', actor: 'system' })
    ),
};
