import { and, eq, isNotNull } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { auditEvents } from '#schema/audit';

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
