import type { Courier } from '@qamariya/contracts/delivery';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatTile } from '~/shared/ui';

import { useDeliveryMessages } from '../model/messages';

export function CourierStats({ courier }: { courier: Courier }): ReactNode {
  const t = useDeliveryMessages();
  return (
    <View className="flex-row gap-2">
      <StatTile value={courier.deliveredCount} label={t('deliveries')} />
      <StatTile value={courier.openJobCount} label={t('openJobs')} />
      <StatTile
        value={courier.rating?.toFixed(1) ?? '—'}
        label={t('rating', { total: courier.ratingCount })}
      />
    </View>
  );
}
