import type { Courier } from '@qamariya/contracts/delivery';
import type { ReactNode } from 'react';

import { Badge } from '~/shared/ui';

import { useDeliveryMessages } from '../model/messages';

export function DutyBadge({ courier }: { courier: Courier }): ReactNode {
  const t = useDeliveryMessages();
  if (courier.status === 'suspended') return <Badge label={t('suspended')} tone="ruby" />;
  return courier.onDuty ? (
    <Badge label={t('onDuty')} tone="brand" />
  ) : (
    <Badge label={t('offDuty')} tone="ink" />
  );
}
