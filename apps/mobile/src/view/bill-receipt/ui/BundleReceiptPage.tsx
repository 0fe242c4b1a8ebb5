import { billEndpoints } from '@qamariya/contracts/billing';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { Screen } from '~/shared/ui';

import { getPollInterval } from '../model/getPollInterval';
import { useMessages } from '../model/messages';
import { PaymentReceipt } from './PaymentReceipt';

export function BundleReceiptPage(): ReactNode {
  const t = useMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpointQuery(
    billEndpoints.getBundlePurchase,
    { params: { id } },
    { getPollInterval }
  );
  if (!query.data)
    return (
      <Screen title={t('title')}>
        <QueryView query={query} />
      </Screen>
    );

  const { status, provider, bundleId, bundleName, number, expiresAt } = query.data;
  return (
    <PaymentReceipt
      payment={query.data}
      title={t(`bundle_${status}`, { bundle: bundleName })}
      accountNo={number}
      expiresAt={expiresAt}
      repeatPath={`/bundles?provider=${provider}&accountNo=${number}&bundleId=${bundleId}`}
    />
  );
}
