import type { adEndpoints } from '@qamariya/contracts/ads';
import { commonRefusals } from '@qamariya/contracts/http';
import { queueRefusals } from '@qamariya/contracts/queues';

import { recordAudit } from '#modules/audit';
import { runIdempotent } from '#modules/ledger';
import { type RouteRequest, runTransaction } from '#platform';

import { type AdReply, lockAd, presentAd } from './ad-rows';
import { closeAd } from './close-ad';

export function stopAd(request: RouteRequest<typeof adEndpoints.stop>): Promise<AdReply> {
  return runIdempotent(request, {
    async execute(tx, advertiser) {
      const ad = await lockAd(tx, request.params.id);
      if (ad.advertiserId !== advertiser.id) throw commonRefusals.notFound();
      return presentAd(closeAd(tx, ad, { action: 'stop', actor: 'advertiser' }), 'advertiser');
    },
  });
}

export function removeAd({
  context,
  session,
  params,
  body: { reason },
}: RouteRequest<typeof adEndpoints.remove>): Promise<AdReply> {
  return runTransaction(context, async (tx) => {
    const ad = await lockAd(tx, params.id);
    if (ad.advertiserId === session.userId) throw queueRefusals.ownCase();
    const removedAd = closeAd(tx, ad, { action: 'remove', actor: 'operator', reason });
    recordAudit(tx, {
      operatorId: session.userId,
      action: 'ads.remove',
      summary: { en: 'Took down an ad', ar: 'إيقاف إعلان' },
      subjectUserId: ad.advertiserId,
      refId: ad.id,
      detail: reason,
    });
    return presentAd(removedAd, 'operator');
  });
}
