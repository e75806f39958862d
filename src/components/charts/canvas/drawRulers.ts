import { type SkCanvas, type SkFont, Skia } from '@shopify/react-native-skia';

import type { ChartLayout, Projection } from './viewport';

// A worklet is not hoisted, so each function must be defined above its callers.

const LABEL_INTERVALS = [1, 5, 10, 20, 50, 100];
const LABEL_MARGIN = 7;
// These two are multiples of the font size.
const MIN_LABEL_SPACING_EM = 2.2;
const DIGIT_HEIGHT_EM = 0.7;

interface RulerAxis {
  cellCount: number;
  cellSize: number;
  /** The canvas coordinate of the chart's left or top edge. */
  chartStart: number;
  /** The canvas coordinate at which the chart is clipped. */
  visibleEnd: number;
  fontSize: number;
}

interface RulerLabel {
  text: string;
  /** The canvas coordinate of the center of the labeled cell. */
  center: number;
}

interface RulerOptions {
  layout: ChartLayout;
  projection: Projection;
  font: SkFont;
  color: string;
}

/** Numbers the cells from the end of the axis, and returns 1 and the multiples of the smallest interval that fits. */
export function listRulerLabels({
  cellCount,
  cellSize,
  chartStart,
  visibleEnd,
  fontSize,
}: RulerAxis): RulerLabel[] {
  'worklet';
  const minSpacing = MIN_LABEL_SPACING_EM * fontSize;
  // The closest two labels are 1 and the first multiple, which are interval - 1 cells apart.
  const interval =
    LABEL_INTERVALS.find((candidate) => Math.max(1, candidate - 1) * cellSize >= minSpacing) ?? cellCount;

  const labels: RulerLabel[] = [];
  for (let cellNumber = 1; cellNumber <= cellCount; cellNumber++) {
    const center = chartStart + (cellCount - cellNumber + 0.5) * cellSize;
    const isLabeled = cellNumber === 1 || cellNumber % interval === 0;
    const isVisible = center >= fontSize / 2 && center <= visibleEnd;
    if (isLabeled && isVisible) labels.push({ text: String(cellNumber), center });
  }
  return labels;
}

/** Draws the numbers beside the chart's right and bottom edges, or beside the frame where the chart exceeds it. */
export function drawRulers(canvas: SkCanvas, { layout, projection, font, color }: RulerOptions): void {
  'worklet';
  const { columnCount, rowCount, frame } = layout;
  const { origin, cellSize } = projection;
  const fontSize = font.getSize();
  const digitHeight = DIGIT_HEIGHT_EM * fontSize;
  const right = Math.min(frame.right, origin.x + columnCount * cellSize);
  const bottom = Math.min(frame.bottom, origin.y + rowCount * cellSize);
  const rowAxis = { cellCount: rowCount, cellSize, chartStart: origin.y, visibleEnd: bottom, fontSize };
  const columnAxis = { cellCount: columnCount, cellSize, chartStart: origin.x, visibleEnd: right, fontSize };
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  // By default glyph advances are rounded to whole points, which spaces small digits unevenly.
  font.setLinearMetrics(true);

  for (const { text, center } of listRulerLabels(rowAxis)) {
    canvas.drawText(text, right + LABEL_MARGIN, center + digitHeight / 2, paint, font);
  }
  for (const { text, center } of listRulerLabels(columnAxis)) {
    const textWidth = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
    canvas.drawText(
      text,
      Math.max(0, center - textWidth / 2),
      bottom + LABEL_MARGIN + digitHeight,
      paint,
      font,
    );
  }
  paint.dispose();
}
