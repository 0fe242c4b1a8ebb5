import type { Language } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import type { CaseStatus, queueCaseSchema } from '@qamariya/contracts/queues';
import { refundQueue, type RefundStatus } from '@qamariya/contracts/refunds';
import { and, eq, ne, or, type SQL } from 'drizzle-orm';
import type { z } from 'zod';

import { buildUserIdSearch, buildUserSearch } from '#modules/identity';
import { buildNumberSearch, presentOrder } from '#modules/orders';
import {
  assertCanDecide,
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Queue, requireRow } from '#platform';
import { shops } from '#schema/catalog';
import { users } from '#schema/identity';
import { refunds } from '#schema/refunds';

import { lockRefund, presentRefund, type RefundRow } from './refund-rows';
import { transitionRefund } from './transition-refund';

const CASE_STATUSES: Record<RefundStatus, CaseStatus> = {
  requested: 'pending',
  disputed: 'pending',
  refunded: 'approved',
  rejected: 'rejected',
  withdrawn: 'rejected',
};

const caseColumns: CaseColumns = {
  id: refunds.id,
  createdAt: refunds.createdAt,
  isOpen: eq(refunds.status, 'disputed'),
};

function buildCase(
  refund: RefundRow,
  shopName: string,
  language: Language
): z.output<typeof queueCaseSchema> {
  return {
    id: refund.id,
    title: { en: `Order ${refund.orderNumber}`, ar: `الطلب ${refund.orderNumber}` }[language],
    subtitle: `${formatMoney(refund.amount, 'YER', language)} · ${shopName}`,
    status: CASE_STATUSES[refund.status],
    reason: refund.operatorNote,
    createdAt: refund.createdAt,
  };
}

/** Matches an order number, or part of the buyer's name or phone. */
function buildSearch(searchText: string | undefined): SQL | undefined {
  if (!searchText) return undefined;
  const numberSearch = buildNumberSearch(searchText, refunds.orderNumber);
  if (!numberSearch) return buildUserSearch(searchText);
  return or(numberSearch, buildUserIdSearch(refunds.buyerId, searchText));
}

export const queue: Queue = createQueue(refundQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const rows = await db
      .select({ refund: refunds, shopName: shops.name })
      .from(refunds)
      .innerJoin(shops, eq(shops.ownerId, refunds.traderId))
      .innerJoin(users, eq(users.id, refunds.buyerId))
      .where(
        and(
          refunds.isEscalated,
          ne(refunds.status, 'withdrawn'),
          buildCaseFilter(caseColumns, query),
          buildSearch(query.q)
        )
      )
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    const cases = rows.map(({ refund, shopName }) => buildCase(refund, shopName, language));
    return buildPage(cases, query.limit, (refundCase) => refundCase.id);
  },

  async get({ db }, id, { operatorId, language }) {
    const { refund, shopPhone } = requireRow(
      await db
        .select({ refund: refunds, shopPhone: shops.phone })
        .from(refunds)
        .innerJoin(shops, eq(shops.ownerId, refunds.traderId))
        .where(eq(refunds.id, id))
    );
    const order = await presentOrder(db, refund.orderId, {
      session: { userId: operatorId, roles: ['operator'] },
      language,
    });
    return {
      ...buildCase(refund, order.shopName, language),
      details: { refund: presentRefund(refund, 'operator'), order, shopPhone },
    };
  },

  async decide(tx, decision) {
    const refund = await lockRefund(tx, decision.id);
    assertCanDecide(decision, {
      isOpen: refund.closedAt === null,
      involvedUserIds: [refund.buyerId, refund.traderId],
    });
    const action = decision.status === 'approved' ? 'approve' : 'reject';
    await transitionRefund(tx, refund, { action, actor: 'operator', note: decision.reason });
    return { subjectUserId: refund.buyerId };
  },
});
