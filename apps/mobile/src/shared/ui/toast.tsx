import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';

import { Text } from './Text';

const DURATION_MS = 3000;

let latestToast: { params: ToastShowParams; expiresAt: number } | undefined;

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

function showLatestToast(): void {
  if (!latestToast) return;
  const remainingMs = latestToast.expiresAt - Date.now();
  if (remainingMs > 0) Toast.show({ ...latestToast.params, visibilityTime: remainingMs });
}

/** Confirms an action briefly. A failure belongs beside its cause, in an `ErrorBanner`. */
export function showToast(message: string, onPress = (): void => Toast.hide()): void {
  latestToast = { params: { text1: message, onPress }, expiresAt: Date.now() + DURATION_MS };
  showLatestToast();
}

/** The app and each overlay have a host. A toast appears in the one that mounted last. */
export function ToastHost(): ReactNode {
  // When an overlay closes, its toast moves to the host below.
  useEffect(() => showLatestToast, []);
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 12} />;
}
