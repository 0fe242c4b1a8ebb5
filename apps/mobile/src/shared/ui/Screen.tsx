import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView, KeyboardStickyView } from '~/shared/keyboard';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { usePullToRefresh } from './usePullToRefresh';

const COLUMN_CLASSES = {
  phone: 'w-full max-w-[480px] self-center',
  wide: 'w-full max-w-[1080px] self-center',
  full: 'w-full',
};

export interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** The maximum width of the content in a wide window. */
  width?: keyof typeof COLUMN_CLASSES;
  /** Set to false when the content is a list that scrolls and pads by itself. */
  scroll?: boolean;
  tinted?: boolean;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  onScroll?: (offsetY: number) => void;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, gutters, scrolling and a sticky footer. */
export function Screen({
  title,
  width = 'phone',
  scroll = true,
  tinted,
  footer,
  onRefresh,
  onScroll,
  children,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight) > Math.round(viewportHeight);
  const column = COLUMN_CLASSES[width];
  const background = tinted ? 'bg-brand-50' : 'bg-white';
  const bottomPadding = Math.max(insets.bottom, 20);

  return (
    <View className={clsx('flex-1', background)} style={{ paddingTop: insets.top }}>
      {title !== undefined && (
        <View className={column}>
          <ScreenHeader title={title} {...header} />
        </View>
      )}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 24}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          keyboardShouldPersistTaps="handled"
          onScroll={onScroll && ((event) => onScroll(event.nativeEvent.contentOffset.y))}
          scrollEventThrottle={16}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 12 : bottomPadding }}
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}>
          <View className={clsx(column, 'grow gap-4 px-5')}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className={clsx(column, 'flex-1')}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomPadding - 12 }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className={clsx(
              column,
              background,
              'gap-2 border-t px-5 pt-2',
              isOverflowing ? 'border-ink-900/10' : 'border-transparent'
            )}
            style={{ paddingBottom: bottomPadding }}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
