import fc from 'fast-check';
import { createFace, GuideSimulator } from '../../../test/support/GuideSimulator';
import type { DetectedFace } from '../face';
import { isShutterEnabled } from './guide';
import { TIMING } from './thresholds';

fc.configureGlobal({ seed: 3, numRuns: 30 });

const FRONTAL_FACE = createFace('frontal');

function measureAutoCaptureTimeMs(face: DetectedFace, intervalMs: number) {
  const simulator = new GuideSimulator('frontal');
  simulator.streamReadings([face], 4000, intervalMs);
  return simulator.autoCaptureTimeMs ?? Infinity;
}

describe.each([
  { advice: 'closer', overrides: { box: { x: 0.4, y: 0.4, width: 0.2, height: 0.2 } } },
  { advice: 'farther', overrides: { box: { x: 0.15, y: 0.15, width: 0.7, height: 0.7 } } },
  { advice: 'center', overrides: { box: { ...FRONTAL_FACE.box, x: 0.05 } } },
  { advice: 'chinUp', overrides: { pitchDeg: -12 } },
  { advice: 'chinDown', overrides: { pitchDeg: 12 } },
  { advice: 'level', overrides: { rollDeg: -9 } },
])('the advice $advice', ({ advice, overrides }) => {
  const face = createFace('frontal', overrides);
  let simulator: GuideSimulator;
  beforeEach(() => {
    simulator = new GuideSimulator('frontal');
    simulator.streamReadings([face], 300);
  });

  it('is displayed', () => {
    expect(simulator.instruction).toBe(advice);
  });

  it('leaves the shutter enabled', () => {
    expect(isShutterEnabled(simulator.guide)).toBe(true);
  });

  it('delays auto-capture by 1 to 2 s', () => {
    fc.assert(
      fc.property(fc.integer({ min: 30, max: 400 }), intervalMs => {
        const baselineMs = measureAutoCaptureTimeMs(FRONTAL_FACE, intervalMs);
        const delayMs = measureAutoCaptureTimeMs(face, intervalMs) - baselineMs;
        expect(delayMs).toBeGreaterThan(1000);
        expect(delayMs).toBeLessThanOrEqual(2000);
      }),
    );
  });

  it('stops delaying auto-capture once the pose is corrected', () => {
    simulator.streamReadings([FRONTAL_FACE], 2000);
    expect(simulator.autoCaptureTimeMs).toBe(300 + TIMING.holdMs);
  });
});

it('gives no pitch or roll advice on a profile step', () => {
  const simulator = new GuideSimulator('leftProfile');
  simulator.sendReading([createFace('leftProfile', { pitchDeg: 20, rollDeg: 20 })]);
  expect(simulator.instruction).toBe('hold');
});
