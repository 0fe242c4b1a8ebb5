import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BACKGROUND_CLASSES, type Tone } from '~/shared/theme';

import { Text } from './Text';

/** A figure with its label. Tiles share the width of their row. */
export function StatTile({
  value,
  label,
  tone = 'ink',
}: {
  value: string | number;
  label: string;
  tone?: Tone;
}): ReactNode {
  return (
    <View className={clsx('flex-1 rounded-2xl px-3 py-2.5', BACKGROUND_CLASSES[tone])}>
      <Text variant="heading" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
