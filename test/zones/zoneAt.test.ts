import { containsPoint, ZONE_CODES, zoneAt, zonePolygons, type Size } from '@semblante/domain';
import fc from 'fast-check';
import maxBy from 'lodash-es/maxBy';
import samplePhoto from '../../dev/samplePatient/frontal.json';
import { createUniformArbitrary } from '../support/uniformArbitrary';
import { PROPERTY_OPTIONS } from './faceArbitraries';

const HIT_SLOP = 22;
const DISPLAY_SIZE = { width: 600, height: 800 };
const polygons = zonePolygons(samplePhoto.contours, samplePhoto)!;

/** Returns the normalized point `offset` display points below the lowest zone. */
function getPointBelowSubmental(offset: number, displaySize: Size) {
  const lowestVertex = maxBy(polygons.submental, 'y')!;
  return { x: lowestVertex.x, y: lowestVertex.y + offset / displaySize.height };
}

describe('zoneAt', () => {
  it('returns the zone that contains the point', () => {
    const pointArbitrary = fc.record({
      x: createUniformArbitrary(0.25, 0.75),
      y: createUniformArbitrary(0.25, 0.75),
    });
    const property = fc.property(pointArbitrary, point => {
      const expectedCode = ZONE_CODES.find(code => containsPoint(polygons[code], point));
      fc.pre(expectedCode !== undefined);
      expect(zoneAt(polygons, point, DISPLAY_SIZE, HIT_SLOP)).toBe(expectedCode);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns the nearest of several zones within the hit slop', () => {
    const lowerEyelid = samplePhoto.contours.leftEye[12];
    expect(zoneAt(polygons, lowerEyelid, DISPLAY_SIZE, 200)).toBe('tearTroughLeft');
  });

  describe.each([DISPLAY_SIZE, { width: 1200, height: 1600 }])('at $width × $height', size => {
    it('returns a zone just within the hit slop', () => {
      const point = getPointBelowSubmental(HIT_SLOP - 1, size);
      expect(zoneAt(polygons, point, size, HIT_SLOP)).toBe('submental');
    });

    it('returns null just beyond the hit slop', () => {
      const point = getPointBelowSubmental(HIT_SLOP + 1, size);
      expect(zoneAt(polygons, point, size, HIT_SLOP)).toBeNull();
    });
  });
});
