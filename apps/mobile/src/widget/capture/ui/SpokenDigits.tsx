import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DirectionView, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function SpokenDigits({ digits }: { digits: string }): ReactNode {
  const t = useMessages();
  return (
    <DirectionView
      accessible
      role="img"
      aria-label={`${t('spokenDigits')}: ${[...digits].join(' ')}`}
      direction="ltr"
      className="flex-row justify-center gap-2">
      {[...digits].map((digit, index) => (
        <View key={index} className="w-14 rounded-xl bg-brand-50 py-1.5">
          <Text variant="title" tone="brand" align="center">
            {digit}
          </Text>
        </View>
      ))}
    </DirectionView>
  );
}
