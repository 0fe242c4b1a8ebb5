import type { Remittance } from '@qamariya/contracts/remittances';
import { router } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TrackingCode, useRemittanceLabels } from '~/entity/remittance';
import { useIsOnline } from '~/shared/api';
import { ErrorBanner, OfflineBanner } from '~/shared/query';
import { Banner, Button, Text } from '~/shared/ui';
import { ReceiptScreen } from '~/widget/receipt';

import { useMessages } from '../model/messages';
import { useCancellation } from '../model/useCancellation';
import { useReceipt } from '../model/useReceipt';
import { TrackingCard } from './TrackingCard';

interface OpenRemittanceProps {
  remittance: Remittance;
  repeatPath: string | undefined;
  updatedAt: number;
}

function NameToPassOn({ name }: { name: string }): ReactNode {
  const t = useMessages();
  return (
    <View className="rounded-xl bg-amber-50 px-3.5 py-2">
      <Text variant="caption" tone="amber" align="center">
        {t('passOnName')}
      </Text>
      <Text variant="label" align="center" selectable>
        {name}
      </Text>
    </View>
  );
}

/** A remittance that is not paid yet: its code, and what its sender or receiver can do next. */
export function OpenRemittance({
  remittance,
  repeatPath,
  updatedAt,
}: OpenRemittanceProps): ReactNode {
  const t = useMessages();
  const getLabel = useRemittanceLabels();
  const isOnline = useIsOnline();
  const receipt = useReceipt(remittance);
  const cancellation = useCancellation(remittance);
  const { trackingCode } = remittance;
  const isSender = remittance.direction === 'sent';
  const canCollect = !isSender && !remittance.isOutbound;

  function renderNotice(): ReactNode {
    if (!isSender) return null;
    if (remittance.cancelRequestedAt !== null)
      return <Banner tone="amber" title={t('cancelRequested')} message={cancellation.effect} />;
    return cancellation.error ? (
      <ErrorBanner error={cancellation.error} />
    ) : (
      <NameToPassOn name={remittance.senderName} />
    );
  }

  return (
    <ReceiptScreen
      receipt={receipt}
      repeatPath={repeatPath}
      highlight={<TrackingCode code={trackingCode} />}
      highlightText={`${getLabel('trackingCode')}: ${trackingCode}`}
      notice={
        <>
          <OfflineBanner updatedAt={updatedAt} />
          {renderNotice()}
        </>
      }
      mainAction={
        canCollect && (
          <Button
            label={t('collect')}
            icon={ArrowDownLeft}
            onPress={() => router.replace(`/receive?code=${trackingCode}`)}
          />
        )
      }
      secondaryAction={
        remittance.actions.length > 0 && (
          <Button
            label={t('cancel')}
            variant="dangerText"
            compact
            disabled={!isOnline}
            loading={cancellation.isPending}
            onPress={cancellation.confirmAndCancel}
          />
        )
      }>
      <TrackingCard remittance={remittance} />
    </ReceiptScreen>
  );
}
