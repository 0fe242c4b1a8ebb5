import { billEndpoints } from '@qamariya/contracts/billing';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { Screen } from '~/shared/ui';

import { getPollInterval } from '../model/getPollInterval';
import { useMessages } from '../model/messages';
import { PaymentReceipt } from './PaymentReceipt';

export function BillReceiptPage(): ReactNode {
  const t = useMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(
    billEndpoints.getBillPayment,
    { params: { id } },
    { getPollInterval }
  );
  if (!query.data)
    return (
      <Screen title={t('title')}>
        <QueryView query={query} />
      </Screen>
    );

  const { status, provider, providerName, accountNo, amount } = query.data;
  return (
    <PaymentReceipt
      payment={query.data}
      title={t(`bill_${status}`, { provider: providerName })}
      accountNo={accountNo}
      repeatPath={`/bills?provider=${provider}&accountNo=${accountNo}&repeatAmount=${amount}`}
    />
  );
}
