import type { LocalizedText } from '@qamariya/contracts/language';
import { foldText } from '@qamariya/contracts/text';

import { createId, type Transaction } from '#platform';
import { auditEvents } from '#schema/audit';

export interface AuditEvent {
  operatorId: string;
  /** A stable code, such as `kyc.approve`. */
  action: string;
  /** What operators read in the audit log. It must hold no personal data. */
  summary: LocalizedText;
  subjectUserId?: string | null;
  refId?: string;
  /** Free text, such as a reason. It is erased together with `subjectUserId`. */
  detail?: string;
}

export function recordAudit(tx: Transaction, event: AuditEvent): void {
  const foldedSummary = foldText(`${event.summary.ar} ${event.summary.en}`);
  tx.deferInsert(auditEvents, [{ ...event, foldedSummary, id: createId(), createdAt: tx.now }]);
}
