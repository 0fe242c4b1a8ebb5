import {
  accountNoSchema,
  type PaymentStatus,
  pendingBillsQueue,
} from '@qamariya/contracts/billing';
import { isolateLtr, type Language, localizeText } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import type { CaseStatus } from '@qamariya/contracts/queues';
import { and, eq, isNotNull, like, or, type SQL, sql } from 'drizzle-orm';

import { buildUserIdSearch, buildUserSearch, selectUserName } from '#modules/identity';
import {
  assertCanDecide,
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Queue, requireRow, type RouteReply } from '#platform';
import { billPayments } from '#schema/billing';
import { users } from '#schema/identity';

import { isPending, type PaymentRow } from './payments';
import { settlePayment } from './settlement';

const CASE_STATUSES: Record<PaymentStatus, CaseStatus> = {
  pending: 'pending',
  success: 'approved',
  failed: 'rejected',
};

const isEscalated = isNotNull(billPayments.escalatedAt);
const caseColumns: CaseColumns = {
  id: billPayments.id,
  createdAt: billPayments.createdAt,
  isOpen: sql`(${isEscalated} and ${isPending})`,
};

function buildSearch(searchText: string | undefined): SQL | undefined {
  const digits = accountNoSchema.safeParse(searchText).data;
  if (!digits) return buildUserSearch(searchText);
  return or(
    buildUserIdSearch(billPayments.userId, digits),
    like(billPayments.accountNo, `%${digits}%`)
  );
}

function presentCase(
  payment: PaymentRow,
  language: Language
): Omit<RouteReply<typeof pendingBillsQueue.get>, 'details'> {
  return {
    id: payment.id,
    title: `${payment.providerName[language]} ${isolateLtr(payment.accountNo)}`,
    subtitle: formatMoney(payment.amount, 'YER', language),
    status: CASE_STATUSES[payment.status],
    reason: payment.failureReason?.[language] ?? null,
    createdAt: payment.createdAt,
  };
}

export const queue: Queue = createQueue(pendingBillsQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const rows = await db
      .select({ payment: billPayments })
      .from(billPayments)
      .innerJoin(users, eq(users.id, billPayments.userId))
      .where(and(isEscalated, buildCaseFilter(caseColumns, query), buildSearch(query.q)))
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    const cases = rows.map(({ payment }) => presentCase(payment, language));
    return buildPage(cases, query.limit, ({ id }) => id);
  },

  async get({ db }, id, { language }) {
    const { payment, payerName } = requireRow(
      await db
        .select({ payment: billPayments, payerName: selectUserName(billPayments.userId, language) })
        .from(billPayments)
        .where(and(eq(billPayments.id, id), isEscalated))
    );
    const { accountNo, amount, providerRef, checkCount, lastReply, nextCheckAt } = payment;
    const bundleName = payment.bundle?.name[language] ?? null;
    return {
      ...presentCase(payment, language),
      details: {
        payerName,
        accountNo,
        bundleName,
        amount,
        providerRef,
        checkCount,
        lastReply,
        nextCheckAt,
      },
    };
  },

  async decide(tx, decision) {
    const { id, reason } = decision;
    const payment = requireRow(
      await tx
        .select()
        .from(billPayments)
        .where(and(eq(billPayments.id, id), isEscalated))
        .for('update')
    );
    const { status, userId } = payment;
    assertCanDecide(decision, { isOpen: status === 'pending', involvedUserIds: [userId] });

    const isRefund = decision.status === 'rejected';
    settlePayment(tx, payment, {
      status: isRefund ? 'failed' : 'success',
      providerRef: null,
      failureReason: isRefund && reason ? localizeText(() => reason) : null,
    });
    return { subjectUserId: userId };
  },
});
