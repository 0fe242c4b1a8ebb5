import { isolateText } from '@qamariya/contracts/language';
import {
  isRefundedStatus,
  type Remittance,
  REMITTANCE_STATUS_NAMES,
} from '@qamariya/contracts/remittances';
import { getFirstName, maskName } from '@qamariya/contracts/text';

import type { Receipt } from '~/entity/payment';
import { REMITTANCE_STATUS_TONES, useRemittanceLabels } from '~/entity/remittance';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { useCommonMessages } from '~/shared/ui';

import { useMessages, useSenderTitles } from './messages';

function getOutcome({ status, direction }: Remittance): Receipt['outcome'] {
  if (isRefundedStatus(status)) return 'failure';
  const isDelivered = status === 'paid' || (status === 'available' && direction === 'sent');
  return isDelivered ? 'success' : 'pending';
}

/** The receipt is shared, so it never holds the sender's full name while the code is shown. */
export function useReceipt(remittance: Remittance): Receipt {
  const t = useMessages();
  const common = useCommonMessages();
  const getLabel = useRemittanceLabels();
  const getSenderTitle = useSenderTitles();
  const language = useLanguage();
  const { formatMoney, formatDateTime } = useFormatters();
  const { status, amount, fee, currency, senderName, receiverName } = remittance;

  const isSender = remittance.direction === 'sent';
  const isReceiverErased = remittance.receiverPhone === null;
  const shortName = isReceiverErased ? receiverName : getFirstName(receiverName);
  const senderRows = [
    { label: getLabel('sender'), value: isolateText(maskName(senderName), language) },
    isRefundedStatus(status)
      ? { label: t('refunded'), value: formatMoney(amount + fee, currency) }
      : { label: common('fee'), value: formatMoney(fee, currency) },
  ];

  return {
    outcome: getOutcome(remittance),
    title: isSender
      ? getSenderTitle(status, { name: isolateText(shortName, language) })
      : t('receiverTitle', { name: isolateText(senderName, language) }),
    amount,
    currency,
    rows: [
      { label: getLabel('receiver'), value: receiverName },
      ...(isSender ? senderRows : []),
      { label: getLabel('network'), value: remittance.partnerName?.[language] },
      { label: getLabel('partnerReference'), value: remittance.partnerReference },
      { label: t('paidTo'), value: remittance.collectorName },
      { label: t('paidAt'), value: remittance.payoutBranchName },
      { label: common('reason'), value: remittance.refundReason },
      { label: common('date'), value: formatDateTime(remittance.createdAt) },
      {
        label: common('status'),
        value: REMITTANCE_STATUS_NAMES[status][language],
        tone: REMITTANCE_STATUS_TONES[status],
      },
    ],
  };
}
