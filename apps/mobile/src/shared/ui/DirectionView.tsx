import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** Lays out its children in a fixed direction, such as `ltr` for a keypad. */
export function DirectionView({
  direction,
  ...props
}: Omit<ViewProps, 'style'> & { direction: 'ltr' | 'rtl' }): ReactNode {
  const directionProps = Platform.OS === 'web' ? { dir: direction } : { style: { direction } };
  return <View {...directionProps} {...props} />;
}
