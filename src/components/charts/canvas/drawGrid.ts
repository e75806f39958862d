import {
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  StrokeCap,
  TileMode,
} from '@shopify/react-native-skia';
import { clamp } from 'react-native-reanimated';

import type { Palette } from '@/styles/theme';

import type { ChartImages } from './chartRaster';
import type { Projection } from './viewport';

// A worklet is not hoisted, so each function must be defined above its callers.

/** Fine lines and empty-cell dots fade in between these cell sizes, in points. */
const DETAIL_FADE = { startCellSize: 4, endCellSize: 10 };
const EMPTY_DOT = { diameterInCells: 0.15, maxDiameterInPoints: 5, opacity: 0.6 };
/** Keeps a line from hiding tiny cells. */
const MAX_LINE_WIDTH_IN_CELLS = 0.3;

interface GridColors {
  emptyCell: string;
  emptyDot: string;
}

interface LineStyle {
  intervalInCells: number;
  widthInPoints: number;
  opacity: number;
}

const FINE_LINES: LineStyle = { intervalInCells: 1, widthInPoints: 1, opacity: 0.13 };
const HEAVY_LINES: LineStyle = { intervalInCells: 10, widthInPoints: 1.5, opacity: 0.28 };

interface GridOptions {
  images: ChartImages;
  projection: Projection;
  colors: GridColors;
  hasHeavyLines: boolean;
}

export function getGridColors(themeColors: Palette): GridColors {
  return { emptyCell: themeColors.tint, emptyDot: themeColors['border-strong'] };
}

/** Marks every cell with a dot, which a painted cell then covers. */
function drawEmptyDots(canvas: SkCanvas, { projection, colors }: GridOptions, opacity: number): void {
  'worklet';
  const { left, top, right, bottom } = projection.visibleCells;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.emptyDot));
  paint.setAlphaf(opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(
    Math.min(EMPTY_DOT.diameterInCells, EMPTY_DOT.maxDiameterInPoints / projection.cellSize),
  );
  // A dash of length 0 with round caps is a dot, so one line marks a whole row.
  paint.setStrokeCap(StrokeCap.Round);
  paint.setPathEffect(Skia.PathEffect.MakeDash([0, 1], 0));

  for (let row = top; row < bottom; row++) canvas.drawLine(left + 0.5, row + 0.5, right, row + 0.5, paint);
  paint.dispose();
}

/** Lines are counted from the bottom right, like the rulers. */
function drawLines(canvas: SkCanvas, { images, projection }: GridOptions, style: LineStyle): void {
  'worklet';
  const { left, top, right, bottom } = projection.visibleCells;
  const paint = Skia.Paint();
  paint.setShader(
    images.lineImage.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
  );
  paint.setAlphaf(style.opacity);
  paint.setStrokeWidth(Math.min(MAX_LINE_WIDTH_IN_CELLS, style.widthInPoints / projection.cellSize));

  for (let column = images.lineImage.width(); column >= left; column -= style.intervalInCells) {
    if (column <= right) canvas.drawLine(column, top, column, bottom, paint);
  }
  for (let row = images.lineImage.height(); row >= top; row -= style.intervalInCells) {
    if (row <= bottom) canvas.drawLine(left, row, right, row, paint);
  }
  paint.dispose();
}

export function drawGrid(canvas: SkCanvas, options: GridOptions): void {
  'worklet';
  const { fillImage } = options.images;
  const { origin, cellSize } = options.projection;
  const { startCellSize, endCellSize } = DETAIL_FADE;
  const detailOpacity = clamp((cellSize - startCellSize) / (endCellSize - startCellSize), 0, 1);

  // Until restore, one canvas unit is one cell.
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(cellSize, cellSize);
  canvas.clipRect(Skia.XYWHRect(0, 0, fillImage.width(), fillImage.height()), ClipOp.Intersect, false);

  canvas.drawColor(Skia.Color(options.colors.emptyCell));
  if (detailOpacity > 0) drawEmptyDots(canvas, options, EMPTY_DOT.opacity * detailOpacity);
  canvas.drawImageOptions(fillImage, 0, 0, FilterMode.Nearest, MipmapMode.None);
  if (detailOpacity > 0) {
    drawLines(canvas, options, { ...FINE_LINES, opacity: FINE_LINES.opacity * detailOpacity });
  }
  if (options.hasHeavyLines) drawLines(canvas, options, HEAVY_LINES);
  canvas.restore();
}
