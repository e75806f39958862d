import {
  calculateDownscaledSize,
  calculatePageStep,
  clampPhotoOffset,
  INITIAL_PHOTO_ZOOM,
  zoomPhoto,
} from '@/domain/photos/geometry';

const LAYOUT = { viewport: { width: 400, height: 800 }, aspectRatio: 1 };

test.each([
  [4032, 3024, { width: 2048, height: 1536 }],
  [3024, 4032, { width: 1536, height: 2048 }],
  [20_000, 2, { width: 2048, height: 1 }],
  [2048, 2048, null],
  [640, 480, null],
])('calculateDownscaledSize for %i x %i is %j', (width, height, expectedSize) => {
  expect(calculateDownscaledSize({ width, height })).toEqual(expectedSize);
});

test('zoomPhoto keeps the focal point stationary', () => {
  expect(zoomPhoto(INITIAL_PHOTO_ZOOM, 3, { x: 300, y: 450 }, LAYOUT)).toEqual({
    scale: 3,
    x: -200,
    y: -100,
  });
});

test.each([
  [0.2, 1],
  [40, 5],
])('zoomPhoto clamps scale %d to %d', (targetScale, expectedScale) => {
  expect(zoomPhoto(INITIAL_PHOTO_ZOOM, targetScale, { x: 0, y: 0 }, LAYOUT).scale).toBe(expectedScale);
});

test('clampPhotoOffset stops at the edges of the photo', () => {
  expect(clampPhotoOffset({ scale: 3, x: 999, y: -999 }, LAYOUT)).toEqual({ scale: 3, x: 400, y: -200 });
});

test.each([
  [0.2, 0, 0],
  [0.6, 0, 1],
  [-0.1, -3, -1],
  [0.9, 20, 1],
])('calculatePageStep for distance %d and velocity %d is %d', (distance, velocity, expectedStep) => {
  expect(calculatePageStep(distance, velocity)).toBe(expectedStep);
});
