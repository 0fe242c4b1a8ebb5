import { CASH_OPERATION_NAMES } from '@qamariya/contracts/cash-desk';
import { localizeText } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';

import { recordAudit } from '#modules/audit';
import type { Transaction } from '#platform';

import type { OperationRow } from './operation-rows';

/** Records that `operatorId` entered `operation` at a counter. */
export function auditOperation(tx: Transaction, operatorId: string, operation: OperationRow): void {
  const { id, type, amount, currency, userId, reversalReason } = operation;
  recordAudit(tx, {
    operatorId,
    action: `cash-desk.${type}`,
    summary: localizeText(
      (language) =>
        `${CASH_OPERATION_NAMES[type][language]}: ${formatMoney(amount, currency, language)}`
    ),
    subjectUserId: userId,
    refId: id,
    detail: reversalReason ?? undefined,
  });
}
