import type { noticeEndpoints, NoticeKind } from '@qamariya/contracts/notices';
import { and, desc, eq, sql } from 'drizzle-orm';

import { type Executor, requireRow, type RouteReply, type RouteRequest } from '#platform';
import { inboxStates, notices } from '#schema/notices';

type UpdatePreference = typeof noticeEndpoints.updatePreference;

export async function getInboxState(
  executor: Executor,
  userId: string
): Promise<{ mutedKinds: NoticeKind[]; readUntil: Date }> {
  const [state] = await executor.select().from(inboxStates).where(eq(inboxStates.userId, userId));
  return { mutedKinds: state?.mutedKinds ?? [], readUntil: state?.readUntil ?? new Date(0) };
}

export async function markNoticesRead({
  context: { db },
  session: { userId },
  body,
}: RouteRequest<typeof noticeEndpoints.markRead>): Promise<void> {
  // The order makes PostgreSQL scan the primary key from the newest notice.
  const { readUntil } = requireRow(
    await db
      .select({ readUntil: notices.createdAt })
      .from(notices)
      .where(and(eq(notices.userId, userId), eq(notices.id, body.newestId)))
      .orderBy(desc(notices.createdAt))
      .limit(1)
  );
  await db
    .insert(inboxStates)
    .values({ userId, readUntil })
    .onConflictDoUpdate({
      target: inboxStates.userId,
      set: { readUntil: sql`greatest(${inboxStates.readUntil}, excluded.read_until)` },
    });
}

/** Changes one kind in one statement, so that concurrent changes of other kinds are kept. */
export async function updatePreference({
  context: { db },
  session: { userId },
  body: { kind, muted },
}: RouteRequest<UpdatePreference>): Promise<RouteReply<UpdatePreference>> {
  return requireRow(
    await db
      .insert(inboxStates)
      .values({ userId, mutedKinds: muted ? [kind] : [] })
      .onConflictDoUpdate({
        target: inboxStates.userId,
        set: {
          mutedKinds: sql`array_remove(${inboxStates.mutedKinds}, ${kind}) || excluded.muted_kinds`,
        },
      })
      .returning({ mutedKinds: inboxStates.mutedKinds })
  );
}
