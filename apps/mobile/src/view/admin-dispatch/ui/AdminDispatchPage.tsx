import { BOARD_VIEWS, type BoardView, dispatchEndpoints } from '@qamariya/contracts/delivery';
import { SECOND_MS } from '@qamariya/contracts/time';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useEndpointQuery } from '~/shared/api';
import { useIsWide } from '~/shared/lib';
import { AdminScreen, ChipGroup, Text, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { BoardJobList } from './BoardJobList';
import { CourierList } from './CourierList';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

export function AdminDispatchPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const isWide = useIsWide();
  const [selectedTab, setSelectedTab] = useState<BoardView | 'couriers'>('active');
  const counts = useEndpointQuery(
    dispatchEndpoints.countJobs,
    {},
    { getPollInterval: () => POLL_INTERVAL_MS }
  ).data;

  // A wide window always shows the couriers, so it has no tab for them.
  const tab = isWide && selectedTab === 'couriers' ? 'active' : selectedTab;
  const viewOptions = BOARD_VIEWS.map((view) => ({
    value: view,
    label: counts ? `${t(view)} · ${counts[view]}` : t(view),
  }));
  const courierOptions = isWide ? [] : [{ value: 'couriers' as const, label: t('couriers') }];
  const courierList = (
    <CourierList
      pollIntervalMs={POLL_INTERVAL_MS}
      onSelect={({ id }) => router.push(`/admin/couriers?case=${id}`)}
    />
  );

  return (
    <AdminScreen title={t('title')} scroll={false}>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <View className="px-5 pb-1">
            <ChipGroup
              label={common('status')}
              options={[...viewOptions, ...courierOptions]}
              value={tab}
              onChange={setSelectedTab}
            />
          </View>
          {tab === 'couriers' ? (
            courierList
          ) : (
            <BoardJobList view={tab} pollIntervalMs={POLL_INTERVAL_MS} />
          )}
        </View>
        {isWide && (
          <>
            <View className="w-px bg-ink-100" />
            <View className="w-[400px]">
              <Text role="heading" variant="label" className="px-5 py-3">
                {t('couriers')}
              </Text>
              {courierList}
            </View>
          </>
        )}
      </View>
    </AdminScreen>
  );
}
