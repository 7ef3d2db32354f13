import {
  boundsOf,
  FRAME_ASPECT,
  FRAMED_FACE,
  GUIDE_FACE,
  standardFraming,
  type Box,
  type FacePhoto,
} from '@semblante/domain';
import fc from 'fast-check';
import { faceArbitrary, poseArbitrary, projectFace, PROPERTY_OPTIONS } from './faceArbitraries';

const PHOTO_WITHOUT_FACE: FacePhoto = { width: 1536, height: 2048, faceBox: null, contours: null };
const GUIDE_BOX: Box = {
  x: 0.3,
  y: GUIDE_FACE.centerY - GUIDE_FACE.height / 2,
  width: 0.4,
  height: GUIDE_FACE.height,
};

const detectionArbitrary = fc.tuple(faceArbitrary, poseArbitrary).map(([face, pose]) => {
  const contours = projectFace(face, pose);
  return { ...pose.imageSize, contours, faceBox: boundsOf(contours.oval) };
});

/** Returns the center and height of `box` as fractions of the photo's standard frame. */
function measureInFrame(photo: FacePhoto, box: Box) {
  const framing = standardFraming(photo);
  return {
    centerX: (box.x + box.width / 2 - framing.x) / framing.width,
    centerY: (box.y + box.height / 2 - framing.y) / framing.height,
    height: box.height / framing.height,
  };
}

describe.each([
  ['contours', { faceBox: null }],
  ['a face box', { contours: null }],
  ['contours and a conflicting face box', { faceBox: GUIDE_BOX }],
])('standardFraming with %s', (_description, overrides) => {
  it('gives every face the same size and position', () => {
    const property = fc.property(detectionArbitrary, detection => {
      expect(measureInFrame({ ...detection, ...overrides }, detection.faceBox)).toEqual({
        centerX: expect.closeTo(0.5, 6),
        centerY: expect.closeTo(FRAMED_FACE.centerY, 6),
        height: expect.closeTo(FRAMED_FACE.height, 6),
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns a 3:4 frame for any image size', () => {
    const property = fc.property(detectionArbitrary, detection => {
      const { width, height } = standardFraming({ ...detection, ...overrides });
      expect((width * detection.width) / (height * detection.height)).toBeCloseTo(FRAME_ASPECT, 6);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('standardFraming', () => {
  const photo = { ...PHOTO_WITHOUT_FACE, faceBox: GUIDE_BOX };

  it('frames the capture guide when no face was detected', () => {
    expect(measureInFrame(PHOTO_WITHOUT_FACE, GUIDE_BOX)).toEqual({
      centerX: expect.closeTo(0.5, 6),
      centerY: expect.closeTo(FRAMED_FACE.centerY, 6),
      height: expect.closeTo(FRAMED_FACE.height, 6),
    });
  });

  it('ignores a face box under one pixel high', () => {
    const faceBox = { ...GUIDE_BOX, height: 1e-6 };
    expect(standardFraming({ ...photo, faceBox })).toEqual(standardFraming(PHOTO_WITHOUT_FACE));
  });

  it.each([-8, 8])('ignores a frontal yaw of %d°', yawDeg => {
    expect(standardFraming({ ...photo, yawDeg })).toEqual(standardFraming(photo));
  });

  it.each([-90, -40, 40, 90])('offsets the face toward the nose at a yaw of %d°', yawDeg => {
    const { centerX } = measureInFrame({ ...photo, yawDeg }, GUIDE_BOX);
    expect(Math.sign(centerX - 0.5)).toBe(Math.sign(yawDeg));
  });

  it.each([-90, -40, 40, 90])('keeps the vertical framing at a yaw of %d°', yawDeg => {
    const { y, height } = standardFraming(photo);
    expect(standardFraming({ ...photo, yawDeg })).toMatchObject({ y, height });
  });
});
