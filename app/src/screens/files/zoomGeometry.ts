export const MAX_SCALE = 8;
export const DOUBLE_TAP_SCALE = 3;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** At `scale` 1 the image fits the viewport. `x` and `y` are the offset of its center from the viewport's. */
export interface Zoom extends Point {
  scale: number;
}

interface ZoomLayout {
  viewportSize: Size;
  /** Only its aspect ratio is used. */
  imageSize: Size;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

// A worklet is not hoisted, so each function precedes its callers.

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Moves the image by `offset`, at most until its edge meets the viewport's. */
export function panImage(zoom: Zoom, offset: Point, { viewportSize, imageSize }: ZoomLayout): Zoom {
  'worklet';
  const fitScale = Math.min(viewportSize.width / imageSize.width, viewportSize.height / imageSize.height);
  const maxX = Math.max(0, imageSize.width * fitScale * zoom.scale - viewportSize.width) / 2;
  const maxY = Math.max(0, imageSize.height * fitScale * zoom.scale - viewportSize.height) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + offset.x, -maxX, maxX),
    y: clampValue(zoom.y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`. The pixel at `focalPoint`, in viewport coordinates, stays in place. */
export function scaleImage(zoom: Zoom, factor: number, focalPoint: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (layout.viewportSize.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (layout.viewportSize.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panImage({ scale, x: zoom.x, y: zoom.y }, offset, layout);
}

export function toggleZoom(zoom: Zoom, focalPoint: Point, layout: ZoomLayout): Zoom {
  'worklet';
  return zoom.scale > 1 ? INITIAL_ZOOM : scaleImage(zoom, DOUBLE_TAP_SCALE, focalPoint, layout);
}
