import { toPixels, type Box, type Point } from '@semblante/domain';
import fc from 'fast-check';
import mapValues from 'lodash-es/mapValues';
import { createTouchPair } from '../../../dev/driver/Touchscreen';
import type { Fit } from '../../../src/hooks/compare/fit';
import { doubleTapZoom, pinchedZoom, startPinch } from '../../../src/hooks/compare/touches';
import {
  NO_ZOOM,
  photoPointAt,
  placePhoto,
  settleZoom,
  type Zoom,
} from '../../../src/hooks/compare/zoom';
import { createUniformArbitrary } from '../../support/uniformArbitrary';
import {
  fitArbitrary,
  normalizedPointArbitrary,
  zoomArbitrary,
  assertProperty,
  containsBox,
} from './arbitraries';

const pinchFactorArbitrary = createUniformArbitrary(1, 6);

function expectCloseTo(actual: Point | Box, expected: Point | Box) {
  expect(actual).toEqual(mapValues(expected, value => expect.closeTo(value, 5)));
}

/** The visible region, in normalized photo coordinates. */
function getVisibleRegion(fit: Fit, zoom: Zoom): Box {
  const topLeft = photoPointAt(fit, zoom, { x: 0, y: 0 });
  const bottomRight = photoPointAt(fit, zoom, toPixels({ x: 1, y: 1 }, fit.viewport));
  return { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y };
}

/** Multiplies the distance between two touches around `center` by `factor`. */
function applyPinch(fit: Fit, zoom: Zoom, center: Point, factor: number): Zoom {
  const pinch = startPinch(fit, zoom, ...createTouchPair(center, 30));
  return pinchedZoom(fit, pinch, ...createTouchPair(center, 30 * factor));
}

test('a zoomed view stays inside the unzoomed view', () => {
  assertProperty(
    fc.property(fitArbitrary, zoomArbitrary, (fit, zoom) => {
      expect(containsBox(getVisibleRegion(fit, NO_ZOOM), getVisibleRegion(fit, zoom))).toBe(true);
    }),
  );
});

test('settleZoom does not move the photo', () => {
  assertProperty(
    fc.property(fitArbitrary, zoomArbitrary, (fit, zoom) => {
      expectCloseTo(placePhoto(fit, settleZoom(fit, zoom)), placePhoto(fit, zoom));
    }),
  );
});

test('a pinch multiplies the scale, up to 4', () => {
  assertProperty(
    fc.property(fitArbitrary, zoomArbitrary, pinchFactorArbitrary, (fit, zoom, factor) => {
      const { scale } = applyPinch(fit, zoom, { x: 100, y: 100 }, factor);
      expect(scale).toBeCloseTo(Math.min(4, zoom.scale * factor));
    }),
  );
});

test('a pinch keeps the photo point between the touches fixed', () => {
  assertProperty(
    fc.property(
      fitArbitrary,
      zoomArbitrary,
      normalizedPointArbitrary,
      pinchFactorArbitrary,
      (fit, zoom, point, factor) => {
        const center = toPixels(point, fit.viewport);
        const nextZoom = applyPinch(fit, zoom, center, factor);
        expectCloseTo(photoPointAt(fit, nextZoom, center), photoPointAt(fit, zoom, center));
      },
    ),
  );
});

test('two touches at the same point reset the zoom instead of dividing by zero', () => {
  const touches = createTouchPair({ x: 100, y: 100 }, 0);
  assertProperty(
    fc.property(fitArbitrary, zoomArbitrary, (fit, zoom) => {
      const nextZoom = pinchedZoom(fit, startPinch(fit, zoom, ...touches), ...touches);
      expectCloseTo(placePhoto(fit, nextZoom), fit.photo);
    }),
  );
});

test('a double tap keeps the tapped photo point fixed', () => {
  assertProperty(
    fc.property(fitArbitrary, normalizedPointArbitrary, (fit, point) => {
      const tapPoint = toPixels(point, fit.viewport);
      const nextZoom = doubleTapZoom(fit, NO_ZOOM, tapPoint);
      expectCloseTo(photoPointAt(fit, nextZoom, tapPoint), photoPointAt(fit, NO_ZOOM, tapPoint));
    }),
  );
});
