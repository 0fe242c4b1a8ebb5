import { type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from '~/shared/lib';

const PRESSED_SCALE = 0.96;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => unknown;
}

/** The base of every control: a button role and visible feedback while pressed. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useReducedMotion() ? 1 : PRESSED_SCALE;
  return (
    <Pressable
      role={role}
      onPress={() => onPress?.()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && { opacity: 0.8, transform: [{ scale }] }]}
      {...props}
    />
  );
}
