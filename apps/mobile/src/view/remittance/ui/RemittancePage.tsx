import {
  isOpenStatus,
  type Remittance,
  remittanceEndpoints,
} from '@qamariya/contracts/remittances';
import { SECOND_MS } from '@qamariya/contracts/time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TrackingCode, useRemittanceLabels } from '~/entity/remittance';
import { useEndpointQuery } from '~/shared/api';
import { QueryView } from '~/shared/query';
import { Screen } from '~/shared/ui';
import { ReceiptScreen } from '~/widget/receipt';

import { useMessages } from '../model/messages';
import { useReceipt } from '../model/useReceipt';
import { CancelControl } from './CancelControl';
import { NextStep } from './NextStep';
import { TrackingCard } from './TrackingCard';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

function RemittanceReceipt({ remittance }: { remittance: Remittance }): ReactNode {
  const getLabel = useRemittanceLabels();
  const receipt = useReceipt(remittance);
  const { id, trackingCode } = remittance;
  const isSender = remittance.direction === 'sent';
  const repeatPath =
    isSender && remittance.receiverPhone !== null ? `/send?repeat=${id}` : undefined;

  // The keys differ so that the screen scrolls back to the outcome when the remittance ends.
  if (!isOpenStatus(remittance.status)) {
    return (
      <ReceiptScreen key="ended" receipt={receipt} repeatPath={repeatPath}>
        <TrackingCard remittance={remittance} />
      </ReceiptScreen>
    );
  }
  return (
    <ReceiptScreen
      key="open"
      receipt={receipt}
      repeatPath={repeatPath}
      highlight={<TrackingCode code={trackingCode} />}
      highlightText={`${getLabel('trackingCode')}: ${trackingCode}`}
      notice={<NextStep remittance={remittance} />}>
      <TrackingCard remittance={remittance} />
      {isSender && <CancelControl remittance={remittance} />}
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

  if (query.data) return <RemittanceReceipt remittance={query.data} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query} />
    </Screen>
  );
}
