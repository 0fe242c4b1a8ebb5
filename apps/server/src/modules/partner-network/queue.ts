import { commonRefusals } from '@qamariya/contracts/http';
import type { Language } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import { partnerRemittanceQueue } from '@qamariya/contracts/partner-network';
import type { CaseStatus, queueCaseSchema } from '@qamariya/contracts/queues';
import { isOpenStatus, REMITTANCE_STATUS_NAMES } from '@qamariya/contracts/remittances';
import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';

import { findUserByPhone } from '#modules/identity';
import {
  assertCanDecide,
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import {
  approveOutbound,
  lockRemittance,
  type OperatorView,
  presentToOperator,
  rejectOutbound,
  remittanceFilters,
} from '#modules/remittances';
import { buildPage, type Queue, requireRow } from '#platform';
import { remittances } from '#schema/remittances';

import { buildRemittanceSearch } from './search';

const { outbound, open } = remittanceFilters;

const caseColumns: CaseColumns = {
  id: remittances.id,
  createdAt: remittances.createdAt,
  isOpen: sql`(${outbound} and (${open} or ${remittances.disputeStatus} is not distinct from 'open'))`,
};

function getCaseStatus({
  status,
  disputeStatus,
}: Pick<OperatorView, 'status' | 'disputeStatus'>): CaseStatus {
  if (isOpenStatus(status) || disputeStatus === 'open') return 'pending';
  return status === 'paid' || disputeStatus === 'accepted' ? 'approved' : 'rejected';
}

function presentCase(
  remittance: OperatorView,
  language: Language
): z.output<typeof queueCaseSchema> {
  const { amount, currency, partnerName, status } = remittance;
  const needsAttention =
    remittance.cancelRequestedAt !== null || remittance.disputeStatus === 'open';
  return {
    id: remittance.id,
    title: remittance.receiverName,
    subtitle: [
      formatMoney(amount, currency, language),
      partnerName[language],
      REMITTANCE_STATUS_NAMES[status][language],
    ].join(' · '),
    status: getCaseStatus(remittance),
    reason: remittance.refundReason,
    flagCount: needsAttention ? 1 : 0,
    version: status,
    createdAt: remittance.createdAt,
  };
}

export const queue: Queue = createQueue(partnerRemittanceQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const rows = await db
      .select()
      .from(remittances)
      .where(and(outbound, buildCaseFilter(caseColumns, query), buildRemittanceSearch(query.q)))
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    const views = await Promise.all(rows.map((row) => presentToOperator(db, row, language)));
    return buildPage(
      views.map((view) => presentCase(view, language)),
      query.limit,
      ({ id }) => id
    );
  },

  async get({ db }, id, { language }) {
    const row = requireRow(
      await db
        .select()
        .from(remittances)
        .where(and(eq(remittances.id, id), outbound))
    );
    const details = await presentToOperator(db, row, language);
    return { ...presentCase(details, language), details };
  },

  async decide(tx, decision) {
    const remittance = await lockRemittance(tx, decision.id, outbound);
    const receiver = await findUserByPhone(tx, remittance.receiverPhone);
    assertCanDecide(decision, {
      isOpen: getCaseStatus(remittance) === 'pending',
      involvedUserIds: [remittance.senderId, receiver?.id ?? null],
    });
    if (decision.version !== undefined && decision.version !== remittance.status)
      throw commonRefusals.invalidTransition();

    if (decision.status === 'approved') await approveOutbound(tx, remittance);
    else await rejectOutbound(tx, remittance, decision.reason);
    return { subjectUserId: remittance.senderId };
  },
});
