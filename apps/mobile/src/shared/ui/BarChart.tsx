import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MIN_BAR_HEIGHT = 4;

interface BarChartProps {
  /** Summarizes the chart for screen readers. */
  label: string;
  /** Oldest first. The last bar is highlighted, and the first and last labels are shown. */
  bars: readonly { label: string; value: number }[];
  height?: number;
}

export function BarChart({ label, bars, height = 84 }: BarChartProps): ReactNode {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View accessible role="img" aria-label={label} className="gap-1">
      <View
        className={clsx('flex-row items-end', bars.length > 16 ? 'gap-0.5' : 'gap-1.5')}
        style={{ height }}>
        {bars.map((bar, index) => (
          <View
            key={index}
            className={clsx(
              'flex-1 rounded-md',
              index === bars.length - 1 ? 'bg-brand-600' : 'bg-brand-100'
            )}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (bar.value / maxValue) * height) }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption" tone="muted">
          {bars[0]?.label}
        </Text>
        <Text variant="caption" tone="muted">
          {bars.at(-1)?.label}
        </Text>
      </View>
    </View>
  );
}
