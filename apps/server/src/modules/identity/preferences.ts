import type { consentEndpoints, ConsentRecord } from '@qamariya/contracts/identity';
import { and, desc, eq, lt } from 'drizzle-orm';

import {
  buildPage,
  createId,
  type RouteReply,
  type RouteRequest,
  type Transaction,
} from '#platform';
import { consentRecords, users } from '#schema/identity';

import { getUser, lockUser, type UserRow } from './users';

const CONSENT_SWITCHES = ['crashReports', 'adMeasurement'] as const;

type Preferences = Pick<UserRow, 'lang' | 'noticeVersion' | (typeof CONSENT_SWITCHES)[number]>;

/** Saves preferences and records each consent that changes. `noticeVersion` never decreases. */
export async function updatePreferences(
  tx: Transaction,
  userId: string,
  changes: Partial<Preferences>
): Promise<UserRow> {
  await lockUser(tx, userId);
  const user = await getUser(tx, userId);
  const noticeVersion = Math.max(user.noticeVersion, changes.noticeVersion ?? 0);

  function recordConsent(kind: ConsentRecord['kind'], isGranted: boolean): void {
    tx.deferInsert(consentRecords, [
      { id: createId(), userId, kind, isGranted, noticeVersion, createdAt: tx.now },
    ]);
  }

  if (noticeVersion > user.noticeVersion) recordConsent('privacyNotice', true);
  for (const kind of CONSENT_SWITCHES) {
    const isGranted = changes[kind] ?? user[kind];
    if (isGranted !== user[kind]) recordConsent(kind, isGranted);
  }
  tx.defer(
    tx
      .update(users)
      .set({ ...changes, noticeVersion })
      .where(eq(users.id, userId))
  );
  return { ...user, ...changes, noticeVersion };
}

export async function listConsents({
  context,
  session,
  query,
}: RouteRequest<typeof consentEndpoints.list>): Promise<RouteReply<typeof consentEndpoints.list>> {
  const { id, userId, kind, isGranted, noticeVersion, createdAt } = consentRecords;
  const rows = await context.db
    .select({ id, kind, isGranted, noticeVersion, createdAt })
    .from(consentRecords)
    .where(and(eq(userId, session.userId), query.cursor ? lt(id, query.cursor) : undefined))
    .orderBy(desc(id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, (row) => row.id);
}
