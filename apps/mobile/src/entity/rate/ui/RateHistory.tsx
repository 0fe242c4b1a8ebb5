import {
  FOREIGN_CURRENCIES,
  type ForeignCurrency,
  formatRate,
  MAX_HISTORY_DAYS,
  type RateHistoryDay,
} from '@qamariya/contracts/rates';
import { addDays } from '@qamariya/contracts/time';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { QueryView } from '~/shared/query';
import { Card, ChipGroup, EmptyState, Text, useCommonMessages } from '~/shared/ui';

import type { RateHistoryQuery } from '../api/useRates';
import { useMessages } from '../model/messages';
import { RateChart } from './RateChart';

const PERIODS = [
  { name: 'week', dayCount: 7 },
  { name: 'month', dayCount: 30 },
  { name: 'quarter', dayCount: MAX_HISTORY_DAYS },
] as const;

function takeLatestDays(days: RateHistoryDay[], dayCount: number): RateHistoryDay[] {
  const lastDay = days.at(-1);
  return lastDay ? days.filter(({ date }) => date > addDays(lastDay.date, -dayCount)) : [];
}

function getTrend(from: number, to: number): 'rose' | 'fell' | 'unchanged' {
  if (from === to) return 'unchanged';
  return to > from ? 'rose' : 'fell';
}

function PeriodView({
  currency,
  days,
}: {
  currency: ForeignCurrency;
  days: RateHistoryDay[];
}): ReactNode {
  const t = useMessages();
  const [from, ...laterRates] = days.map(({ quotes }) => quotes[currency].buy);
  const to = laterRates.at(-1);
  if (from === undefined || to === undefined) {
    return <EmptyState title={t('noHistory')} message={t('noHistoryHint')} />;
  }
  return (
    <>
      <Text variant="small" tone="muted">
        {t(getTrend(from, to), { from: formatRate(from), to: formatRate(to) })}
      </Text>
      <RateChart currency={currency} days={days} />
    </>
  );
}

export function RateHistory({ query }: { query: RateHistoryQuery }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const [currency, setCurrency] = useState<ForeignCurrency>('USD');
  const [dayCount, setDayCount] = useState(30);

  return (
    <Card className="py-2">
      <View className="-mb-2 flex-row flex-wrap items-center justify-between">
        <Text role="heading" variant="label">
          {t('history')}
        </Text>
        <ChipGroup
          label={common('currency')}
          options={FOREIGN_CURRENCIES.map((value) => ({ value, label: t(value) }))}
          value={currency}
          onChange={setCurrency}
        />
      </View>
      <QueryView query={query}>
        {({ items }) => <PeriodView currency={currency} days={takeLatestDays(items, dayCount)} />}
      </QueryView>
      <ChipGroup
        label={t('period')}
        layout="center"
        options={PERIODS.map((period) => ({ value: period.dayCount, label: t(period.name) }))}
        value={dayCount}
        onChange={setDayCount}
      />
    </Card>
  );
}
