import { type adEndpoints, adRefusals, MAX_SCHEDULE_DAYS } from '@qamariya/contracts/ads';
import { commonRefusals } from '@qamariya/contracts/http';
import { foldText } from '@qamariya/contracts/text';
import { addDays, getAdenDate } from '@qamariya/contracts/time';

import { assertExpectedTotal, postEntries, runPayment } from '#modules/ledger';
import { attachFiles } from '#modules/media';
import { getSettings } from '#modules/settings';
import { createId, requireRow, type RouteRequest } from '#platform';
import { ads } from '#schema/ads';

import { type AdReply, presentAd } from './ad-rows';
import { findCompany } from './companies';
import { resolveTarget } from './targets';

/** A `start` in the past is accepted, so that a form filled in before midnight is still valid. */
function assertValidSchedule({ start, end }: { start: string; end: string }, today: string): void {
  if (end < start) throw adRefusals.endBeforeStart();
  if (end < today || end > addDays(today, MAX_SCHEDULE_DAYS)) throw adRefusals.endOutOfRange();
}

export function createAd(request: RouteRequest<typeof adEndpoints.create>): Promise<AdReply> {
  const { body } = request;
  const { imageRef, title, target, start, end, audience, budget } = body;

  return runPayment(request, {
    requiresVerification: true,
    load: (tx) => Promise.all([findCompany(tx, request.session.userId), getSettings(tx)]),
    async execute(tx, advertiser, [company, { adPricePerThousand: price }]) {
      if (!company) throw commonRefusals.forbidden();
      assertValidSchedule(body, getAdenDate(tx.now));
      assertExpectedTotal(body.expectedTotal, budget, 'YER');
      if ((body.expectedPricePerThousand ?? price) !== price)
        throw adRefusals.priceChanged({ price });
      const targetColumns = await resolveTarget(tx, target);
      await attachFiles(tx, { ownerId: advertiser.id, visibility: 'public' }, [imageRef]);

      const ad = requireRow(
        await tx
          .insert(ads)
          .values({
            ...targetColumns,
            id: createId(),
            advertiserId: advertiser.id,
            companyName: company.name,
            imageRef,
            title,
            foldedText: foldText(`${title} ${company.name}`),
            target,
            start,
            end,
            audience,
            budget,
            pricePerThousand: price,
            status: 'pending',
            createdAt: tx.now,
          })
          .returning()
      );
      postEntries(tx, {
        kind: 'ad',
        refId: ad.id,
        currency: 'YER',
        entries: [
          { account: 'wallet', ownerId: advertiser.id, amount: -budget },
          { account: 'ad_budgets', amount: budget },
        ],
      });
      return presentAd(ad, 'advertiser');
    },
  });
}
