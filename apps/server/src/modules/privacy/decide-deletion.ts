import type { LocalizedText } from '@qamariya/contracts/language';
import { addMilliseconds, MINUTE_MS } from '@qamariya/contracts/time';
import { and, eq, lte } from 'drizzle-orm';

import { getUser, lockUser } from '#modules/identity';
import { appendReason, sendNotice } from '#modules/notices';
import { assertCanDecide, type Decision } from '#modules/queues';
import { processDueRows, type Sweep, type Transaction } from '#platform';
import { deletionRequests as requests } from '#schema/privacy';

import { closeAccountUnlessBlocked, type Policies } from './close-account';
import { applyTransition, lockRequest, type RequestRow } from './deletion-requests';

const RECHECK_INTERVAL_MS = 5 * MINUTE_MS;

function describeDecision({ status, reason }: Decision): LocalizedText {
  return status === 'approved'
    ? {
        en: 'Your deletion request is approved. The account closes once everything in it is settled',
        ar: 'وافقنا على طلب الحذف، وسيُغلق حسابك فور تسوية ما تبقّى فيه',
      }
    : appendReason({ en: 'Your deletion request was declined', ar: 'رُفض طلب حذف حسابك' }, reason);
}

/** Completes a locked, approved request and returns true, or else schedules its next check. */
async function attemptDeletion(
  tx: Transaction,
  policies: Policies,
  request: RequestRow
): Promise<boolean> {
  // A recovery closes an unfinished registration whose number it takes.
  const isClosed = (await getUser(tx, request.userId)).phone === '';
  if (
    isClosed ||
    (await closeAccountUnlessBlocked(tx, policies, await lockUser(tx, request.userId)))
  ) {
    await applyTransition(tx, request, { action: 'complete', actor: 'system' });
    return true;
  }
  const nextCheckAt = addMilliseconds(tx.now, RECHECK_INTERVAL_MS);
  tx.defer(tx.update(requests).set({ nextCheckAt }).where(eq(requests.id, request.id)));
  return false;
}

export async function decideDeletion(
  tx: Transaction,
  policies: Policies,
  decision: Decision
): Promise<{ subjectUserId: string; isSubjectErased: boolean }> {
  const request = await lockRequest(tx, decision.id);
  const { userId } = request;
  assertCanDecide(decision, { isOpen: request.stage === 'pending', involvedUserIds: [userId] });

  const decidedRequest = await applyTransition(tx, request, {
    action: decision.status === 'approved' ? 'approve' : 'reject',
    actor: 'operator',
    changes: { reason: decision.reason, decidedAt: tx.now },
  });
  sendNotice(tx, {
    userId,
    kind: 'account',
    text: describeDecision(decision),
    path: '/delete-account',
  });
  const isSubjectErased =
    decidedRequest.stage === 'approved' && (await attemptDeletion(tx, policies, decidedRequest));
  return { subjectUserId: userId, isSubjectErased };
}

export function createDeletionSweep(policies: Policies): Sweep {
  return {
    name: 'complete-approved-deletions',
    intervalMs: MINUTE_MS,
    run: (context) =>
      processDueRows(
        context,
        (tx) =>
          tx
            .select()
            .from(requests)
            .where(and(eq(requests.stage, 'approved'), lte(requests.nextCheckAt, tx.now)))
            .limit(1)
            .for('update', { skipLocked: true }),
        (tx, request) => attemptDeletion(tx, policies, request)
      ),
  };
}
