import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { clampNumber } from '@/domain/numbers';
import {
  calculatePageStep,
  clampPhotoOffset,
  INITIAL_PHOTO_ZOOM,
  type PhotoZoom,
  type ViewerLayout,
  zoomPhoto,
} from '@/domain/photos/geometry';
import { MOTION_DURATION_MS } from '@/styles/theme';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
const MAX_OVERSCROLL_PAGES = 0.15;
const TIMING = { duration: MOTION_DURATION_MS };

interface PagerOptions {
  layout: ViewerLayout;
  pageIndex: number;
  pageCount: number;
  onPageChange: (pageIndex: number) => void;
}

interface PagerGestures {
  gesture: ComposedGesture;
  /** The page index, fractional during a swipe. */
  position: SharedValue<number>;
  zoom: SharedValue<PhotoZoom>;
}

/** Pinch and double tap zoom. A drag pans a zoomed photo, and otherwise changes the page. */
export function usePagerGestures({
  layout,
  pageIndex,
  pageCount,
  onPageChange,
}: PagerOptions): PagerGestures {
  const position = useSharedValue(pageIndex);
  const zoom = useSharedValue(INITIAL_PHOTO_ZOOM);
  const pageWidth = layout.viewport.width;
  const lastIndex = pageCount - 1;

  useEffect(() => {
    zoom.set(INITIAL_PHOTO_ZOOM);
    position.set(withTiming(pageIndex, TIMING));
  }, [pageIndex, position, zoom]);

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const currentZoom = zoom.get();
      zoom.set(zoomPhoto(currentZoom, currentZoom.scale * scaleChange, { x: focalX, y: focalY }, layout));
    });

  const doubleTapGesture = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const currentZoom = zoom.get();
      const targetScale = currentZoom.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(zoomPhoto(currentZoom, targetScale, { x, y }, layout), TIMING));
    });

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) {
        zoom.set(clampPhotoOffset({ scale, x: x + changeX, y: y + changeY }, layout));
      } else if (numberOfPointers === 1) {
        const nextPosition = position.get() - changeX / pageWidth;
        position.set(clampNumber(nextPosition, -MAX_OVERSCROLL_PAGES, lastIndex + MAX_OVERSCROLL_PAGES));
      }
    })
    .onEnd(({ velocityX }) => {
      const distance = position.get() - pageIndex;
      if (distance === 0) return;
      const nextIndex = clampNumber(
        pageIndex + calculatePageStep(distance, -velocityX / pageWidth),
        0,
        lastIndex,
      );
      position.set(withTiming(nextIndex, TIMING));
      onPageChange(nextIndex);
    });

  return { gesture: Gesture.Simultaneous(pinchGesture, panGesture, doubleTapGesture), position, zoom };
}
