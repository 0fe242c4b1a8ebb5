import { exchangeEndpoints } from '@qamariya/contracts/exchange';
import { formatReference } from '@qamariya/contracts/text';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRateRows } from '~/entity/rate';
import { useEndpointQuery } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { QueryView } from '~/shared/query';
import { Screen, useCommonMessages } from '~/shared/ui';
import { ReceiptScreen } from '~/widget/receipt';

import { useMessages } from '../model/messages';

export function ExchangeReceiptPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatDateTime, formatMoney } = useFormatters();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(exchangeEndpoints.get, { params: { id } });
  const rateRows = useRateRows(query.data);
  if (!query.data)
    return (
      <Screen title={t('title')}>
        <QueryView query={query} />
      </Screen>
    );

  const { fromAmount, fromCurrency, toAmount, toCurrency, createdAt } = query.data;
  return (
    <ReceiptScreen
      repeatPath={`/exchange?from=${fromCurrency}&to=${toCurrency}&amount=${fromAmount}`}
      receipt={{
        outcome: 'success',
        title: t('receiptTitle'),
        amount: toAmount,
        currency: toCurrency,
        rows: [
          { label: t('paid'), value: formatMoney(fromAmount, fromCurrency) },
          ...rateRows,
          { label: common('date'), value: formatDateTime(createdAt) },
          { label: common('reference'), value: formatReference(id) },
          { label: common('status'), value: t('completed'), tone: 'brand' },
        ],
      }}
    />
  );
}
