import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View className="mb-1 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="label" className="shrink">
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} className="-my-2.5 min-h-11 min-w-11 justify-center">
            <Text variant="small" weight="semibold" tone="brand" align="end">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}
