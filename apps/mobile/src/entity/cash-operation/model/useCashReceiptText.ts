import { CASH_OPERATION_NAMES, type CashReceipt } from '@qamariya/contracts/cash-desk';
import { formatReference } from '@qamariya/contracts/text';

import { useFormatters, useLanguage } from '~/shared/i18n';
import type { Tone } from '~/shared/theme';
import { useCommonMessages } from '~/shared/ui';

import { CASH_STATUS_APPEARANCE } from './appearance';
import { useCashStatusLabels, useCompletedTitles, useMessages } from './messages';

interface CashReceiptText {
  getTitle: (receipt: CashReceipt) => string;
  listRows: (receipt: CashReceipt) => { label: string; value: string | null; tone?: Tone }[];
}

/** The wording that the customer's and the teller's receipts share. */
export function useCashReceiptText(): CashReceiptText {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const getCompletedTitle = useCompletedTitles();
  const getStatusLabel = useCashStatusLabels();
  const { formatDateTime } = useFormatters();

  return {
    getTitle: ({ type, status }) =>
      status === 'completed' ? getCompletedTitle(type) : CASH_OPERATION_NAMES[type][language],
    listRows({ id, type, status, branchName, reason, effectiveAt }) {
      const isOpenVoucher = type === 'withdrawal' && status === 'pending';
      return [
        { label: t('branch'), value: branchName },
        { label: common('reason'), value: reason },
        { label: common('date'), value: formatDateTime(effectiveAt) },
        { label: common('reference'), value: formatReference(id) },
        {
          label: common('status'),
          value: getStatusLabel(isOpenVoucher ? 'readyToCollect' : status),
          tone: CASH_STATUS_APPEARANCE[status].tone,
        },
      ];
    },
  };
}
