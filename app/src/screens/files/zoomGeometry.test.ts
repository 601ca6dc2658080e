import { describe, expect, it } from 'vitest';
import { DOUBLE_TAP_SCALE, INITIAL_ZOOM, MAX_SCALE, panImage, scaleImage, toggleZoom } from './zoomGeometry';

// At scale 1 the image is 400×300.
const LAYOUT = { viewportSize: { width: 400, height: 800 }, imageSize: { width: 1600, height: 1200 } };
const CENTER = { x: 200, y: 400 };
const ZOOMED = { scale: 4, x: 40, y: -20 };

describe('panImage', () => {
  it('moves a zoomed image by the offset', () => {
    expect(panImage(ZOOMED, { x: 10, y: 30 }, LAYOUT)).toEqual({ scale: 4, x: 50, y: 10 });
  });

  it('stops at the edges of the image', () => {
    expect(panImage(ZOOMED, { x: 5000, y: -5000 }, LAYOUT)).toEqual({ scale: 4, x: 600, y: -200 });
  });

  it('keeps the image centered on an axis where it is smaller than the viewport', () => {
    expect(panImage({ scale: 2, x: 0, y: 0 }, { x: 0, y: 50 }, LAYOUT).y).toBe(0);
  });
});

describe('scaleImage', () => {
  it('keeps the pixel at focalPoint in place', () => {
    // focalPoint is (60, 70) from the center of the image, and must be (90, 105) from it afterward.
    expect(scaleImage(ZOOMED, 1.5, { x: 300, y: 450 }, LAYOUT)).toEqual({ scale: 6, x: 10, y: -55 });
  });

  it('changes nothing at MAX_SCALE', () => {
    const zoom = { ...ZOOMED, scale: MAX_SCALE };

    expect(scaleImage(zoom, 2, { x: 0, y: 0 }, LAYOUT)).toEqual(zoom);
  });

  it('shrinks no further than the fitted, centered image', () => {
    expect(scaleImage(ZOOMED, 0.1, { x: 400, y: 800 }, LAYOUT)).toEqual(INITIAL_ZOOM);
  });
});

describe('toggleZoom', () => {
  it('zooms a fitted image to DOUBLE_TAP_SCALE', () => {
    expect(toggleZoom(INITIAL_ZOOM, CENTER, LAYOUT).scale).toBe(DOUBLE_TAP_SCALE);
  });

  it('fits a zoomed image', () => {
    expect(toggleZoom(ZOOMED, CENTER, LAYOUT)).toEqual(INITIAL_ZOOM);
  });
});
