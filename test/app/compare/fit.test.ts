import { boundsOf, standardFraming, zonePolygons } from '@semblante/domain';
import fc from 'fast-check';
import frontal from '../../../dev/samplePatient/frontal.json';
import { fitPhoto } from '../../../src/hooks/compare/fit';
import { NO_ZOOM, placeBox, viewOfZone } from '../../../src/hooks/compare/zoom';
import {
  containerSizeArbitrary,
  fitArbitrary,
  photoArbitrary,
  assertProperty,
  containsBox,
  createBoxAtOrigin,
} from './arbitraries';

test('the photo covers the viewport', () => {
  assertProperty(
    fc.property(fitArbitrary, fit => {
      expect(containsBox(fit.photo, createBoxAtOrigin(fit.viewport))).toBe(true);
    }),
  );
});

test('the viewport shows nothing outside the standard framing', () => {
  assertProperty(
    fc.property(photoArbitrary, containerSizeArbitrary, (photo, containerSize) => {
      const fit = fitPhoto(photo, containerSize);
      const framing = placeBox(fit, NO_ZOOM, standardFraming(photo));
      expect(containsBox(framing, createBoxAtOrigin(fit.viewport))).toBe(true);
    }),
  );
});

test('the photo keeps its aspect ratio', () => {
  assertProperty(
    fc.property(photoArbitrary, containerSizeArbitrary, (photo, containerSize) => {
      const { width, height } = fitPhoto(photo, containerSize).photo;
      expect(width / height).toBeCloseTo(photo.width / photo.height);
    }),
  );
});

test('the viewport fits its container exactly along at least one axis', () => {
  assertProperty(
    fc.property(photoArbitrary, containerSizeArbitrary, (photo, containerSize) => {
      const { width, height } = fitPhoto(photo, containerSize).viewport;
      const smallestMargin = Math.min(containerSize.width - width, containerSize.height - height);
      expect(smallestMargin).toBeCloseTo(0, 6);
    }),
  );
});

test('a face inside the photo and the standard framing is never cropped', () => {
  const photoBounds = createBoxAtOrigin({ width: 1, height: 1 });
  assertProperty(
    fc.property(photoArbitrary, containerSizeArbitrary, (photo, containerSize) => {
      const { faceBox } = photo;
      fc.pre(faceBox !== null);
      fc.pre(containsBox(photoBounds, faceBox) && containsBox(standardFraming(photo), faceBox));
      const fit = fitPhoto(photo, containerSize);
      const displayedFace = placeBox(fit, NO_ZOOM, faceBox);
      expect(containsBox(createBoxAtOrigin(fit.viewport), displayedFace)).toBe(true);
    }),
  );
});

test('a face box outside the photo still gives a full viewport', () => {
  const faceBox = { x: 1.8, y: 1.8, width: 0.1, height: 0.1 };
  const fit = fitPhoto({ ...frontal, faceBox, contours: null }, { width: 300, height: 400 });
  expect(fit.viewport).toEqual({ width: 300, height: 400 });
});

describe.each([
  { width: 320, height: 290 },
  { width: 390, height: 600 },
  { width: 820, height: 930 },
])('zooming to a zone in a $width x $height container', containerSize => {
  const fit = fitPhoto(frontal, containerSize);
  const zoneViews = Object.values(zonePolygons(frontal.contours, frontal)!).map(polygon => {
    const { zoom, divider } = viewOfZone(fit, boundsOf(polygon));
    return { zoom, divider, zoneBox: placeBox(fit, zoom, boundsOf(polygon)) };
  });

  test('magnifies at least 1.5 times', () => {
    const scales = zoneViews.map(({ zoom }) => zoom.scale);
    expect(Math.min(...scales)).toBeGreaterThanOrEqual(1.5);
  });

  test('keeps the complete zone in the viewport', () => {
    for (const { zoneBox } of zoneViews) {
      expect(containsBox(createBoxAtOrigin(fit.viewport), zoneBox)).toBe(true);
    }
  });

  test('centers the divider on the zone', () => {
    for (const { divider, zoneBox } of zoneViews) {
      expect(divider * fit.viewport.width).toBeCloseTo(zoneBox.x + zoneBox.width / 2);
    }
  });
});
