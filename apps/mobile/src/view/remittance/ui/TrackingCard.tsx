import { isOpenStatus, type Remittance } from '@qamariya/contracts/remittances';
import { formatPhone, formatTrackingCode } from '@qamariya/contracts/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CopyCodeButton, RemittanceTimeline, useRemittanceLabels } from '~/entity/remittance';
import { useFormatters } from '~/shared/i18n';
import { Card, DetailRow, Divider, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function TrackingCard({ remittance }: { remittance: Remittance }): ReactNode {
  const t = useMessages();
  const getLabel = useRemittanceLabels();
  const { formatDate } = useFormatters();
  const { status, trackingCode, receiverPhone, expiresAt } = remittance;

  return (
    <Card>
      <Text role="heading" variant="label">
        {t('tracking')}
      </Text>
      {!isOpenStatus(status) && (
        <DetailRow label={getLabel('trackingCode')}>
          <View className="-my-2 -me-3 flex-row items-center">
            <Text variant="small" weight="semibold" ltr>
              {formatTrackingCode(trackingCode)}
            </Text>
            <CopyCodeButton code={trackingCode} />
          </View>
        </DetailRow>
      )}
      {receiverPhone !== null && (
        <DetailRow label={getLabel('receiverPhone')}>{formatPhone(receiverPhone)}</DetailRow>
      )}
      <Divider />
      <RemittanceTimeline remittance={remittance} />
      {expiresAt !== null && (
        <Text variant="caption" tone="muted">
          {t('expiry', { date: formatDate(expiresAt) })}
        </Text>
      )}
    </Card>
  );
}
