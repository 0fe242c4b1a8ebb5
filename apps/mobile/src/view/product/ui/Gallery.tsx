import { isolateLtr } from '@qamariya/contracts/language';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { useIsRtl } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { Text, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** Swipeable photos. Only the visible one is downloaded at full size. */
export function Gallery({ photos }: { photos: readonly string[] }): ReactNode {
  const t = useMessages();
  const isRtl = useIsRtl();
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const counter = isolateLtr(`${visibleIndex + 1} / ${photos.length}`);

  if (photos.length <= 1)
    return <Photo id={photos[0]} size="full" fit="contain" className="aspect-square w-full" />;

  /**
   * Converts between a photo's index and its scroll offset in pages, in either direction. In a
   * right-to-left layout, a browser's offsets are negative and a phone's start at the last photo.
   */
  function convertPosition(position: number): number {
    if (!isRtl) return position;
    return Platform.OS === 'web' ? -position : photos.length - 1 - position;
  }

  return (
    <View
      className="aspect-square w-full bg-ink-50"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollView}
        role="group"
        aria-label={t('photos')}
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          if (width > 0)
            setVisibleIndex(convertPosition(Math.round(nativeEvent.contentOffset.x / width)));
        }}>
        {photos.map((id, index) => (
          <View key={id} style={{ width, height: width }}>
            {Math.abs(index - visibleIndex) <= 1 && (
              <Photo
                id={id}
                size={index === visibleIndex ? 'full' : 'thumbnail'}
                fit="contain"
                className="flex-1"
              />
            )}
          </View>
        ))}
      </ScrollView>
      <Touchable
        aria-label={`${counter} ${t('nextPhoto')}`}
        onPress={() =>
          scrollView.current?.scrollTo({
            x: convertPosition((visibleIndex + 1) % photos.length) * width,
          })
        }
        className="absolute bottom-1 end-5 min-h-11 justify-center">
        <View className="rounded-full bg-white px-2.5 py-1">
          <Text variant="caption" weight="semibold">
            {counter}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}
