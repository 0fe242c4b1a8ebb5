import type { Language } from '@qamariya/contracts/language';
import type { queueCaseSchema } from '@qamariya/contracts/queues';
import { kycQueue, VERIFICATION_ITEM_NAMES } from '@qamariya/contracts/verification';
import { and, desc, eq } from 'drizzle-orm';
import type { z } from 'zod';

import { buildUserSearch } from '#modules/identity';
import {
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Queue, requireRow } from '#platform';
import { users } from '#schema/identity';
import { verificationCases as cases } from '#schema/verification';

import { type CaseRow, listCases, presentApplication } from './applications';
import { approveCase, getCaseVersion, rejectCase } from './decisions';
import { listFlags, selectFlagCounts } from './flags';
import { recordIdentityView } from './record-view';

const ASKED_AGAIN = { en: 'Asked again', ar: 'طُلبت إعادة' };

const caseColumns: CaseColumns = {
  id: cases.id,
  createdAt: cases.createdAt,
  isOpen: eq(cases.status, 'pending'),
};

function presentCase(row: CaseRow, language: Language): z.output<typeof queueCaseSchema> {
  const { userId, fullName, requestedItem, status, reason, createdAt } = row;
  const subtitle =
    requestedItem &&
    `${ASKED_AGAIN[language]}: ${VERIFICATION_ITEM_NAMES[requestedItem][language]}`;
  return {
    id: userId,
    title: fullName,
    subtitle,
    status,
    reason,
    version: getCaseVersion(row),
    createdAt,
  };
}

export const queue: Queue = createQueue(kycQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db, clock }, query, { language }) {
    const rows = await db
      .select({ reviewCase: cases, flagCounts: selectFlagCounts(clock.now()) })
      .from(cases)
      .innerJoin(users, eq(users.id, cases.userId))
      .where(and(buildCaseFilter(caseColumns, query), buildUserSearch(query.q)))
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    const page = buildPage(rows, query.limit, (row) => row.reviewCase.id);
    const items = page.items.map(({ reviewCase, flagCounts }) => ({
      ...presentCase(reviewCase, language),
      flagCount: listFlags(flagCounts).length,
    }));
    return { ...page, items };
  },

  async get(context, userId, { operatorId, language }) {
    const { reviewCase, flagCounts, phone, accountName } = requireRow(
      await context.db
        .select({
          reviewCase: cases,
          flagCounts: selectFlagCounts(context.clock.now()),
          phone: users.phone,
          accountName: users.fullName,
        })
        .from(cases)
        .innerJoin(users, eq(users.id, cases.userId))
        .where(eq(cases.userId, userId))
        .orderBy(desc(cases.id))
        .limit(1)
    );
    const [userCases] = await Promise.all([
      listCases(context.db, userId),
      recordIdentityView(context, { operatorId, subjectUserId: userId }),
    ]);
    const earlierDecisions = userCases
      .filter(({ id }) => id < reviewCase.id)
      .map(({ status, reason, requestedItem, decidedAt }) => ({
        isApproved: status === 'approved',
        reason,
        requestedItem,
        decidedAt,
      }));

    return {
      ...presentCase(reviewCase, language),
      details: {
        ...presentApplication(context.keyring, reviewCase),
        phone,
        previousName: accountName === reviewCase.fullName ? null : accountName,
        flags: listFlags(flagCounts),
        earlierDecisions,
      },
    };
  },

  async decide(tx, decision) {
    await (decision.status === 'approved' ? approveCase(tx, decision) : rejectCase(tx, decision));
    return { subjectUserId: decision.id };
  },
});
