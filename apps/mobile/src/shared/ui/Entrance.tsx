import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps, type ViewStyle } from 'react-native';

import { useReducedMotion } from '~/shared/lib';

const DURATION_MS = 220;

interface EntranceProps extends Pick<ViewProps, 'pointerEvents' | 'children'> {
  offsetX?: number;
  offsetY?: number;
  style?: ViewStyle;
}

/** Fades and slides its children in from an offset when it mounts. */
export function Entrance({ offsetX = 0, offsetY = 0, style, ...props }: EntranceProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [progress]);

  const transform = [
    { translateX: progress.interpolate({ inputRange: [0, 1], outputRange: [offsetX, 0] }) },
    { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] }) },
  ];
  return <Animated.View style={[style, { opacity: progress, transform }]} {...props} />;
}
