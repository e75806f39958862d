import { clampNumber } from '../numbers';

const MAX_PHOTO_EDGE_PX = 2048;
const MAX_ZOOM_SCALE = 5;
/** The time for which a swipe is assumed to continue at its release velocity. */
const SWIPE_PROJECTION_SECONDS = 0.25;

export interface Size {
  width: number;
  height: number;
}

/** A photo's scale, and the offset of its center from the center of the viewport. */
export type PhotoZoom = { scale: number; x: number; y: number };

export interface ViewerLayout {
  viewport: Size;
  /** The photo's width divided by its height. */
  aspectRatio: number;
}

export const INITIAL_PHOTO_ZOOM: PhotoZoom = { scale: 1, x: 0, y: 0 };

/** Returns the size whose long edge is 2048 px, or null if the image is no larger than that. */
export function calculateDownscaledSize({ width, height }: Size): Size | null {
  const scale = MAX_PHOTO_EDGE_PX / Math.max(width, height);
  if (scale >= 1) return null;
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Limits the offset so that no edge of the photo is dragged into the viewport. */
export function clampPhotoOffset(
  { scale, x, y }: PhotoZoom,
  { viewport, aspectRatio }: ViewerLayout,
): PhotoZoom {
  const photoWidth = Math.min(viewport.width, viewport.height * aspectRatio) * scale;
  const maxX = Math.max(0, (photoWidth - viewport.width) / 2);
  const maxY = Math.max(0, (photoWidth / aspectRatio - viewport.height) / 2);
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Zooms to `targetScale`, keeping the pixel under `focalPoint` (in viewport coordinates) stationary. */
export function zoomPhoto(
  zoom: PhotoZoom,
  targetScale: number,
  focalPoint: { x: number; y: number },
  layout: ViewerLayout,
): PhotoZoom {
  const scale = clampNumber(targetScale, 1, MAX_ZOOM_SCALE);
  const scaleRatio = scale / zoom.scale;
  const focalX = focalPoint.x - layout.viewport.width / 2;
  const focalY = focalPoint.y - layout.viewport.height / 2;

  return clampPhotoOffset(
    { scale, x: focalX - (focalX - zoom.x) * scaleRatio, y: focalY - (focalY - zoom.y) * scaleRatio },
    layout,
  );
}

/** Returns the change of page index, -1, 0 or 1, for a swipe measured in pages and pages per second. */
export function calculatePageStep(distance: number, velocity: number): number {
  const projectedDistance = distance + velocity * SWIPE_PROJECTION_SECONDS;
  return Math.abs(projectedDistance) < 0.5 ? 0 : Math.sign(projectedDistance);
}
