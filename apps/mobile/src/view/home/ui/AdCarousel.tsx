import type { FeedAd } from '@qamariya/contracts/ads';
import { clsx } from 'clsx';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { AdCard, openAdTarget } from '~/entity/ad';
import { Entrance, Touchable } from '~/shared/ui';

import { useMessages } from '../model/messages';
import { useAdReporter } from '../model/useAdReporter';
import { useCarousel } from '../model/useCarousel';
import { useIsOnScreen } from '../model/useIsOnScreen';

/** An ad must stay on screen for this long to count as an impression. */
const MIN_VIEW_DURATION_MS = 1000;

/** Mounts one ad at a time, so that no picture is downloaded for a slide that is never shown. */
export function AdCarousel({ ads }: { ads: readonly FeedAd[] }): ReactNode {
  const t = useMessages();
  const frameRef = useRef<View>(null);
  const isOnScreen = useIsOnScreen(frameRef);
  const addReport = useAdReporter();
  const { index, entranceOffsetX, swipeHandlers, showNextSlide } = useCarousel(
    ads.length,
    isOnScreen
  );
  const ad = ads[index];
  const visibleAdId = isOnScreen ? ad?.id : undefined;

  useEffect(() => {
    if (!visibleAdId || !addReport) return;
    const timer = setTimeout(
      () => addReport({ adId: visibleAdId, clicked: false }),
      MIN_VIEW_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [visibleAdId, addReport]);

  function openAd({ id, target }: FeedAd): void {
    addReport?.({ adId: id, clicked: true });
    openAdTarget(target);
  }

  if (!ad) return null;
  return (
    <View>
      <View
        ref={frameRef}
        collapsable={false}
        className="z-10 overflow-hidden rounded-2xl"
        {...swipeHandlers}>
        <Entrance key={ad.id} offsetX={entranceOffsetX}>
          <Touchable onPress={() => openAd(ad)}>
            <AdCard ad={ad} />
          </Touchable>
        </Entrance>
      </View>
      {ads.length > 1 && (
        <Touchable
          aria-label={t('nextAd')}
          onPress={showNextSlide}
          className="-mb-5 -mt-3 h-11 flex-row items-center gap-1 self-center px-4">
          {ads.map(({ id }) => (
            <View
              key={id}
              className={clsx(
                'h-1.5 rounded-full',
                id === ad.id ? 'w-4 bg-amber-800' : 'w-1.5 bg-ink-300'
              )}
            />
          ))}
        </Touchable>
      )}
    </View>
  );
}
