import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { PersonalDataPolicy, Transaction } from '#platform';
import { auditEvents } from '#schema/audit';

/** Erases the free text of the events about the given records, whoever their subject is. */
export function eraseAuditDetails(tx: Transaction, refIds: readonly string[]): void {
  const matchesRecord = sql`${auditEvents.refId} = any(${sql.param(refIds)})`;
  tx.defer(
    tx
      .update(auditEvents)
      .set({ detail: null })
      .where(and(matchesRecord, isNotNull(auditEvents.detail)))
  );
}

export const personalData: PersonalDataPolicy = {
  name: 'operator-actions',
  tables: [auditEvents],
  exportData: (executor, user) =>
    executor
      .select({
        summary: auditEvents.summary,
        detail: auditEvents.detail,
        createdAt: auditEvents.createdAt,
      })
      .from(auditEvents)
      .where(eq(auditEvents.subjectUserId, user.id)),
  eraseData: (tx, user) =>
    tx
      .update(auditEvents)
      .set({ detail: null })
      .where(and(eq(auditEvents.subjectUserId, user.id), isNotNull(auditEvents.detail))),
};
