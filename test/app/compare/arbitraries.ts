import type { Box, Size } from '@semblante/domain';
import fc from 'fast-check';
import { fitPhoto } from '../../../src/hooks/compare/fit';
import { createUniformArbitrary } from '../../support/uniformArbitrary';

export const EPSILON = 1e-6;

export function assertProperty<Values>(property: fc.IProperty<Values>) {
  fc.assert(property, { seed: 4, numRuns: 200 });
}

export const fractionArbitrary = createUniformArbitrary(0, 1);
export const normalizedPointArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });

export const photoArbitrary = fc.record({
  width: fc.integer({ min: 200, max: 2048 }),
  height: fc.integer({ min: 200, max: 2048 }),
  faceBox: fc.option(
    fc.record({
      x: createUniformArbitrary(-0.1, 0.6),
      y: createUniformArbitrary(-0.1, 0.6),
      width: createUniformArbitrary(0.15, 0.6),
      height: createUniformArbitrary(0.15, 0.7),
    }),
  ),
  contours: fc.constant(null),
});

export const containerSizeArbitrary = fc.record({
  width: createUniformArbitrary(280, 1366),
  height: createUniformArbitrary(200, 1366),
});

export const fitArbitrary = fc
  .tuple(photoArbitrary, containerSizeArbitrary)
  .map(([photo, containerSize]) => fitPhoto(photo, containerSize));

export const zoomArbitrary = fc.record({
  scale: createUniformArbitrary(1, 4),
  x: createUniformArbitrary(-0.5, 1.5),
  y: createUniformArbitrary(-0.5, 1.5),
});

export function createBoxAtOrigin(size: Size): Box {
  return { x: 0, y: 0, ...size };
}

export function containsBox(outer: Box, inner: Box) {
  return (
    inner.x >= outer.x - EPSILON &&
    inner.y >= outer.y - EPSILON &&
    inner.x + inner.width <= outer.x + outer.width + EPSILON &&
    inner.y + inner.height <= outer.y + outer.height + EPSILON
  );
}
