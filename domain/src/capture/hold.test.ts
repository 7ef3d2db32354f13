import fc from 'fast-check';
import { createFace, GuideSimulator } from '../../../test/support/GuideSimulator';
import { ANGLES } from './angles';
import { getAutoCaptureProgress } from './guide';
import { TIMING } from './thresholds';

fc.configureGlobal({ seed: 3 });

const FRONTAL_FACE = createFace('frontal');

describe('auto-capture', () => {
  it.each(ANGLES)('fires for %s on the first reading after the hold, at any frame rate', angle => {
    fc.assert(
      fc.property(fc.integer({ min: 30, max: 2000 }), intervalMs => {
        const simulator = new GuideSimulator(angle);
        simulator.streamReadings([createFace(angle)], 3000, intervalMs);
        expect(simulator.autoCaptureTimeMs).toBeGreaterThanOrEqual(TIMING.holdMs);
        expect(simulator.autoCaptureTimeMs).toBeLessThan(TIMING.holdMs + intervalMs);
      }),
    );
  });

  it('does not count a 5 s gap between readings as a hold', () => {
    const simulator = new GuideSimulator('frontal');
    simulator.streamReadings([FRONTAL_FACE], 600);
    simulator.advanceTime(5000);
    simulator.sendReading([FRONTAL_FACE]);
    expect(simulator.autoCaptureTimeMs).toBeNull();
  });

  it('does not fire while the head turns through the window', () => {
    const simulator = new GuideSimulator('right34');
    simulator.streamReadings(index => [createFace('right34', { yawDeg: 20 + index })], 2000);
    expect(simulator.autoCaptureTimeMs).toBeNull();
  });

  it('does not fire while the face box oscillates', () => {
    function createOscillatingFaces(index: number) {
      const y = FRONTAL_FACE.box.y + 0.05 * Math.sin(index / 2);
      return [createFace('frontal', { box: { ...FRONTAL_FACE.box, y } })];
    }
    const simulator = new GuideSimulator('frontal');
    simulator.streamReadings(createOscillatingFaces, 5000);
    expect(simulator.autoCaptureTimeMs).toBeNull();
  });

  it('fires when every fifth reading is empty', () => {
    const simulator = new GuideSimulator('frontal');
    simulator.streamReadings(index => (index % 5 === 3 ? [] : [FRONTAL_FACE]), 1000);
    expect(simulator.autoCaptureTimeMs).toBe(TIMING.holdMs);
  });
});

describe('getAutoCaptureProgress', () => {
  let simulator: GuideSimulator;
  beforeEach(() => {
    simulator = new GuideSimulator('frontal');
    simulator.streamReadings([FRONTAL_FACE], TIMING.holdMs / 2);
  });

  it('returns 0.5 halfway through the hold', () => {
    simulator.sendReading([FRONTAL_FACE]);
    expect(getAutoCaptureProgress(simulator.guide)).toBe(0.5);
  });

  it('returns 0 after the yaw leaves the window', () => {
    simulator.sendReading([createFace('frontal', { yawDeg: 20 })]);
    expect(getAutoCaptureProgress(simulator.guide)).toBe(0);
  });
});

describe('retryStep', () => {
  let simulator: GuideSimulator;
  beforeEach(() => {
    simulator = new GuideSimulator('frontal');
    simulator.sendReading([FRONTAL_FACE]);
    simulator.retryStep();
  });

  it('displays "again" during the retry delay', () => {
    simulator.streamReadings([FRONTAL_FACE], 1000);
    expect(simulator.instruction).toBe('again');
  });

  it('delays auto-capture by TIMING.retryMs', () => {
    simulator.streamReadings([FRONTAL_FACE], 3000);
    expect(simulator.autoCaptureTimeMs).toBe(TIMING.retryMs + TIMING.holdMs);
  });
});
