import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_SHORT_VALUE_LENGTH = 12;

interface DetailRowProps {
  label: string;
  /** A string is styled as a value. Any other node, such as `Amount`, is shown as it is. */
  children: ReactNode;
  emphasized?: boolean;
}

export function DetailRow({ label, children, emphasized }: DetailRowProps): ReactNode {
  const isValueShort = typeof children !== 'string' || children.length <= MAX_SHORT_VALUE_LENGTH;
  return (
    <View className="flex-row items-center justify-between gap-4">
      <Text
        variant={emphasized ? 'label' : 'small'}
        tone={emphasized ? 'ink' : 'muted'}
        className={isValueShort ? 'flex-1' : 'max-w-[55%] shrink-0'}>
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text
          variant="small"
          weight="semibold"
          align="end"
          className={isValueShort ? 'shrink-0' : 'flex-1'}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}
