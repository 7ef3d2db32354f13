import { FRAME_ASPECT, type Box, type DetectedFace } from '@semblante/domain';
import { Platform } from 'react-native';
import type { Face } from 'react-native-vision-camera-face-detector';

// A `Face` is a native object with getters. On the back camera its signs are the domain's.
const plainFace = (face: Face, box: Box): DetectedFace => ({
  yawDeg: face.yawAngle,
  pitchDeg: face.pitchAngle,
  rollDeg: face.rollAngle,
  box,
});

export function stillFace(face: Face): DetectedFace {
  const { bounds, frameWidth, frameHeight } = face;
  return plainFace(face, {
    x: bounds.x / frameWidth,
    y: bounds.y / frameHeight,
    width: bounds.width / frameWidth,
    height: bounds.height / frameHeight,
  });
}

type Placement = Pick<Face, 'bounds' | 'frameWidth' | 'frameHeight'>;

const turnedClockwise = ({ bounds, frameWidth, frameHeight }: Placement): Placement => ({
  bounds: {
    x: frameHeight - bounds.y - bounds.height,
    y: bounds.x,
    width: bounds.height,
    height: bounds.width,
  },
  frameWidth: frameHeight,
  frameHeight: frameWidth,
});

export function liveFace(face: Face): DetectedFace {
  // Android reports in the upright frame; iOS in the sensor's buffer, which lies on its side.
  const { bounds, frameWidth, frameHeight } = Platform.OS === 'ios' ? turnedClockwise(face) : face;
  // A 9:16 frame is the middle of the 3:4 photo, at its full height.
  const photoWidth = frameHeight * FRAME_ASPECT;
  return plainFace(face, {
    x: (bounds.x + (photoWidth - frameWidth) / 2) / photoWidth,
    y: bounds.y / frameHeight,
    width: bounds.width / photoWidth,
    height: bounds.height / frameHeight,
  });
}
