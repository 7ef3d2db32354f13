import { boundsOf, standardFraming, zonePolygons } from '@semblante/domain';
import samplePhoto from '../../dev/samplePatient/frontal.json';
import {
  getRotatePhotoStyle,
  getScrollOffset,
  getZoneMapFrame,
} from '../../src/components/zones/photoLayout';

describe.each([
  { width: 320, height: 290 },
  { width: 390, height: 640 },
  { width: 1180, height: 620 },
])('in a viewport of $width × $height', viewport => {
  it('getZoneMapFrame keeps every zone visible', () => {
    const frame = getZoneMapFrame(viewport);
    const framing = standardFraming(samplePhoto);
    const vertices = Object.values(zonePolygons(samplePhoto.contours, samplePhoto)!).flat();
    const bounds = boundsOf(
      vertices.map(({ x, y }) => ({
        x: frame.x + ((x - framing.x) / framing.width) * frame.width,
        y: frame.y + ((y - framing.y) / framing.height) * frame.height,
      })),
    );
    expect(Math.min(bounds.x, bounds.y)).toBeGreaterThan(0);
    expect(bounds.x + bounds.width).toBeLessThan(viewport.width);
    expect(bounds.y + bounds.height).toBeLessThan(viewport.height);
  });

  it('getRotatePhotoStyle fills one dimension without overflowing the other', () => {
    const { width, aspectRatio } = getRotatePhotoStyle(viewport);
    const height = width / aspectRatio;
    expect(Math.max(width / viewport.width, height / viewport.height)).toBeCloseTo(1);
  });
});

describe('getScrollOffset, with the bottom 300 of 600 points covered', () => {
  it.each([
    ['is 0 for a visible target', 100, 0],
    ['moves a covered target 28 points above the inset', 400, 178],
    ['does not exceed the inset', 550, 300],
  ])('%s', (_title, y, expectedOffset) => {
    const target = { x: 0, y, width: 100, height: 50 };
    expect(getScrollOffset(target, { width: 390, height: 600 }, 300)).toBe(expectedOffset);
  });
});
