import { useIsFocused } from 'expo-router';
import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import { type RefObject, useEffect, useState } from 'react';
import { AppState, useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MEASURE_INTERVAL_MS = 300;

/** Tests whether at least half of a view is between the status bar and the tab bar of the active app. */
export function useIsOnScreen(viewRef: RefObject<View | null>): boolean {
  const isFocused = useIsFocused();
  const minY = useSafeAreaInsets().top;
  const maxY = useWindowDimensions().height - useBottomTabBarHeight();
  const [isInViewport, setIsInViewport] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(() => {
      viewRef.current?.measureInWindow((_x, y, _width, height) => {
        const centerY = y + height / 2;
        setIsInViewport(AppState.currentState === 'active' && centerY > minY && centerY < maxY);
      });
    }, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, minY, maxY, viewRef]);

  return isFocused && isInViewport;
}
