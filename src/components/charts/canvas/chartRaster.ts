import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

import type { ChartContent } from '@/domain/charts/drawing';
import { parseColorChannels } from '@/domain/color';
import { EMPTY_CELL } from '@/domain/schemas/pixelChart';

const TRANSPARENT_PIXEL = 0;
const DARK_LUMA_LIMIT = 100;

/** Images with one pixel for each cell. */
export interface ChartImages {
  /** The cell colors. An empty cell is transparent. */
  fillImage: SkImage;
  /** The color of the grid lines that cross each cell. */
  lineImage: SkImage;
}

interface ChartRaster {
  setCell: (cellIndex: number, cellValue: number) => void;
  createImages: () => ChartImages;
}

/** Returns black or white, whichever is more visible on `colorHex`. */
function getContrastColor(colorHex: string): string {
  const [red, green, blue] = parseColorChannels(colorHex);
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return luma < DARK_LUMA_LIMIT ? '#FFFFFF' : '#000000';
}

/** Returns the opaque RGBA_8888 pixel as a little-endian integer. */
function packPixel(colorHex: string): number {
  const [red, green, blue] = parseColorChannels(colorHex);
  return (0xff << 24) | (blue << 16) | (green << 8) | red;
}

function createImage(pixels: Int32Array, width: number, height: number): SkImage {
  const image = Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul },
    Skia.Data.fromBytes(new Uint8Array(pixels.buffer)),
    width * pixels.BYTES_PER_ELEMENT,
  );
  if (!image) throw new Error(`MakeImage returned null for width=${width}, height=${height}`);
  return image;
}

/** Returns mutable pixel buffers of the chart, so that a stroke in progress rewrites only the cells it touches. */
export function createChartRaster(
  { width, height, palette, cells }: ChartContent,
  emptyCellColor: string,
): ChartRaster {
  const paletteFillPixels = palette.map(packPixel);
  const paletteLinePixels = palette.map(getContrastColor).map(packPixel);
  const emptyLinePixel = packPixel(getContrastColor(emptyCellColor));
  const fillPixels = new Int32Array(cells.length);
  const linePixels = new Int32Array(cells.length);

  function setCell(cellIndex: number, cellValue: number): void {
    const isEmpty = cellValue === EMPTY_CELL;
    fillPixels[cellIndex] = isEmpty ? TRANSPARENT_PIXEL : paletteFillPixels[cellValue]!;
    linePixels[cellIndex] = isEmpty ? emptyLinePixel : paletteLinePixels[cellValue]!;
  }

  cells.forEach((cellValue, cellIndex) => setCell(cellIndex, cellValue));

  return {
    setCell,
    createImages: () => ({
      fillImage: createImage(fillPixels, width, height),
      lineImage: createImage(linePixels, width, height),
    }),
  };
}
