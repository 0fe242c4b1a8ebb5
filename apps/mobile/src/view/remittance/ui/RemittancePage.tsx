import {
  isOpenStatus,
  type Remittance,
  remittanceEndpoints,
} from '@qamariya/contracts/remittances';
import { SECOND_MS } from '@qamariya/contracts/time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { Screen } from '~/shared/ui';
import { ReceiptScreen } from '~/widget/receipt';

import { useMessages } from '../model/messages';
import { useReceipt } from '../model/useReceipt';
import { OpenRemittance } from './OpenRemittance';
import { TrackingCard } from './TrackingCard';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

function EndedRemittance({
  remittance,
  repeatPath,
}: {
  remittance: Remittance;
  repeatPath?: string;
}): ReactNode {
  const receipt = useReceipt(remittance);
  return (
    <ReceiptScreen receipt={receipt} repeatPath={repeatPath}>
      <TrackingCard remittance={remittance} />
    </ReceiptScreen>
  );
}

export function RemittancePage(): ReactNode {
  const t = useMessages();
  const { id } = useLocalSearchParams<{ id: string }>();
  // It is persisted, so that the code can be shown at a branch without a connection.
  const query = useEndpointQuery(
    remittanceEndpoints.get,
    { params: { id } },
    {
      persist: true,
      getPollInterval: (reply) => (reply && isOpenStatus(reply.status) ? POLL_INTERVAL_MS : false),
    }
  );
  const remittance = query.data;

  if (!remittance) {
    return (
      <Screen title={t('title')}>
        <QueryView query={query} />
      </Screen>
    );
  }
  const repeatPath = remittance.receiverPhone === null ? undefined : `/send?repeat=${id}`;
  return isOpenStatus(remittance.status) ? (
    <OpenRemittance
      remittance={remittance}
      repeatPath={repeatPath}
      updatedAt={query.dataUpdatedAt}
    />
  ) : (
    <EndedRemittance remittance={remittance} repeatPath={repeatPath} />
  );
}
