import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '~/shared/keyboard';

import { Entrance } from './Entrance';
import { IconButton } from './Icon';
import { useCommonMessages } from './messages';
import { Overlay } from './Overlay';
import { Text } from './Text';

// Third-party and animated views take no `className`.
const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { width: '100%', maxWidth: 480, flexShrink: 1, alignSelf: 'center' },
});

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactNode {
  const t = useCommonMessages();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={title} onClose={onClose}>
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        className="absolute inset-0 bg-brand-900/60"
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + 16 }]}>
        <Entrance offsetY={80} style={styles.sheet}>
          <View
            className="shrink rounded-t-3xl bg-white"
            style={{ paddingBottom: Math.max(insets.bottom, 20) }}>
            <View className="gap-0.5 px-5 pb-3 pt-6">
              <Text role="heading" variant="heading" align="center" className="px-8">
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="small" tone="muted" align="center">
                  {subtitle}
                </Text>
              )}
            </View>
            <View className="absolute end-2 top-4">
              <IconButton
                icon={X}
                label={t('close')}
                tone="muted"
                background="none"
                onPress={onClose}
              />
            </View>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-5 py-1">
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? <View className="gap-2 px-5 pt-3">{footer}</View> : null}
          </View>
        </Entrance>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
