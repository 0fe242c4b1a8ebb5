import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '~/shared/theme';

import { Button } from './Button';
import { Mark } from './Mark';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  markColor?: string;
  /** Says what to do next. */
  message?: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({
  title,
  message,
  action,
  markColor = colors.brand[100],
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-1 px-6 py-9">
      <Mark width={104} color={markColor} />
      <Text variant="label" align="center" className="mt-3">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" tone="muted" align="center" className="max-w-xs">
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="secondary" compact className="mt-3" />}
    </View>
  );
}
