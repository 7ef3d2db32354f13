import type { Box, Point } from '@semblante/domain';
import { clamp } from 'react-native-reanimated';
import type { Fit } from './fit';

/**
 * A magnification, and the point of the photo (in fractions) to keep in the middle. It holds no
 * screen measure, so the same detail stays in view when the slider changes size.
 */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0.5, y: 0.5 };
const MAX_SCALE = 4;
/** How much of the view a zone fills once zoomed to, leaving its surroundings to judge it by. */
const ZONE_SHARE = 0.55;
const LEAST_ZONE_ZOOM = 1.5;

/** Where the whole photo lies in the viewport. It never uncovers what is hidden at rest. */
export function placePhoto({ viewport, photo }: Fit, { scale, x, y }: Zoom): Box {
  'worklet';
  const width = photo.width * scale;
  const height = photo.height * scale;
  const left = photo.x * scale;
  const top = photo.y * scale;
  return {
    x: clamp(viewport.width / 2 - x * width, left - viewport.width * (scale - 1), left),
    y: clamp(viewport.height / 2 - y * height, top - viewport.height * (scale - 1), top),
    width,
    height,
  };
}

/** The point of the photo that shows at a point of the viewport. */
export function photoPointAt(fit: Fit, zoom: Zoom, at: Point): Point {
  'worklet';
  const placed = placePhoto(fit, zoom);
  return { x: (at.x - placed.x) / placed.width, y: (at.y - placed.y) / placed.height };
}

/** The same view, described by the point that really is in its middle. */
export function settleZoom(fit: Fit, zoom: Zoom): Zoom {
  'worklet';
  const middle = { x: fit.viewport.width / 2, y: fit.viewport.height / 2 };
  const { x, y } = photoPointAt(fit, zoom, middle);
  return { scale: zoom.scale, x, y };
}

/** Magnifies so that `anchor`, a point of the photo, shows at `at`, as far as the edges allow. */
export function zoomAbout(fit: Fit, anchor: Point, at: Point, wantedScale: number): Zoom {
  'worklet';
  const scale = clamp(wantedScale, 1, MAX_SCALE);
  return settleZoom(fit, {
    scale,
    x: anchor.x + (fit.viewport.width / 2 - at.x) / (fit.photo.width * scale),
    y: anchor.y + (fit.viewport.height / 2 - at.y) / (fit.photo.height * scale),
  });
}

/** Where a box of the photo shows in the viewport. */
export function placeBox(fit: Fit, zoom: Zoom, box: Box): Box {
  'worklet';
  const placed = placePhoto(fit, zoom);
  return {
    x: placed.x + box.x * placed.width,
    y: placed.y + box.y * placed.height,
    width: box.width * placed.width,
    height: box.height * placed.height,
  };
}

/** A close view of a zone, with the divider through its middle. */
export function viewOfZone(fit: Fit, zone: Box): { zoom: Zoom; divider: number } {
  const { viewport } = fit;
  const atRest = placeBox(fit, NO_ZOOM, zone);
  const filling = Math.min(viewport.width / atRest.width, viewport.height / atRest.height);
  const targetScale = Math.min(filling, Math.max(filling * ZONE_SHARE, LEAST_ZONE_ZOOM));
  const zoom = settleZoom(fit, {
    scale: clamp(targetScale, 1, MAX_SCALE),
    x: zone.x + zone.width / 2,
    y: zone.y + zone.height / 2,
  });
  const shown = placeBox(fit, zoom, zone);
  return { zoom, divider: clamp((shown.x + shown.width / 2) / viewport.width, 0, 1) };
}
