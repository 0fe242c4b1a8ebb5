import type { auditEndpoints } from '@qamariya/contracts/audit';
import { foldText } from '@qamariya/contracts/text';
import { addDays, getAdenDayStart } from '@qamariya/contracts/time';
import { and, desc, eq, gte, ilike, like, lt, or, type SQL, sql } from 'drizzle-orm';

import { buildUserSearch, selectUserName } from '#modules/identity';
import {
  buildContainsPattern,
  buildTimeCursorFilter,
  buildTimePage,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { auditEvents } from '#schema/audit';
import { users } from '#schema/identity';

type ListAudit = typeof auditEndpoints.list;

function buildSearchFilter(searchText: string): SQL | undefined {
  // Unlike `in (subquery)`, `= any(array(subquery))` can use an index inside an OR.
  const userIds = sql`array(select ${users.id} from ${users} where ${buildUserSearch(searchText)})`;
  return or(
    like(auditEvents.foldedSummary, buildContainsPattern(foldText(searchText))),
    ilike(auditEvents.detail, buildContainsPattern(searchText)),
    sql`${auditEvents.operatorId} = any(${userIds})`,
    sql`${auditEvents.subjectUserId} = any(${userIds})`
  );
}

function buildDateFilter(date: string): SQL | undefined {
  return and(
    gte(auditEvents.createdAt, getAdenDayStart(date)),
    lt(auditEvents.createdAt, getAdenDayStart(addDays(date, 1)))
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
        q ? buildSearchFilter(q) : undefined,
        userId ? or(eq(operatorId, userId), eq(subjectUserId, userId)) : undefined,
        date ? buildDateFilter(date) : undefined,
        buildTimeCursorFilter(auditEvents, cursor)
      )
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  const entries = rows.map((row) => ({ ...row, summary: row.summary[language] }));
  return buildTimePage(entries, limit);
}
