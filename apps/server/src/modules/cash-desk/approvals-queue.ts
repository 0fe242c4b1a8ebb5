import { CASH_OPERATION_NAMES, cashApprovalsQueue } from '@qamariya/contracts/cash-desk';
import type { Language } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';
import type { queueCaseSchema } from '@qamariya/contracts/queues';
import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';

import { buildUserSearch, selectUserName } from '#modules/identity';
import { appendReason } from '#modules/notices';
import {
  assertCanDecide,
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Queue } from '#platform';
import { cashOperations } from '#schema/cash-desk';
import { users } from '#schema/identity';

import { creditDeposit } from './deposits';
import { describeRejectedDeposit } from './notice-texts';
import {
  applyAction,
  assertWalletNotFrozen,
  lockOperation,
  notifyCustomer,
  type TillOperation,
} from './operation-rows';
import { getTellerReceipt, type OperationReply } from './receipts';
import { reverseDeposit } from './reversals';

const isCase = sql`${cashOperations.requiresApproval}`;

const caseColumns: CaseColumns = {
  id: cashOperations.id,
  createdAt: cashOperations.createdAt,
  isOpen: sql`(${isCase} and ${cashOperations.status} = 'pending')`,
};

function presentCase(
  operation: OperationReply & { customerName: string; reason: string | null },
  language: Language
): z.output<typeof queueCaseSchema> {
  const { id, type, status, amount, currency, customerName, reason, createdAt } = operation;
  return {
    id,
    title: customerName,
    subtitle: `${CASH_OPERATION_NAMES[type][language]}: ${formatMoney(amount, currency, language)}`,
    status: status === 'pending' || status === 'rejected' ? status : 'approved',
    reason,
    createdAt,
  };
}

export const approvalsQueue: Queue = createQueue(cashApprovalsQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const rows = await db
      .select({ operation: cashOperations, customerName: selectUserName(users.id, language) })
      .from(cashOperations)
      .innerJoin(users, eq(users.id, cashOperations.userId))
      .where(and(isCase, buildCaseFilter(caseColumns, query), buildUserSearch(query.q)))
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    const cases = rows.map(({ operation, customerName }) =>
      presentCase({ ...operation, customerName, reason: operation.rejectionReason }, language)
    );
    return buildPage(cases, query.limit, ({ id }) => id);
  },

  async get(context, id, viewer) {
    const details = await getTellerReceipt(context, id, viewer, isCase);
    return { ...presentCase(details, viewer.language), details };
  },

  async decide(tx, decision) {
    const operation = await lockOperation<TillOperation>(tx, decision.id, isCase);
    const { status, userId, tellerId, depositId } = operation;
    assertCanDecide(decision, {
      isOpen: status === 'pending',
      involvedUserIds: [userId, tellerId],
    });
    const deciderId = decision.operatorId;

    if (decision.status === 'approved') {
      applyAction(tx, operation, { action: 'approve', actor: 'operator' }, { deciderId });
      if (depositId === null) {
        await assertWalletNotFrozen(tx, operation);
        creditDeposit(tx, operation);
      } else {
        await reverseDeposit(tx, depositId, operation);
      }
    } else {
      const changes = { deciderId, rejectionReason: decision.reason };
      applyAction(tx, operation, { action: 'reject', actor: 'operator' }, changes);
      // A rejected reversal changes nothing for the customer, who never saw the request.
      if (operation.type === 'deposit') {
        const text = appendReason(describeRejectedDeposit(operation), decision.reason);
        notifyCustomer(tx, operation, text);
      }
    }
    return { subjectUserId: userId };
  },
});
