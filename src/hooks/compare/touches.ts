import type { Point } from '@semblante/domain';
import type { Fit } from './fit';
import { photoPointAt, zoomAbout, type Zoom } from './zoom';

/** Less than a scroll view needs (8 on Android, 10 on iOS), so a sideways drag is claimed first. */
const DRAG_SLOP = 6;
const SCROLL_SLOP = 12;
const TAP_MS = 300;
const DOUBLE_TAP_REACH = 40;
const DOUBLE_TAP_ZOOM = 2.5;
/** A pinch can end a hair above 1, which nobody sees as zoomed. */
const VISIBLY_ZOOMED = 1.05;

export interface Moment extends Point {
  time: number;
}

/** What two fingers held when they landed. Working from it, a pinch gathers no drift. */
export interface Pinch {
  anchor: Point;
  scalePerPoint: number;
}

// The domain's geometry is not made of worklets, so the UI thread cannot call it.
function spanOf(a: Point, b: Point): { middle: Point; length: number } {
  'worklet';
  return {
    middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
    length: Math.hypot(a.x - b.x, a.y - b.y),
  };
}

export function intentOf(
  start: Point,
  now: Point,
  canScroll: boolean,
): 'drag' | 'scroll' | 'unknown' {
  'worklet';
  const across = Math.abs(now.x - start.x);
  const down = canScroll ? Math.abs(now.y - start.y) : 0;
  if (across >= DRAG_SLOP && across >= down) return 'drag';
  return down >= SCROLL_SLOP ? 'scroll' : 'unknown';
}

export function startPinch(fit: Fit, zoom: Zoom, a: Point, b: Point): Pinch {
  'worklet';
  const { middle, length } = spanOf(a, b);
  return {
    anchor: photoPointAt(fit, zoom, middle),
    scalePerPoint: zoom.scale / Math.max(length, 1),
  };
}

export function pinchedZoom(fit: Fit, pinch: Pinch, a: Point, b: Point): Zoom {
  'worklet';
  const { middle, length } = spanOf(a, b);
  return zoomAbout(fit, pinch.anchor, middle, pinch.scalePerPoint * length);
}

/** Holds from a tap's landing to its lift, and from that lift to a double tap's next landing. */
export function followsClosely(first: Moment, second: Moment): boolean {
  'worklet';
  return second.time - first.time <= TAP_MS && spanOf(first, second).length <= DOUBLE_TAP_REACH;
}

export function doubleTapZoom(fit: Fit, zoom: Zoom, at: Point): Zoom {
  'worklet';
  const scale = zoom.scale > VISIBLY_ZOOMED ? 1 : DOUBLE_TAP_ZOOM;
  return zoomAbout(fit, photoPointAt(fit, zoom, at), at, scale);
}
