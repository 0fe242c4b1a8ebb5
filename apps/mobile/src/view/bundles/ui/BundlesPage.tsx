import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AccountFlow } from '~/widget/bill-account';

import { BundleStep } from './BundleStep';

export function BundlesPage(): ReactNode {
  const params = useLocalSearchParams<{ bundleId?: string }>();
  const [bundleId, setBundleId] = useState(params.bundleId);

  return (
    <AccountFlow
      product="bundles"
      renderPaymentStep={(account, position) => (
        <BundleStep
          position={position}
          account={account}
          bundleId={bundleId}
          onSelect={setBundleId}
        />
      )}
    />
  );
}
