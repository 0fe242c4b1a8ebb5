import { booksEndpoints, type DayFigures } from '@qamariya/contracts/books';
import type { Currency } from '@qamariya/contracts/money';
import { MINUTE_MS } from '@qamariya/contracts/time';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useEndpointQuery } from '~/shared/api';
import { CurrencyChips } from '~/shared/form';
import { useFormatters } from '~/shared/i18n';
import { useIsWide } from '~/shared/lib';
import { OfflineBanner, QueryView } from '~/shared/query';
import { Amount, BarChart, Card, SkeletonCard, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

interface ChartCardProps {
  measure: 'volume' | 'income';
  days: readonly DayFigures[];
  currency: Currency;
}

function ChartCard({ measure, days, currency }: ChartCardProps): ReactNode {
  const t = useMessages();
  const isWide = useIsWide();
  const { formatDate, formatMoney } = useFormatters();
  const bars = days.map((day) => ({ label: formatDate(day.date, 'D MMM'), value: day[measure] }));
  const maxValue = Math.max(...bars.map((bar) => bar.value));

  return (
    <Card role="group" aria-label={t(measure)} className="grow basis-64">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="small" weight="semibold" tone="muted">
            {t(measure)}
          </Text>
          <Text variant="caption" tone="muted">
            {t('yesterday', { amount: formatMoney(bars.at(-2)?.value ?? 0, currency) })}
          </Text>
        </View>
        <Amount
          amount={bars.at(-1)?.value ?? 0}
          currency={currency}
          variant={isWide ? 'title' : 'heading'}
        />
      </View>
      <BarChart
        label={t('chart', { date: bars[0]?.label ?? '', amount: formatMoney(maxValue, currency) })}
        bars={bars}
        height={isWide ? 64 : 36}
      />
    </Card>
  );
}

export function DailyCharts(): ReactNode {
  const [currency, setCurrency] = useState<Currency>('YER');
  const query = useEndpointQuery(
    booksEndpoints.getDailyFigures,
    {},
    { getPollInterval: () => MINUTE_MS }
  );

  return (
    <QueryView query={query} skeleton={<SkeletonCard className="h-60 rounded-2xl" />}>
      {(daysByCurrency) => (
        <View className="gap-2">
          <OfflineBanner updatedAt={query.dataUpdatedAt} />
          <CurrencyChips value={currency} onChange={setCurrency} />
          <View className="flex-row flex-wrap gap-3">
            <ChartCard measure="volume" days={daysByCurrency[currency]} currency={currency} />
            <ChartCard measure="income" days={daysByCurrency[currency]} currency={currency} />
          </View>
        </View>
      )}
    </QueryView>
  );
}
