import fc from 'fast-check';
import { aimFor, turnToward } from './aim';
import { ANGLES, isInWindow } from './angles';
import { turnDirection } from './instruction';

fc.configureGlobal({ seed: 3, numRuns: 300 });

describe('aimFor', () => {
  it('targets the ideal yaw on a first visit', () => {
    expect(aimFor('left34', null).yawDeg).toBe(-40);
  });

  it('targets the yaw of the last visit', () => {
    expect(aimFor('left34', -30).yawDeg).toBe(-30);
  });

  it('clamps the yaw of the last visit to 3° inside the window', () => {
    expect(aimFor('left34', -25).yawDeg).toBe(-28);
  });
});

describe('turnToward', () => {
  it.each([
    { angle: 'frontal', yawDeg: 40, expected: 'lessRightCheek' },
    { angle: 'frontal', yawDeg: -40, expected: 'lessLeftCheek' },
    { angle: 'left34', yawDeg: 0, expected: 'moreLeftCheek' },
    { angle: 'left34', yawDeg: 40, expected: 'moreLeftCheek' },
    { angle: 'left34', yawDeg: -60, expected: 'lessLeftCheek' },
    { angle: 'leftProfile', yawDeg: -40, expected: 'moreLeftCheek' },
    { angle: 'right34', yawDeg: -90, expected: 'moreRightCheek' },
    { angle: 'right34', yawDeg: 60, expected: 'lessRightCheek' },
    { angle: 'rightProfile', yawDeg: 88, expected: null },
  ] as const)('returns $expected for $angle at yaw $yawDeg', ({ angle, yawDeg, expected }) => {
    expect(turnToward(aimFor(angle, null), yawDeg, false)).toBe(expected);
  });

  it('requests a turn from the ideal yaw to the yaw of the last visit', () => {
    expect(turnToward(aimFor('left34', -30), -40, false)).toBe('lessLeftCheek');
  });

  it('converges inside the window from any initial yaw and any last visit', () => {
    const yawArbitrary = fc.integer({ min: -110, max: 110 });
    const inputArbitrary = fc.record({
      angle: fc.constantFrom(...ANGLES),
      lastVisitYawDeg: fc.option(yawArbitrary),
      initialYawDeg: yawArbitrary,
    });
    fc.assert(
      fc.property(inputArbitrary, ({ angle, lastVisitYawDeg, initialYawDeg }) => {
        const aim = aimFor(angle, lastVisitYawDeg);
        let yawDeg = initialYawDeg;
        for (let stepCount = 0; stepCount < 250; stepCount += 1) {
          const turn = turnToward(aim, yawDeg, true);
          if (turn) yawDeg += turnDirection(turn);
        }
        expect(turnToward(aim, yawDeg, true)).toBeNull();
        expect(isInWindow(angle, yawDeg)).toBe(true);
      }),
    );
  });
});
