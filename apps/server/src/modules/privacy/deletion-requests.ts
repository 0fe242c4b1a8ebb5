import { commonRefusals } from '@qamariya/contracts/http';
import {
  DELETION_TRANSITIONS,
  type deletionEndpoints,
  type DeletionTransition,
} from '@qamariya/contracts/privacy';
import { getNextState, listActions } from '@qamariya/contracts/state-machine';
import { desc, eq } from 'drizzle-orm';

import { getUser, runWithPin } from '#modules/identity';
import { sendNotice } from '#modules/notices';
import {
  createId,
  requireRow,
  type RouteReply,
  type RouteRequest,
  runTransaction,
  type Transaction,
} from '#platform';
import { deletionRequests as requests } from '#schema/privacy';

import { listBlockers, type Policies } from './close-account';

export type RequestRow = typeof requests.$inferSelect;
type RequestReply = RouteReply<typeof deletionEndpoints.create>;

export function presentRequest(
  { id, userId, stage, reason, requestedAt, decidedAt }: RequestRow,
  actor: 'owner' | 'operator'
): RequestReply {
  const status = stage === 'pending' || stage === 'approved' ? 'open' : stage;
  const actions = listActions(DELETION_TRANSITIONS, { from: stage, actor });
  return { id, userId, status, stage, reason, requestedAt, decidedAt, actions };
}

export async function lockRequest(tx: Transaction, id: string): Promise<RequestRow> {
  return requireRow(await tx.select().from(requests).where(eq(requests.id, id)).for('update'));
}

/** Moves a locked request to the stage that `action` leads to, and saves `changes` with it. */
export async function applyTransition(
  tx: Transaction,
  request: RequestRow,
  {
    action,
    actor,
    changes,
  }: {
    action: DeletionTransition['action'];
    actor: DeletionTransition['actors'][number];
    changes?: Partial<RequestRow>;
  }
): Promise<RequestRow> {
  const stage = getNextState(DELETION_TRANSITIONS, { from: request.stage, action, actor });
  return requireRow(
    await tx
      .update(requests)
      .set({ ...changes, stage })
      .where(eq(requests.id, request.id))
      .returning()
  );
}

async function findLatestRequest(tx: Transaction, userId: string): Promise<RequestReply | null> {
  const [request] = await tx
    .select()
    .from(requests)
    .where(eq(requests.userId, userId))
    .orderBy(desc(requests.id))
    .limit(1);
  return request ? presentRequest(request, 'owner') : null;
}

export function getDeletionStatus(
  policies: Policies,
  { context, session, language }: RouteRequest<typeof deletionEndpoints.getStatus>
): Promise<RouteReply<typeof deletionEndpoints.getStatus>> {
  return runTransaction(context, async (tx) => {
    const [user, request] = await Promise.all([
      getUser(tx, session.userId),
      findLatestRequest(tx, session.userId),
    ]);
    return { request, blockers: await listBlockers(tx, policies, user, language) };
  });
}

export function createDeletionRequest(
  routeRequest: RouteRequest<typeof deletionEndpoints.create>
): Promise<RequestReply> {
  return runWithPin(routeRequest, async (tx, { id: userId }) => {
    const latestRequest = await findLatestRequest(tx, userId);
    if (latestRequest?.status === 'open') return latestRequest;

    const request = requireRow(
      await tx
        .insert(requests)
        .values({ id: createId(), userId, stage: 'pending', requestedAt: tx.now })
        .returning()
    );
    sendNotice(tx, {
      userId,
      kind: 'security',
      text: { en: 'We received a request to delete your account', ar: 'وصلنا طلب لحذف حسابك' },
      path: '/delete-account',
    });
    return presentRequest(request, 'owner');
  });
}

export function withdrawDeletionRequest({
  context,
  session,
  params,
}: RouteRequest<typeof deletionEndpoints.withdraw>): Promise<RequestReply> {
  return runTransaction(context, async (tx) => {
    const request = await lockRequest(tx, params.id);
    if (request.userId !== session.userId) throw commonRefusals.notFound();
    return presentRequest(
      await applyTransition(tx, request, { action: 'withdraw', actor: 'owner' }),
      'owner'
    );
  });
}
