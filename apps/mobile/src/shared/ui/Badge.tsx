import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BACKGROUND_CLASSES, type Tone } from '~/shared/theme';

import { Text } from './Text';

export function Badge({
  label,
  tone,
  className,
}: {
  label: string;
  tone: Tone;
  className?: string;
}): ReactNode {
  return (
    <View className={clsx('rounded-full px-2.5 py-1', BACKGROUND_CLASSES[tone], className)}>
      <Text variant="caption" weight="semibold" tone={tone} align="center">
        {label}
      </Text>
    </View>
  );
}
