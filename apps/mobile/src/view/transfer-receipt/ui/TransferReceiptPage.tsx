import { isolateText } from '@qamariya/contracts/language';
import { formatPhone, formatReference } from '@qamariya/contracts/text';
import { transferEndpoints, type TransferReceipt } from '@qamariya/contracts/transfers';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { defineMessages, useFormatters, useLanguage } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import { Screen, useCommonMessages } from '~/shared/ui';
import { ReceiptScreen } from '~/widget/receipt';

const useMessages = defineMessages({
  title: { en: 'Transfer', ar: 'تحويل' },
  sent: { en: 'Transferred to {{name}}', ar: 'تم التحويل إلى {{name}}' },
  received: { en: 'Received from {{name}}', ar: 'تحويل وارد من {{name}}' },
  note: { en: 'Note', ar: 'ملاحظة' },
  completed: { en: 'Completed', ar: 'مكتملة' },
});

function getRepeatPath({ recipientPhone, amount, currency }: TransferReceipt): string | undefined {
  if (!recipientPhone) return undefined;
  return `/transfer?phone=${encodeURIComponent(recipientPhone)}&amount=${amount}&currency=${currency}`;
}

export function TransferReceiptPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { formatDateTime } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(transferEndpoints.get, { params: { id } });
  const transfer = query.data;

  if (!transfer)
    return (
      <Screen title={t('title')}>
        <QueryView query={query} />
      </Screen>
    );
  return (
    <ReceiptScreen
      repeatPath={getRepeatPath(transfer)}
      receipt={{
        outcome: 'success',
        title: t(transfer.direction, { name: isolateText(transfer.counterpartyName, language) }),
        amount: transfer.amount,
        currency: transfer.currency,
        rows: [
          {
            label: common('phone'),
            value: transfer.recipientPhone && formatPhone(transfer.recipientPhone),
          },
          { label: t('note'), value: transfer.note },
          { label: common('fee'), value: common('free') },
          { label: common('date'), value: formatDateTime(transfer.createdAt) },
          { label: common('reference'), value: formatReference(transfer.id) },
          { label: common('status'), value: t('completed'), tone: 'brand' },
        ],
      }}
    />
  );
}
