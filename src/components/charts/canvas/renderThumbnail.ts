import { Skia } from '@shopify/react-native-skia';
import { weakMapMemoize } from 'reselect';

import type { ChartContent } from '@/domain/charts/drawing';
import type { Palette } from '@/styles/theme';

import { createChartRaster } from './chartRaster';
import { drawGrid, getGridColors } from './drawGrid';

const MIN_LONG_EDGE_PIXELS = 400;

/** Returns a PNG data URI, memoized by `chart` identity. It draws on the CPU and so needs no GPU context. */
export const renderThumbnail = weakMapMemoize((chart: ChartContent, themeColors: Palette): string => {
  const { width, height } = chart;
  const cellSize = Math.ceil(MIN_LONG_EDGE_PIXELS / Math.max(width, height));
  const surface = Skia.Surface.Make(width * cellSize, height * cellSize);
  if (!surface) throw new Error(`Surface.Make returned null for width=${width}, height=${height}`);

  const colors = getGridColors(themeColors);
  const visibleCells = { left: 0, top: 0, right: width, bottom: height };
  drawGrid(surface.getCanvas(), {
    images: createChartRaster(chart, colors.emptyCell).createImages(),
    projection: { cellSize, origin: { x: 0, y: 0 }, visibleCells },
    colors,
    hasHeavyLines: false,
  });

  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64();
  snapshot.dispose();
  surface.dispose();
  return `data:image/png;base64,${base64}`;
});
