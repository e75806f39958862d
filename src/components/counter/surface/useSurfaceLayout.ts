import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT } from '@/components/common/layout/ScreenHeader';
import { clampNumber } from '@/domain/numbers';
import { TYPOGRAPHY } from '@/styles/theme';

import { TARGET_STRIP_HEIGHT } from './TargetStrip';

const MIN_NUMBER_HEIGHT = 88;
const NUMBER_HEIGHT_RATIO = 0.25;
const UPPER_HEIGHT_RATIO = 0.45;

// Heights in points at a font scale of 1, including margins.
const TIMER_HEIGHT = 60;
const HISTORY_PANEL_HEIGHT = 76;
const BANNER_HEIGHT = 40;
const LOWER_CONTENT_HEIGHT = 160;
const SPACIOUS_LOWER_CONTENT_HEIGHT = 220;

interface SurfaceLayout {
  upperHeight: number;
  numberHeight: number;
  hasTimer: boolean;
  hasHistoryPanel: boolean;
  /** True when the window is too short for the history panel, which otherwise holds Undo. */
  needsUndoButton: boolean;
  /** The number of one-line banners that fit above the number. */
  bannerCapacity: number;
  hasSecondCounter: boolean;
  isSpacious: boolean;
}

/** Divides the surface around the number. The number's position depends on the window, never on the content. */
export function useSurfaceLayout(bannerCount: number): SurfaceLayout {
  const { fontScale } = useWindowDimensions();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  const surfaceHeight = frame.height - insets.top - insets.bottom - HEADER_HEIGHT - TARGET_STRIP_HEIGHT;
  const numberHeight = clampNumber(
    surfaceHeight * NUMBER_HEIGHT_RATIO,
    MIN_NUMBER_HEIGHT,
    TYPOGRAPHY.counter.lineHeight,
  );
  const upperHeight = Math.round((surfaceHeight - numberHeight) * UPPER_HEIGHT_RATIO);
  // About half of a panel's height is text, and only text grows with the font scale.
  const contentScale = (1 + Math.max(1, fontScale)) / 2;
  const upperSpace = upperHeight / contentScale;
  const lowerSpace = (surfaceHeight - numberHeight - upperHeight) / contentScale;

  const hasTimer = upperSpace >= TIMER_HEIGHT + BANNER_HEIGHT;
  const spaceBelowHistory = upperSpace - TIMER_HEIGHT - HISTORY_PANEL_HEIGHT;
  const hasHistoryPanel = spaceBelowHistory >= Math.max(1, bannerCount) * BANNER_HEIGHT;
  const bannerSpace =
    upperSpace - (hasTimer ? TIMER_HEIGHT : 0) - (hasHistoryPanel ? HISTORY_PANEL_HEIGHT : 0);

  return {
    upperHeight,
    numberHeight,
    hasTimer,
    hasHistoryPanel,
    needsUndoButton: spaceBelowHistory < BANNER_HEIGHT,
    bannerCapacity: Math.max(1, Math.floor(bannerSpace / BANNER_HEIGHT)),
    hasSecondCounter: lowerSpace >= LOWER_CONTENT_HEIGHT,
    isSpacious: lowerSpace >= SPACIOUS_LOWER_CONTENT_HEIGHT,
  };
}
