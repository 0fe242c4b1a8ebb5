import type { Page } from '@qamariya/contracts/http';
import { type Language, type LocalizedText, localizeText } from '@qamariya/contracts/language';
import {
  type queueCaseSchema,
  type QueueContract,
  type QueueQuery,
  queueRefusals,
} from '@qamariya/contracts/queues';
import type { z } from 'zod';

import { recordAudit } from '#modules/audit';
import {
  type Context,
  defineRoute,
  type Queue,
  type RouteRequest,
  runTransaction,
  type Transaction,
} from '#platform';

type CaseRow = z.output<typeof queueCaseSchema>;

export interface Decision {
  id: string;
  operatorId: string;
  status: 'approved' | 'rejected';
  /** Always present for a rejection. */
  reason: string | null;
  /** The `version` of the case that the operator was shown. */
  version?: string;
}

interface DecisionOutcome {
  subjectUserId: string | null;
  /** Keeps the reason, which may name the subject, out of the audit log. */
  isSubjectErased?: boolean;
}

interface Viewer {
  operatorId: string;
  language: Language;
}

interface QueueHandlers<Details> {
  summarize: Queue['summarize'];
  list(context: Context, query: QueueQuery, viewer: Viewer): Promise<Page<CaseRow>>;
  get(context: Context, id: string, viewer: Viewer): Promise<CaseRow & { details: Details }>;
  /** Locks the case, calls `assertCanDecide`, applies the decision and notifies the user. */
  decide(tx: Transaction, decision: Decision): Promise<DecisionOutcome>;
}

const DECISION_LABELS: Record<Decision['status'], LocalizedText> = {
  approved: { en: 'Approved', ar: 'موافقة' },
  rejected: { en: 'Rejected', ar: 'رفض' },
};

/** Refuses a case that is already decided or that involves the deciding operator. */
export function assertCanDecide(
  { operatorId }: Pick<Decision, 'operatorId'>,
  { isOpen, involvedUserIds }: { isOpen: boolean; involvedUserIds: readonly (string | null)[] }
): void {
  if (involvedUserIds.includes(operatorId)) throw queueRefusals.ownCase();
  if (!isOpen) throw queueRefusals.alreadyDecided();
}

/** Builds the routes of an operator queue. Every decision is written to the audit log. */
export function createQueue<Details extends z.ZodType>(
  typedContract: QueueContract<Details>,
  handlers: NoInfer<QueueHandlers<z.output<Details>>>
): Queue {
  const contract: QueueContract = typedContract;

  function decideCase(
    { context, session, params, body }: RouteRequest<QueueContract['approve' | 'reject']>,
    status: Decision['status']
  ): Promise<Pick<Decision, 'id' | 'status'>> {
    const decision = {
      id: params.id,
      operatorId: session.userId,
      status,
      reason: body.reason || null,
      version: body.version,
    };
    return runTransaction(context, async (tx) => {
      const { subjectUserId, isSubjectErased } = await handlers.decide(tx, decision);
      recordAudit(tx, {
        operatorId: session.userId,
        action: `${contract.name}.${status}`,
        summary: localizeText(
          (language) => `${contract.title[language]}: ${DECISION_LABELS[status][language]}`
        ),
        subjectUserId,
        refId: params.id,
        detail: isSubjectErased ? undefined : body.reason,
      });
      return { id: params.id, status };
    });
  }

  return {
    name: contract.name,
    summarize: handlers.summarize,
    routes: [
      defineRoute(contract.list, ({ context, query, session, language }) =>
        handlers.list(context, query, { operatorId: session.userId, language })
      ),
      defineRoute(contract.get, ({ context, params, session, language }) =>
        handlers.get(context, params.id, { operatorId: session.userId, language })
      ),
      defineRoute(contract.approve, (request) => decideCase(request, 'approved')),
      defineRoute(contract.reject, (request) => decideCase(request, 'rejected')),
    ],
  };
}
