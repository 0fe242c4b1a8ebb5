import {
  MAX_UNREAD_COUNT,
  type noticeEndpoints,
  type NoticeKind,
} from '@qamariya/contracts/notices';
import { and, desc, eq, gt, notInArray, type SQL, sql } from 'drizzle-orm';

import {
  buildTimeCursorFilter,
  buildTimePage,
  prepareStatement,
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

const selectNewestId = prepareStatement((db) =>
  db
    .select({ id: notices.id })
    .from(notices)
    .where(eq(notices.userId, sql.placeholder('userId')))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(1)
);

const selectUnreadIds = prepareStatement((db) =>
  db
    .select({ id: notices.id })
    .from(notices)
    .where(
      and(
        eq(notices.userId, sql.placeholder('userId')),
        sql`${notices.kind} <> all(${sql.placeholder('mutedKinds')})`,
        gt(notices.createdAt, sql.placeholder('readUntil'))
      )
    )
    .limit(MAX_UNREAD_COUNT)
);

export async function countUnreadNotices({
  context: { db },
  session: { userId },
}: RouteRequest<GetUnreadCount>): Promise<RouteReply<GetUnreadCount>> {
  const [inboxState, [newestNotice]] = await Promise.all([
    getInboxState(db, userId),
    selectNewestId(db, { userId }),
  ]);
  const unreadIds = await selectUnreadIds(db, { userId, ...inboxState });
  return { unreadCount: unreadIds.length, newestId: newestNotice?.id ?? null };
}
