import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '~/shared/keyboard';

import { Entrance } from './Entrance';
import { IconButton } from './Icon';
import { useCommonMessages } from './messages';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';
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
  const Content = scroll ? SheetScrollView : Fragment;
  const bottomPadding = Math.max(insets.bottom, 20);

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
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={12 - bottomPadding}
        style={[styles.container, { paddingTop: insets.top + 16 }]}>
        <Entrance offsetY={80} style={styles.sheet}>
          <View className="shrink rounded-t-3xl bg-white" style={{ paddingBottom: bottomPadding }}>
            <Text
              role="heading"
              variant="heading"
              align="center"
              className={clsx('mx-[52px] mt-6', subtitle === undefined && 'mb-3')}>
              {title}
            </Text>
            <View className="absolute end-2 top-4">
              <IconButton
                icon={X}
                label={t('close')}
                tone="muted"
                background="none"
                onPress={onClose}
              />
            </View>
            <Content>
              {subtitle !== undefined && (
                <Text
                  variant="small"
                  tone="muted"
                  align="center"
                  className={clsx(!scroll && 'px-5 pb-3 pt-1')}>
                  {subtitle}
                </Text>
              )}
              {children}
            </Content>
            {footer ? <View className="gap-2 px-5 pt-3">{footer}</View> : null}
          </View>
        </Entrance>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
