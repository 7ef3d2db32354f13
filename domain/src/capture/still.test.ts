import { contours } from '../../../dev/samplePatient/frontal.json';
import { createFace } from '../../../test/support/GuideSimulator';
import { judgeStill, shrunkTo, type Still } from './still';

const STILL_SIZE = { width: 1536, height: 2048 };
const STILL_FACE_BOX = { x: 0.3, y: 0.25, width: 0.4, height: 0.45 };

function createStill(yawsDeg: readonly number[]): Still {
  const faces = yawsDeg.map(yawDeg => createFace('frontal', { yawDeg, box: STILL_FACE_BOX }));
  return { ...STILL_SIZE, faces, contours };
}

describe('judgeStill', () => {
  it('returns the measurements of the still, not of the live frame', () => {
    const actual = judgeStill('frontal', createStill([3]), createFace('frontal'));
    expect(actual).toEqual({ ...STILL_SIZE, yawDeg: 3, faceBox: STILL_FACE_BOX, contours });
  });

  it.each([
    { angle: 'frontal', yawsDeg: [9] },
    { angle: 'frontal', yawsDeg: [] },
    { angle: 'left34', yawsDeg: [-40, -40] },
    { angle: 'leftProfile', yawsDeg: [-60] },
    { angle: 'leftProfile', yawsDeg: [85] },
  ] as const)('rejects a $angle still whose faces have yaws $yawsDeg', ({ angle, yawsDeg }) => {
    expect(judgeStill(angle, createStill(yawsDeg), createFace(angle))).toBeNull();
  });

  it.each([
    { result: 'no face', yawsDeg: [] },
    { result: 'two faces', yawsDeg: [80, -10] },
  ])('returns the live measurements for a profile still with $result', ({ yawsDeg }) => {
    const liveFace = createFace('rightProfile', { yawDeg: 77 });
    const actual = judgeStill('rightProfile', createStill(yawsDeg), liveFace);
    expect(actual).toEqual({ ...STILL_SIZE, yawDeg: 77, faceBox: liveFace.box, contours: null });
  });

  it('returns null measurements for a profile captured without the angle check', () => {
    const actual = judgeStill('leftProfile', createStill([-52]), null);
    expect(actual).toEqual({ ...STILL_SIZE, yawDeg: null, faceBox: null, contours: null });
  });
});

describe('shrunkTo', () => {
  it.each([
    { size: { width: 3024, height: 4032 }, expected: { width: 1536, height: 2048 } },
    { size: { width: 4032, height: 3024 }, expected: { width: 2048, height: 1536 } },
  ])('scales $size down to $expected', ({ size, expected }) => {
    expect(shrunkTo(size, 2048)).toEqual(expected);
  });

  it('does not scale up', () => {
    expect(shrunkTo({ width: 720, height: 960 }, 2048)).toEqual({ width: 720, height: 960 });
  });
});
