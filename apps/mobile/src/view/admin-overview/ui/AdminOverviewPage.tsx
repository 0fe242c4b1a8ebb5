import { booksEndpoints } from '@qamariya/contracts/books';
import { MINUTE_MS } from '@qamariya/contracts/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LedgerCheckRow } from '~/entity/books';
import { queryClient, useEndpointQuery } from '~/shared/api';
import { AdminScreen } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { DailyCharts } from './DailyCharts';
import { SectionGroups } from './SectionGroups';
import { SetupChecklist } from './SetupChecklist';

export function AdminOverviewPage(): ReactNode {
  const t = useMessages();
  const checks = useEndpointQuery(
    booksEndpoints.listChecks,
    { query: { limit: 1 } },
    { getPollInterval: () => 5 * MINUTE_MS }
  ).data;

  return (
    <AdminScreen title={t('title')} onRefresh={() => queryClient.invalidateQueries()}>
      <View className="gap-3">
        <SetupChecklist />
        <DailyCharts />
        {checks && (
          <View className="rounded-2xl border border-ink-100 px-4 py-1">
            <LedgerCheckRow
              check={checks.items[0]}
              onPress={() => router.push('/admin/books?report=checks')}
            />
          </View>
        )}
      </View>
      <SectionGroups />
    </AdminScreen>
  );
}
