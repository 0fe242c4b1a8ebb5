import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { useControlMessages } from './messages';
import { Text } from './Text';

export function ReleaseNumber(): ReactNode {
  const t = useControlMessages();
  return (
    <Text variant="caption" tone="muted" align="center">
      {t('version', { version: Constants.expoConfig?.version ?? '' })}
    </Text>
  );
}
