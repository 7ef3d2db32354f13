import fc from 'fast-check';
import { createFace, GuideSimulator } from '../../../test/support/GuideSimulator';
import { noseDirection } from './angles';

fc.configureGlobal({ seed: 3, numRuns: 150 });

function createFaces(...yawsDeg: number[]) {
  return yawsDeg.map(yawDeg => createFace('leftProfile', { yawDeg }));
}

describe('the profile fallback', () => {
  it.each([
    { failure: 'loses the face', faceCount: 0 },
    { failure: 'repeats the same yaw', faceCount: 1 },
    { failure: 'reports two faces', faceCount: 2 },
  ])('is offered when the detector $failure between 45° and 69°', ({ faceCount }) => {
    const inputArbitrary = fc.record({
      angle: fc.constantFrom('leftProfile', 'rightProfile'),
      limitDeg: fc.integer({ min: 45, max: 69 }),
      intervalMs: fc.integer({ min: 30, max: 400 }),
    });
    fc.assert(
      fc.property(inputArbitrary, ({ angle, limitDeg, intervalMs }) => {
        const face = createFace(angle, { yawDeg: limitDeg * noseDirection(angle) });
        const simulator = new GuideSimulator(angle);
        simulator.sendReading([face]);
        simulator.streamReadings(Array(faceCount).fill(face), 1600, intervalMs);
        expect(simulator.guide.fallback).toBe('offered');
      }),
    );
  });

  it.each([
    { reason: 'the step is not a profile', angle: 'left34', yawsDeg: [-55] },
    { reason: 'the yaw stayed below 25°', angle: 'leftProfile', yawsDeg: [-24] },
    { reason: 'the head turned to the wrong side', angle: 'leftProfile', yawsDeg: [55] },
    { reason: 'the reading had two faces', angle: 'leftProfile', yawsDeg: [-55, -55] },
  ] as const)('is not offered after a lost face when $reason', ({ angle, yawsDeg }) => {
    const simulator = new GuideSimulator(angle);
    simulator.streamReadings(createFaces(...yawsDeg), 3000);
    simulator.streamReadings([], 10_000);
    expect(simulator.observedFallbacks).not.toContain('offered');
  });

  it('is not offered while the face stays in view below 45°', () => {
    const simulator = new GuideSimulator('leftProfile');
    simulator.streamReadings(createFaces(-40), 10_000);
    expect(simulator.observedFallbacks).not.toContain('offered');
  });

  it('is not offered during a slow turn that ends inside the window', () => {
    const simulator = new GuideSimulator('leftProfile');
    simulator.streamReadings(index => createFaces(-40 - index / 2), 4500);
    simulator.streamReadings(createFaces(-85), 4500);
    expect(simulator.observedFallbacks).not.toContain('offered');
  });

  it('is offered when only every fourth reading reaches 70°', () => {
    const simulator = new GuideSimulator('leftProfile');
    simulator.streamReadings(index => createFaces(index % 4 === 0 ? -70 : -68), 2000);
    expect(simulator.guide.fallback).toBe('offered');
  });

  it.each([
    { yawDeg: -44, expected: 'offered' },
    { yawDeg: -20, expected: 'none' },
  ])('is $expected after the head turns back to yaw $yawDeg', ({ yawDeg, expected }) => {
    const simulator = new GuideSimulator('leftProfile');
    simulator.streamReadings(createFaces(-55), 2000);
    simulator.sendReading(createFaces(yawDeg));
    expect(simulator.guide.fallback).toBe(expected);
  });

  it('is offered for a turn that was made before the step started', () => {
    const simulator = new GuideSimulator('left34');
    simulator.sendReading(createFaces(-52));
    simulator.startStep('leftProfile');
    simulator.streamReadings([], 1000);
    expect(simulator.guide.fallback).toBe('offered');
  });

  it('is offered after a profile still fails validation', () => {
    const simulator = new GuideSimulator('leftProfile');
    simulator.sendReading(createFaces(-72));
    simulator.retryStep();
    simulator.streamReadings(createFaces(-72), 500);
    expect(simulator.guide.fallback).toBe('offered');
  });

  describe('when the face is lost below 45°', () => {
    let simulator: GuideSimulator;
    beforeEach(() => {
      simulator = new GuideSimulator('leftProfile');
      simulator.sendReading(createFaces(-40));
      simulator.streamReadings([], 3000);
    });

    it('requests a second turn', () => {
      expect(simulator.guide.fallback).toBe('repeatTurn');
    });

    it('is offered once the step has lasted 6 s', () => {
      simulator.streamReadings([], 3000);
      expect(simulator.guide.fallback).toBe('offered');
    });

    it('is offered after the second turn passes 45°', () => {
      simulator.sendReading(createFaces(-48));
      simulator.streamReadings([], 1000);
      expect(simulator.guide.fallback).toBe('offered');
    });
  });
});
