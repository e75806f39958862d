import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { createChartRaster } from '@/components/charts/canvas/chartRaster';
import { drawGrid, getGridColors } from '@/components/charts/canvas/drawGrid';
import { renderThumbnail } from '@/components/charts/canvas/renderThumbnail';
import { PALETTES } from '@/styles/theme';

import { createDrawingFixture } from '../../fixtures/drawings';

const PIXEL_INFO = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
const WHITE = [255, 255, 255];

function readPixel(image, x, y) {
  return [...image.readPixels(x, y, PIXEL_INFO).slice(0, 3)];
}

function renderGrid(drawing, { cellSize = 40, colorScheme = 'light' } = {}) {
  const { width, height } = drawing;
  const colors = getGridColors(PALETTES[colorScheme]);
  const surface = Skia.Surface.Make(width * cellSize, height * cellSize);
  const visibleCells = { left: 0, top: 0, right: width, bottom: height };
  drawGrid(surface.getCanvas(), {
    images: createChartRaster(drawing, colors.emptyCell).createImages(),
    projection: { cellSize, origin: { x: 0, y: 0 }, visibleCells },
    colors,
    hasHeavyLines: true,
  });
  return surface.makeImageSnapshot();
}

test('cells are drawn row-major from the top left in their palette color', () => {
  const image = renderGrid(createDrawingFixture(['01', '2.']));

  expect([readPixel(image, 20, 20), readPixel(image, 60, 20), readPixel(image, 20, 60)]).toEqual([
    [255, 0, 0],
    [0, 255, 0],
    [0, 0, 255],
  ]);
});

describe.each(['light', 'dark'])('with colorScheme=%s', (colorScheme) => {
  const drawing = createDrawingFixture(['0.'], ['#FFFFFF']);

  test('an empty cell differs from a white one', () => {
    const image = renderGrid(drawing, { colorScheme });

    expect(readPixel(image, 10, 10)).toEqual(WHITE);
    expect(readPixel(image, 50, 10)).not.toEqual(WHITE);
  });

  test('only an empty cell has a center dot', () => {
    const image = renderGrid(drawing, { colorScheme });

    expect(readPixel(image, 20, 20)).toEqual(WHITE);
    expect(readPixel(image, 60, 20)).not.toEqual(readPixel(image, 50, 10));
  });
});

describe('grid lines', () => {
  const whiteRow = createDrawingFixture(['0'.repeat(12)], ['#FFFFFF']);

  test('the tenth line from the right is darker than the ninth', () => {
    const image = renderGrid(whiteRow);

    expect(readPixel(image, 2 * 40, 20)[0]).toBeLessThan(readPixel(image, 3 * 40, 20)[0]);
  });

  test('fine lines are absent for cellSize=4', () => {
    expect(readPixel(renderGrid(whiteRow, { cellSize: 4 }), 5 * 4, 2)).toEqual(WHITE);
  });

  test('a line between black cells is lighter than the cells', () => {
    const image = renderGrid(createDrawingFixture(['00'], ['#000000']));

    expect(readPixel(image, 40, 20)[0]).toBeGreaterThan(10);
  });
});

test('renderThumbnail encodes the chart as a PNG data URI', () => {
  const uri = renderThumbnail(createDrawingFixture(['02']), PALETTES.light);

  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBase64(uri.replace('data:image/png;base64,', '')),
  );
  expect([readPixel(image, 100, 100), readPixel(image, 300, 100)]).toEqual([
    [255, 0, 0],
    [0, 0, 255],
  ]);
});
