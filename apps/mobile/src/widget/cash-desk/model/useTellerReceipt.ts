import type { TellerReceipt } from '@qamariya/contracts/cash-desk';
import { isolateLtr } from '@qamariya/contracts/language';

import { CASH_STATUS_APPEARANCE, useCashReceiptText } from '~/entity/cash-operation';
import type { Receipt } from '~/entity/payment';

import { useMessages, usePayeeIdLabels } from './messages';

/** A receipt leaves the counter, so it shows only the last four characters of the ID number. */
export function useTellerReceipt(operation: TellerReceipt): Receipt {
  const t = useMessages();
  const getIdLabel = usePayeeIdLabels();
  const { getTitle, listRows } = useCashReceiptText();
  const { status, amount, currency, payeeId } = operation;
  const idRows = payeeId
    ? [{ label: getIdLabel(payeeId.type), value: isolateLtr(`•••• ${payeeId.number.slice(-4)}`) }]
    : [];

  return {
    outcome: CASH_STATUS_APPEARANCE[status].outcome,
    title: getTitle(operation),
    amount,
    currency,
    rows: [
      { label: t('customer'), value: operation.customerName },
      ...idRows,
      { label: t('teller'), value: operation.tellerName },
      { label: t('decider'), value: operation.deciderName },
      ...listRows(operation),
    ],
  };
}
