import { SPACING } from '@/styles/theme';

import type { Bounds } from './viewport';

const RULER_FONT_SIZE = 12;
const MAX_RULER_FONT_SCALE = 1.5;
const TOP_MARGIN = 10;
// These two are multiples of the font size. The row ruler holds three digits.
const ROW_RULER_WIDTH_EM = 3;
const COLUMN_RULER_HEIGHT_EM = 2.25;

export function calculateRulerFontSize(fontScale: number): number {
  return RULER_FONT_SIZE * Math.min(fontScale, MAX_RULER_FONT_SCALE);
}

/** Returns the canvas area that the margins and rulers leave for the chart. It is at least 1 × 1. */
export function calculateChartFrame(
  canvasSize: { width: number; height: number },
  rulerFontSize: number,
): Bounds {
  return {
    left: SPACING.screen,
    top: TOP_MARGIN,
    right: Math.max(SPACING.screen + 1, canvasSize.width - ROW_RULER_WIDTH_EM * rulerFontSize),
    bottom: Math.max(TOP_MARGIN + 1, canvasSize.height - COLUMN_RULER_HEIGHT_EM * rulerFontSize),
  };
}
