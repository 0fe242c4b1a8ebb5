import type { Language, LocalizedText } from '@qamariya/contracts/language';
import { deletionQueue, type DeletionStage } from '@qamariya/contracts/privacy';
import type { CaseStatus, queueCaseSchema } from '@qamariya/contracts/queues';
import { formatPhone } from '@qamariya/contracts/text';
import { and, eq, type SQL } from 'drizzle-orm';
import type { z } from 'zod';

import { buildUserSearch, selectUserName } from '#modules/identity';
import {
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Executor, type Queue, requireRow, runTransaction } from '#platform';
import { users } from '#schema/identity';
import { deletionRequests as requests } from '#schema/privacy';

import { listBlockers, type Policies } from './close-account';
import { decideDeletion } from './decide-deletion';
import { presentRequest, type RequestRow } from './deletion-requests';

interface DeletionCase {
  request: RequestRow;
  user: { id: string; name: string; phone: string; createdAt: Date };
}

const STAGE_APPEARANCES: Record<DeletionStage, { status: CaseStatus; subtitle?: LocalizedText }> = {
  pending: { status: 'pending' },
  approved: { status: 'approved', subtitle: { en: 'Closes once settled', ar: 'يُغلق بعد التسوية' } },
  done: { status: 'approved', subtitle: { en: 'Data deleted', ar: 'حُذفت البيانات' } },
  rejected: { status: 'rejected' },
  withdrawn: {
    status: 'rejected',
    subtitle: { en: 'Withdrawn by the customer', ar: 'تراجع عنه العميل' },
  },
};

const caseColumns: CaseColumns = {
  id: requests.id,
  createdAt: requests.requestedAt,
  isOpen: eq(requests.stage, 'pending'),
};

function selectCases(
  executor: Executor,
  language: Language,
  { filter, order, limit = 1 }: { filter: SQL | undefined; order?: SQL; limit?: number }
): Promise<DeletionCase[]> {
  const { id, phone, createdAt } = users;
  return executor
    .select({
      request: requests,
      user: { id, phone, createdAt, name: selectUserName(id, language) },
    })
    .from(requests)
    .innerJoin(users, eq(id, requests.userId))
    .where(filter)
    .orderBy(order ?? requests.id)
    .limit(limit);
}

function presentCase(
  { request, user }: DeletionCase,
  language: Language
): z.output<typeof queueCaseSchema> {
  const { status, subtitle } = STAGE_APPEARANCES[request.stage];
  return {
    id: request.id,
    title: user.name || formatPhone(user.phone),
    subtitle: subtitle?.[language] ?? null,
    status,
    reason: request.reason,
    createdAt: request.requestedAt,
  };
}

export function createDeletionQueue(policies: Policies): Queue {
  return createQueue(deletionQueue, {
    summarize: (executor) => summarizeCases(executor, caseColumns),

    async list({ db }, query, { language }) {
      const rows = await selectCases(db, language, {
        filter: and(buildCaseFilter(caseColumns, query), buildUserSearch(query.q)),
        order: buildCaseOrder(caseColumns, query),
        limit: query.limit + 1,
      });
      return buildPage(
        rows.map((row) => presentCase(row, language)),
        query.limit,
        (item) => item.id
      );
    },

    get: (context, id, { language }) =>
      runTransaction(context, async (tx) => {
        const { request, user } = requireRow(
          await selectCases(tx, language, { filter: eq(requests.id, id) })
        );
        const details = {
          request: presentRequest(request, 'operator'),
          phone: user.phone,
          accountCreatedAt: user.createdAt,
          blockers:
            user.phone === ''
              ? []
              : await listBlockers(tx, policies, { ...user, fullName: user.name }, language),
        };
        return { ...presentCase({ request, user }, language), details };
      }),

    decide: (tx, decision) => decideDeletion(tx, policies, decision),
  });
}
