import type { auditEndpoints } from '@qamariya/contracts/audit';
import { foldText } from '@qamariya/contracts/text';
import { and, desc, eq, ilike, inArray, like, or, type SQL } from 'drizzle-orm';

import { buildUserSearch, hasRole, selectUserName } from '#modules/identity';
import {
  buildContainsPattern,
  buildDateFilter,
  buildTimeCursorFilter,
  buildTimePage,
  type Database,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { auditEvents } from '#schema/audit';
import { users } from '#schema/identity';

type ListAudit = typeof auditEndpoints.list;

const MAX_MATCHED_USER_COUNT = 1000;

/** Users are matched in a query of their own. With a subquery, PostgreSQL scans the whole log. */
async function buildSearchFilter(db: Database, searchText: string): Promise<SQL | undefined> {
  const selectUsers = (filter?: SQL): Promise<{ id: string }[]> =>
    db
      .select({ id: users.id })
      .from(users)
      .where(and(buildUserSearch(searchText), filter))
      .limit(MAX_MATCHED_USER_COUNT);
  // Operators are selected apart, so that the limit never drops one.
  const matchedUsers = await Promise.all([selectUsers(hasRole('operator')), selectUsers()]);
  const userIds = matchedUsers.flat().map(({ id }) => id);
  return or(
    like(auditEvents.foldedSummary, buildContainsPattern(foldText(searchText))),
    ilike(auditEvents.detail, buildContainsPattern(searchText)),
    inArray(auditEvents.operatorId, userIds),
    inArray(auditEvents.subjectUserId, userIds)
  );
}

export async function searchAuditLog({
  context,
  query: { q, userId, date, cursor, limit },
  language,
}: RouteRequest<ListAudit>): Promise<RouteReply<ListAudit>> {
  const { id, action, summary, detail, operatorId, subjectUserId, createdAt } = auditEvents;
  const rows = await context.db
    .select({
      id,
      action,
      summary,
      detail,
      operatorId,
      operatorName: selectUserName(operatorId, language),
      subjectUserId,
      subjectName: selectUserName(subjectUserId, language),
      createdAt,
    })
    .from(auditEvents)
    .where(
      and(
        q ? await buildSearchFilter(context.db, q) : undefined,
        userId ? or(eq(operatorId, userId), eq(subjectUserId, userId)) : undefined,
        date ? buildDateFilter(auditEvents.createdAt, date) : undefined,
        buildTimeCursorFilter(auditEvents, cursor)
      )
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  const entries = rows.map((row) => ({ ...row, summary: row.summary[language] }));
  return buildTimePage(entries, limit);
}
