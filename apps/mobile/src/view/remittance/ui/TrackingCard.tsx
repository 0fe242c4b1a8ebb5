import { isolateLtr } from '@qamariya/contracts/language';
import { isOpenStatus, type Remittance } from '@qamariya/contracts/remittances';
import { formatTrackingCode } from '@qamariya/contracts/text';
import type { ReactNode } from 'react';

import { RemittanceTimeline, useRemittanceLabels } from '~/entity/remittance';
import { useFormatters } from '~/shared/i18n';
import { Card, DetailRow, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function TrackingCard({ remittance }: { remittance: Remittance }): ReactNode {
  const t = useMessages();
  const getLabel = useRemittanceLabels();
  const { formatDate } = useFormatters();
  const { status, trackingCode, expiresAt } = remittance;

  return (
    <Card>
      <Text role="heading" variant="label">
        {t('tracking')}
      </Text>
      {!isOpenStatus(status) && (
        <DetailRow label={getLabel('trackingCode')}>
          {isolateLtr(formatTrackingCode(trackingCode))}
        </DetailRow>
      )}
      <RemittanceTimeline remittance={remittance} />
      {expiresAt !== null && (
        <Text variant="caption" tone="muted">
          {t('expiry', { date: formatDate(expiresAt) })}
        </Text>
      )}
    </Card>
  );
}
