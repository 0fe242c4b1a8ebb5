import type { adEndpoints } from '@qamariya/contracts/ads';
import type { EndpointReply } from '@qamariya/contracts/http';
import { isolateLtr } from '@qamariya/contracts/language';
import { formatCount } from '@qamariya/contracts/money';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFormatters } from '~/shared/i18n';
import { BarChart, Card, ChipGroup, StatTile, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

const COUNTERS = ['impressions', 'clicks'] as const;

export function AdStatistics({ ad }: { ad: EndpointReply<typeof adEndpoints.get> }): ReactNode {
  const t = useMessages();
  const { formatDate } = useFormatters();
  const [counter, setCounter] = useState<(typeof COUNTERS)[number]>('impressions');

  const clickPercent = ad.impressions === 0 ? 0 : (ad.clicks / ad.impressions) * 100;
  const bars = ad.days.map((day) => ({
    label: formatDate(day.date, 'D MMM'),
    value: day[counter],
  }));
  const [highestBar] = [...bars].sort((first, second) => second.value - first.value);
  const summary = highestBar?.value
    ? t('bestDay', { total: formatCount(highestBar.value), date: highestBar.label })
    : t('noCounts');

  return (
    <>
      <View className="flex-row gap-2">
        <StatTile tone="brand" label={t('impressions')} value={formatCount(ad.impressions)} />
        <StatTile tone="sky" label={t('clicks')} value={formatCount(ad.clicks)} />
        <StatTile
          tone="amber"
          label={t('clickRate')}
          value={isolateLtr(`${Number(clickPercent.toFixed(1))}%`)}
        />
      </View>
      {bars.length > 1 && (
        <Card>
          <ChipGroup
            label={t('byDay')}
            options={COUNTERS.map((value) => ({ value, label: t(value) }))}
            value={counter}
            onChange={setCounter}
          />
          <BarChart label={t('byDay')} bars={bars} />
          <Text variant="small" tone="muted">
            {summary}
          </Text>
        </Card>
      )}
    </>
  );
}
