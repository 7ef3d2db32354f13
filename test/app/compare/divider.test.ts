import { watermarkBox } from '@semblante/domain';
import fc from 'fast-check';
import {
  dividerUnder,
  gripOffset,
  handleX,
  labelOpacity,
  meetsLandmark,
  needsSimulationLabel,
  restingDivider,
} from '../../../src/hooks/compare/divider';
import { fitPhoto } from '../../../src/hooks/compare/fit';
import { NO_ZOOM, placeBox } from '../../../src/hooks/compare/zoom';
import { createUniformArbitrary } from '../../support/uniformArbitrary';
import {
  containerSizeArbitrary,
  fractionArbitrary,
  photoArbitrary,
  zoomArbitrary,
  assertProperty,
  containsBox,
  EPSILON,
} from './arbitraries';

const HANDLE_RADIUS = 24;
const BACK_SWIPE_WIDTH = 20;
const widthArbitrary = createUniformArbitrary(200, 1366);
const handleOffsetArbitrary = createUniformArbitrary(1 - HANDLE_RADIUS, HANDLE_RADIUS - 1);

test('the handle never overlaps the back-swipe area at either edge', () => {
  assertProperty(
    fc.property(fractionArbitrary, widthArbitrary, (divider, width) => {
      const centerX = handleX(divider, width);
      const edgeDistance = Math.min(centerX, width - centerX) - HANDLE_RADIUS;
      expect(edgeDistance).toBeGreaterThan(BACK_SWIPE_WIDTH - EPSILON);
    }),
  );
});

test('touching the handle off-center does not move the divider', () => {
  const innerDividerArbitrary = createUniformArbitrary(0.25, 0.75);
  assertProperty(
    fc.property(
      innerDividerArbitrary,
      widthArbitrary,
      handleOffsetArbitrary,
      (divider, width, handleOffset) => {
        const touchX = divider * width + handleOffset;
        expect(dividerUnder(touchX, gripOffset(touchX, divider, width), width)).toBeCloseTo(
          divider,
        );
      },
    ),
  );
});

test.each([
  { touchX: -200, expected: 0 },
  { touchX: 11, expected: 0 },
  { touchX: 379, expected: 1 },
  { touchX: 600, expected: 1 },
])('a touch at x=$touchX of 390 sets the divider to exactly $expected', ({ touchX, expected }) => {
  assertProperty(
    fc.property(handleOffsetArbitrary, handleOffset => {
      expect(dividerUnder(touchX, handleOffset, 390)).toBe(expected);
    }),
  );
});

test.each([
  { divider: 0.85, velocityX: 1500, expected: 1 },
  { divider: 0.15, velocityX: -1500, expected: 0 },
  { divider: 0.15, velocityX: 1500, expected: 0.15 },
  { divider: 0.95, velocityX: 400, expected: 0.95 },
])(
  'released at $divider with velocity $velocityX, the divider stops at $expected',
  ({ divider, velocityX, expected }) => {
    expect(restingDivider(divider, velocityX, 390)).toBe(expected);
  },
);

test('a full sweep triggers two haptics, at the center and the end, for any step sizes', () => {
  assertProperty(
    fc.property(fc.array(fractionArbitrary), steps => {
      const positions = [0, ...steps, 0.75, 1].sort((a, b) => a - b);
      const hapticPositions = positions.filter(
        (position, index) => index > 0 && meetsLandmark(positions[index - 1], position),
      );
      expect(hapticPositions).toHaveLength(2);
    }),
  );
});

test.each([
  { sideWidth: 200, expected: 1 },
  { sideWidth: 88, expected: 0.5 },
  { sideWidth: 0, expected: 0 },
])('the label of a $sideWidth-point side has opacity $expected', ({ sideWidth, expected }) => {
  expect(labelOpacity(sideWidth / 400, 400)).toBeCloseTo(expected);
});

test('the simulation label is required whenever the after side lacks the complete watermark', () => {
  const viewArbitrary = fc.record({
    zoom: fc.oneof(fc.constant(NO_ZOOM), zoomArbitrary),
    divider: createUniformArbitrary(0, 0.999),
  });
  assertProperty(
    fc.property(
      photoArbitrary,
      containerSizeArbitrary,
      viewArbitrary,
      (photo, containerSize, { zoom, divider }) => {
        const fit = fitPhoto(photo, containerSize);
        const { width, height } = fit.viewport;
        const afterSide = { x: divider * width, y: 0, width: (1 - divider) * width, height };
        const watermark = placeBox(fit, zoom, watermarkBox(photo));
        fc.pre(!containsBox(afterSide, watermark));
        expect(needsSimulationLabel(watermark, divider, fit.viewport)).toBe(true);
      },
    ),
  );
});
