import { type Courier, dispatchEndpoints } from '@qamariya/contracts/delivery';
import { formatAmount } from '@qamariya/contracts/money';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  DutyBadge,
  useDeliveryMessages,
  useWorkAreaFormatter,
  VEHICLE_ICONS,
} from '~/entity/delivery';
import { useEndpointList } from '~/shared/api';
import { useFormatters } from '~/shared/i18n';
import { useDebouncedValue } from '~/shared/lib';
import { PagedList } from '~/shared/query';
import { Badge, EmptyState, ListRow, SearchField, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface CourierListProps {
  selectedId?: string | null;
  /** The courier who has the job that is being assigned. */
  currentId?: string | null;
  pollIntervalMs?: number;
  onSelect: (courier: Courier) => void;
}

export function CourierList({
  selectedId,
  currentId,
  pollIntervalMs,
  onSelect,
}: CourierListProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const deliveryText = useDeliveryMessages();
  const formatWorkArea = useWorkAreaFormatter();
  const { formatMoney } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const couriers = useEndpointList(
    dispatchEndpoints.listCouriers,
    { query: { q: useDebouncedValue(searchText) } },
    { pollIntervalMs }
  );

  function describeCourier({ governorates, openJobCount, cashInHand, cashLimit }: Courier): string {
    const cash = t('cash', {
      amount: formatAmount(cashInHand, 'YER'),
      limit: formatMoney(cashLimit),
    });
    return `${t('openJobs', { count: openJobCount })} · ${formatWorkArea(governorates)}\n${cash}`;
  }

  return (
    <>
      <View className="px-5 pb-1">
        <SearchField
          label={deliveryText('searchCouriers')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <PagedList
        query={couriers}
        getKey={(courier) => courier.id}
        renderItem={(courier) => (
          <ListRow
            icon={VEHICLE_ICONS[courier.vehicle]}
            tone="sky"
            title={courier.fullName}
            subtitle={describeCourier(courier)}
            trailing={
              courier.id === currentId ? (
                <Badge label={t('current')} tone="sky" />
              ) : (
                <DutyBadge courier={courier} />
              )
            }
            selected={courier.id === selectedId}
            onPress={() => onSelect(courier)}
          />
        )}
        empty={<EmptyState title={searchText ? common('noMatches') : t('noCouriers')} />}
      />
    </>
  );
}
