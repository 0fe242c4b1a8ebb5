import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Text } from './Text';

const config: ToastConfig = {
  success: ({ text1, isVisible, onPress }) =>
    isVisible && (
      <View role="status" aria-live="polite" className="mx-5 max-w-md rounded-2xl bg-ink-900">
        <Text
          variant="small"
          weight="semibold"
          tone="white"
          align="center"
          onPress={onPress}
          className="px-5 py-3">
          {text1}
        </Text>
      </View>
    ),
};

/** Confirms an action briefly. A failure belongs beside its cause, in an `ErrorBanner`. */
export function showToast(message: string, onPress = (): void => Toast.hide()): void {
  Toast.show({ text1: message, onPress, visibilityTime: 3000 });
}

export function ToastHost(): ReactNode {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 12} />;
}
