import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastProps } from 'react-native-toast-message';

import { Entrance } from './Entrance';
import { useControlMessages } from './messages';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 3000;
const HEADER_HEIGHT = 68;
/** The library's own animation would slide the toast across the header's buttons. */
const NO_ANIMATION: ToastProps['animationConfig'] = { type: 'timing', duration: 0 };

interface ToastContent {
  message: string;
  onOpen?: () => void;
}

let latestToast: { content: ToastContent; expiresAt: number } | undefined;

/** Only the button takes a tap. Any other tap reaches the screen below. */
function ToastBar({ message, onOpen }: ToastContent): ReactNode {
  const t = useControlMessages();

  function handleOpen(): void {
    latestToast = undefined;
    Toast.hide();
    onOpen?.();
  }

  return (
    <Entrance offsetY={-8} style={{ width: '100%', maxWidth: 480 }} pointerEvents="box-none">
      <View
        role="status"
        pointerEvents="box-none"
        className="mx-5 flex-row items-center rounded-xl bg-ink-900">
        <View pointerEvents="none" className="flex-1 px-5 py-3">
          <Text variant="small" weight="semibold" tone="white">
            {message}
          </Text>
        </View>
        {onOpen && (
          <Touchable onPress={handleOpen} className="min-h-11 justify-center pe-5 ps-1">
            <Text variant="label" tone="mint">
              {t('open')}
            </Text>
          </Touchable>
        )}
      </View>
    </Entrance>
  );
}

const config: ToastConfig = {
  success: ({ isVisible, props }) => isVisible && <ToastBar {...(props as ToastContent)} />,
};

function showLatestToast(): void {
  if (!latestToast) return;
  const remainingMs = latestToast.expiresAt - Date.now();
  if (remainingMs > 0) Toast.show({ props: latestToast.content, visibilityTime: remainingMs });
}

/** Confirms an action briefly. A failure belongs beside its cause, in an `ErrorBanner`. */
export function showToast(message: string, onOpen?: () => void): void {
  latestToast = { content: { message, onOpen }, expiresAt: Date.now() + DURATION_MS };
  AccessibilityInfo.announceForAccessibility(message);
  showLatestToast();
}

/** The app and each overlay have a host. A toast appears in the one that mounted last. */
export function ToastHost(): ReactNode {
  // When an overlay closes, its toast moves to the host below.
  useEffect(() => showLatestToast, []);
  return (
    <Toast
      config={config}
      animationConfig={NO_ANIMATION}
      swipeable={false}
      topOffset={useSafeAreaInsets().top + HEADER_HEIGHT}
    />
  );
}
