import {
  MAX_UNREAD_COUNT,
  type noticeEndpoints,
  type NoticeKind,
} from '@qamariya/contracts/notices';
import { and, desc, eq, gt, notInArray, type SQL } from 'drizzle-orm';

import {
  buildTimeCursorFilter,
  buildTimePage,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { notices } from '#schema/notices';

import { getInboxState } from './inbox-state';

type ListNotices = typeof noticeEndpoints.list;
type GetUnreadCount = typeof noticeEndpoints.getUnreadCount;

function isInInbox(userId: string, mutedKinds: NoticeKind[]): SQL | undefined {
  return and(eq(notices.userId, userId), notInArray(notices.kind, mutedKinds));
}

export async function listNotices({
  context: { db },
  session: { userId },
  query,
  language,
}: RouteRequest<ListNotices>): Promise<RouteReply<ListNotices>> {
  const { mutedKinds, readUntil } = await getInboxState(db, userId);
  const rows = await db
    .select()
    .from(notices)
    .where(and(isInInbox(userId, mutedKinds), buildTimeCursorFilter(notices, query.cursor)))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(query.limit + 1);
  const items = rows.map(({ id, kind, text, path, createdAt }) => ({
    id,
    kind,
    text: text[language],
    path,
    isRead: createdAt <= readUntil,
    createdAt,
  }));
  return buildTimePage(items, query.limit);
}

export async function countUnreadNotices({
  context: { db },
  session: { userId },
}: RouteRequest<GetUnreadCount>): Promise<RouteReply<GetUnreadCount>> {
  const { mutedKinds, readUntil } = await getInboxState(db, userId);
  const rows = await db
    .select({ id: notices.id })
    .from(notices)
    .where(and(isInInbox(userId, mutedKinds), gt(notices.createdAt, readUntil)))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(MAX_UNREAD_COUNT);
  return { unreadCount: rows.length, newestUnreadId: rows[0]?.id ?? null };
}
