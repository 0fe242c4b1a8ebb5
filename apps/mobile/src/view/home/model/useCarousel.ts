import { useEffect, useMemo, useState } from 'react';
import { type GestureResponderHandlers, PanResponder } from 'react-native';

import { useIsRtl } from '~/shared/i18n';
import { useReducedMotion } from '~/shared/lib';

const AUTOPLAY_INTERVAL_MS = 6000;
const MIN_SWIPE_DISTANCE = 16;
const SLIDE_DISTANCE = 24;

interface Carousel {
  index: number;
  /** The horizontal offset from which the current slide enters. */
  entranceOffsetX: number;
  swipeHandlers: GestureResponderHandlers;
  showNextSlide: () => void;
}

/** Advances by itself while `isVisible`, until the user takes over or under reduced motion. */
export function useCarousel(slideCount: number, isVisible: boolean): Carousel {
  const readingDirection = useIsRtl() ? -1 : 1;
  const [{ position, lastStep, isManual }, setState] = useState({
    position: 0,
    lastStep: 0,
    isManual: false,
  });
  const isPlaying = !useReducedMotion() && isVisible && !isManual && slideCount > 1;

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setTimeout(
      () => setState({ position: position + 1, lastStep: 1, isManual: false }),
      AUTOPLAY_INTERVAL_MS
    );
    return () => clearTimeout(timer);
  }, [isPlaying, position]);

  const controls = useMemo(() => {
    const moveSlide = (step: number): void =>
      setState((state) => ({ position: state.position + step, lastStep: step, isManual: true }));
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy)),
      onPanResponderRelease: (_event, { dx }) => moveSlide(-Math.sign(dx) * readingDirection),
    });
    return { swipeHandlers: panHandlers, showNextSlide: () => moveSlide(1) };
  }, [readingDirection]);

  return {
    ...controls,
    index: ((position % slideCount) + slideCount) % slideCount,
    entranceOffsetX: lastStep * readingDirection * SLIDE_DISTANCE,
  };
}
