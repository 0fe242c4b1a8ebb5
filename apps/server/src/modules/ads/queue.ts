import { AD_TRANSITIONS, adQueue } from '@qamariya/contracts/ads';
import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import type { queueCaseSchema } from '@qamariya/contracts/queues';
import { getNextState } from '@qamariya/contracts/state-machine';
import { foldText } from '@qamariya/contracts/text';
import { and, eq, isNotNull, like, ne, or } from 'drizzle-orm';
import type { z } from 'zod';

import { selectUserName } from '#modules/identity';
import {
  assertCanDecide,
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { buildContainsPattern, buildPage, type Queue, requireRow } from '#platform';
import { ads } from '#schema/ads';

import { type AdRow, lockAd, presentAd } from './ad-rows';
import { closeAd } from './close-ad';
import { findCompany } from './companies';
import { notifyAdvertiser } from './notices';

const caseColumns: CaseColumns = {
  id: ads.id,
  createdAt: ads.createdAt,
  isOpen: eq(ads.status, 'pending'),
};

/** Excludes an ad that was stopped or that expired before any operator decided it. */
const isCase = or(ne(ads.status, 'ended'), isNotNull(ads.approvedAt));

function presentCase(ad: AdRow, language: Language): z.output<typeof queueCaseSchema> {
  const decision = ad.approvedAt ? 'approved' : 'rejected';
  return {
    id: ad.id,
    title: ad.companyName || CLOSED_ACCOUNT_NAME[language],
    subtitle: ad.title,
    status: ad.status === 'pending' ? 'pending' : decision,
    reason: ad.reason,
    createdAt: ad.createdAt,
  };
}

export const queue: Queue = createQueue(adQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const matchesSearch = query.q
      ? like(ads.foldedText, buildContainsPattern(foldText(query.q)))
      : undefined;
    const rows = await db
      .select()
      .from(ads)
      .where(and(isCase, buildCaseFilter(caseColumns, query), matchesSearch))
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    const cases = rows.map((ad) => presentCase(ad, language));
    return buildPage(cases, query.limit, ({ id }) => id);
  },

  async get({ db }, id, { language }) {
    const { ad, advertiserName } = requireRow(
      await db
        .select({ ad: ads, advertiserName: selectUserName(ads.advertiserId, language) })
        .from(ads)
        .where(eq(ads.id, id))
    );
    const company = await findCompany(db, ad.advertiserId);
    return {
      ...presentCase(ad, language),
      details: { ad: presentAd(ad, 'operator'), company, advertiserName },
    };
  },

  async decide(tx, decision) {
    const ad = await lockAd(tx, decision.id);
    assertCanDecide(decision, {
      isOpen: ad.status === 'pending',
      involvedUserIds: [ad.advertiserId],
    });

    if (decision.status === 'approved') {
      const status = getNextState(AD_TRANSITIONS, {
        from: ad.status,
        action: 'approve',
        actor: 'operator',
      });
      tx.defer(tx.update(ads).set({ status, approvedAt: tx.now }).where(eq(ads.id, ad.id)));
      notifyAdvertiser(tx, ad, 'approve');
    } else {
      closeAd(tx, ad, { action: 'reject', actor: 'operator', reason: decision.reason });
    }
    return { subjectUserId: ad.advertiserId };
  },
});
