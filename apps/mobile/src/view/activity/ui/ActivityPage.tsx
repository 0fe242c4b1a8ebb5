import {
  ACTIVITY_STATUSES,
  ACTIVITY_TYPES,
  type ActivityStatus,
  type ActivityType,
} from '@qamariya/contracts/activity';
import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  ActivityRow,
  NoActivity,
  useActivity,
  useActivityStatusLabels,
  useActivityTypeLabels,
} from '~/entity/activity';
import { defineMessages } from '~/shared/i18n';
import { PagedList } from '~/shared/query';
import { ChipGroup, EmptyState, IconButton, Screen, useCommonMessages } from '~/shared/ui';

const useMessages = defineMessages({
  title: { en: 'Activity', ar: 'العمليات' },
  statement: { en: 'Statement', ar: 'كشف حساب' },
  type: { en: 'Type', ar: 'النوع' },
  anyStatus: { en: 'Any status', ar: 'كل الحالات' },
  clearFilters: { en: 'Clear filters', ar: 'إزالة التصفية' },
});

export function ActivityPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const getTypeLabel = useActivityTypeLabels();
  const getStatusLabel = useActivityStatusLabels();
  const [filters, setFilters] = useState<{ type?: ActivityType; status?: ActivityStatus }>({});
  const activity = useActivity(filters);

  return (
    <Screen
      title={t('title')}
      topLevel
      scroll={false}
      actions={
        <IconButton
          icon={FileSpreadsheet}
          label={t('statement')}
          onPress={() => router.push('/statement')}
        />
      }>
      <View className="px-5 pb-1">
        <ChipGroup
          label={t('type')}
          layout="scroll"
          options={[
            { value: undefined, label: common('all') },
            ...ACTIVITY_TYPES.map((value) => ({ value, label: getTypeLabel(value) })),
          ]}
          value={filters.type}
          onChange={(type) => setFilters({ ...filters, type })}
        />
        <ChipGroup
          label={common('status')}
          layout="scroll"
          options={[
            { value: undefined, label: t('anyStatus') },
            ...ACTIVITY_STATUSES.map((value) => ({ value, label: getStatusLabel(value) })),
          ]}
          value={filters.status}
          onChange={(status) => setFilters({ ...filters, status })}
        />
      </View>
      <PagedList
        query={activity}
        getKey={(item) => item.kind + item.id}
        renderItem={(item) => <ActivityRow item={item} />}
        empty={
          filters.type || filters.status ? (
            <EmptyState
              title={common('noMatches')}
              action={{ label: t('clearFilters'), onPress: () => setFilters({}) }}
            />
          ) : (
            <NoActivity />
          )
        }
      />
    </Screen>
  );
}
