import fc from 'fast-check';
import { createFace, GuideSimulator } from '../../../test/support/GuideSimulator';
import { ANGLES } from './angles';
import { isShutterEnabled } from './guide';
import { TIMING } from './thresholds';

fc.configureGlobal({ seed: 3, numRuns: 150 });

const FRONTAL_FACE = createFace('frontal');
const yawArbitrary = fc.integer({ min: -100, max: 100 });

describe('the shutter', () => {
  it.each([
    { angle: 'frontal', minDeg: -8, maxDeg: 8 },
    { angle: 'left34', minDeg: -50, maxDeg: -25 },
    { angle: 'leftProfile', minDeg: -100, maxDeg: -70 },
    { angle: 'right34', minDeg: 25, maxDeg: 50 },
    { angle: 'rightProfile', minDeg: 70, maxDeg: 100 },
  ] as const)('is enabled for $angle only from $minDeg to $maxDeg', ({ angle, minDeg, maxDeg }) => {
    const simulator = new GuideSimulator(angle);
    for (let yawDeg = -100; yawDeg <= 100; yawDeg += 0.5) {
      simulator.sendReading([createFace(angle, { yawDeg })]);
      const actual = { yawDeg, isEnabled: isShutterEnabled(simulator.guide) };
      expect(actual).toEqual({ yawDeg, isEnabled: yawDeg >= minDeg && yawDeg <= maxDeg });
    }
  });

  it.each([
    { reading: 'no face', faces: [] },
    { reading: 'two faces', faces: [FRONTAL_FACE, FRONTAL_FACE] },
    { reading: 'a NaN yaw', faces: [createFace('frontal', { yawDeg: NaN })] },
  ])('is disabled by a reading with $reading', ({ faces }) => {
    const simulator = new GuideSimulator('frontal');
    simulator.sendReading([FRONTAL_FACE]);
    simulator.sendReading(faces);
    expect(isShutterEnabled(simulator.guide)).toBe(false);
  });

  it.each([
    { ageMs: TIMING.staleMs, expected: true },
    { ageMs: TIMING.staleMs + 1, expected: false },
  ])('has enabled=$expected when the reading is $ageMs ms old', ({ ageMs, expected }) => {
    const simulator = new GuideSimulator('frontal');
    simulator.sendReading([FRONTAL_FACE]);
    simulator.advanceTime(ageMs);
    expect(isShutterEnabled(simulator.guide)).toBe(expected);
  });

  it('is disabled when the next step starts', () => {
    const simulator = new GuideSimulator('frontal');
    simulator.sendReading([FRONTAL_FACE]);
    simulator.startStep('left34');
    expect(isShutterEnabled(simulator.guide)).toBe(false);
  });
});

describe('the instruction', () => {
  it('is "starting" until the first reading', () => {
    const simulator = new GuideSimulator('frontal');
    simulator.advanceTime(3000);
    expect(simulator.instruction).toBe('starting');
  });

  it.each([0, 2])('is "oneFace" for a reading with %i faces', faceCount => {
    const simulator = new GuideSimulator('frontal');
    simulator.sendReading(Array(faceCount).fill(FRONTAL_FACE));
    expect(simulator.instruction).toBe('oneFace');
  });

  it('is "oneFace" after the last reading expires', () => {
    const simulator = new GuideSimulator('frontal');
    simulator.sendReading([FRONTAL_FACE]);
    simulator.advanceTime(1000);
    expect(simulator.instruction).toBe('oneFace');
  });

  it('is displayed for at least TIMING.readMs, for any sequence of readings', () => {
    const readingArbitrary = fc.record({
      yawsDeg: fc.oneof(fc.tuple(yawArbitrary), fc.array(yawArbitrary, { maxLength: 3 })),
      delayMs: fc.integer({ min: 0, max: 900 }),
    });
    const readingsArbitrary = fc.array(readingArbitrary, { minLength: 5, maxLength: 40 });
    fc.assert(
      fc.property(fc.constantFrom(...ANGLES), readingsArbitrary, (angle, readings) => {
        const simulator = new GuideSimulator(angle);
        for (const { yawsDeg, delayMs } of readings) {
          simulator.sendReading(yawsDeg.map(yawDeg => createFace(angle, { yawDeg })));
          simulator.advanceTime(delayMs);
        }
        const changes = simulator.instructionChanges;
        for (let index = 1; index < changes.length; index += 1) {
          const displayedMs = changes[index].timeMs - changes[index - 1].timeMs;
          expect(displayedMs).toBeGreaterThanOrEqual(TIMING.readMs);
        }
      }),
    );
  });

  it.each([
    { angle: 'frontal', edgeDeg: 8 },
    { angle: 'frontal', edgeDeg: -8 },
    { angle: 'left34', edgeDeg: -25 },
    { angle: 'right34', edgeDeg: 50 },
    { angle: 'leftProfile', edgeDeg: -70 },
  ] as const)('is stable when the yaw of $angle jitters around $edgeDeg', ({ angle, edgeDeg }) => {
    function createJitteringFaces(index: number) {
      const jitterDeg = index % 2 === 0 ? -1 : 1;
      return [createFace(angle, { yawDeg: edgeDeg + jitterDeg })];
    }
    const intervalArbitrary = fc.integer({ min: 30, max: 400 });
    fc.assert(
      fc.property(intervalArbitrary, fc.option(yawArbitrary), (intervalMs, lastVisitYawDeg) => {
        const simulator = new GuideSimulator(angle, lastVisitYawDeg);
        simulator.streamReadings(createJitteringFaces, 6000, intervalMs);
        expect(simulator.instructionChanges.length).toBeLessThanOrEqual(2);
      }),
    );
  });

  it('does not change for a single empty reading', () => {
    const simulator = new GuideSimulator('frontal');
    simulator.streamReadings(index => (index === 20 ? [] : [FRONTAL_FACE]), 2000);
    expect(simulator.instructionChanges).toEqual([{ timeMs: 0, instruction: 'hold' }]);
  });

  it('changes immediately when the next step starts', () => {
    const simulator = new GuideSimulator('frontal');
    simulator.sendReading([FRONTAL_FACE]);
    simulator.startStep('left34');
    expect(simulator.instruction).toBe('moreLeftCheek');
  });
});
