import { toPixels, type DetectedFace, type Point, type Size } from '@semblante/domain';
import mapValues from 'lodash-es/mapValues';
import { Platform } from 'react-native';
import type { CameraOutput } from 'react-native-vision-camera';
import type * as Library from 'react-native-vision-camera-face-detector';
import { contours } from '../../../../dev/samplePatient/frontal.json';
import { mockDevice } from './mockDevice';

/** An upright live frame with the photo's full field of view. */
const FULL_FRAME_SIZE = { width: 960, height: 1280 };

function reversePoints(points: Point[]) {
  return [...points].reverse();
}

/** The sample patient's contours in ML Kit's format, where LEFT is the image's left. */
const ML_KIT_CONTOURS: Required<Library.Contours> = {
  FACE: contours.oval,
  LEFT_EYEBROW_TOP: contours.rightBrowTop,
  LEFT_EYEBROW_BOTTOM: contours.rightBrowBottom,
  RIGHT_EYEBROW_TOP: contours.leftBrowTop,
  RIGHT_EYEBROW_BOTTOM: contours.leftBrowBottom,
  LEFT_EYE: contours.rightEye,
  RIGHT_EYE: [
    ...reversePoints(contours.leftEye.slice(0, 9)),
    ...reversePoints(contours.leftEye.slice(9)),
  ],
  UPPER_LIP_TOP: contours.upperLipTop,
  UPPER_LIP_BOTTOM: contours.upperLipBottom,
  LOWER_LIP_TOP: reversePoints(contours.lowerLipTop),
  LOWER_LIP_BOTTOM: reversePoints(contours.lowerLipBottom),
  NOSE_BRIDGE: contours.noseBridge,
  NOSE_BOTTOM: [contours.noseBottom[1], contours.noseBottom[2], contours.noseBottom[0]],
  LEFT_CHEEK: contours.rightCheek,
  RIGHT_CHEEK: contours.leftCheek,
};

function getPixelBounds({ box }: DetectedFace, frameSize: Size): Library.Bounds {
  return {
    ...toPixels(box, frameSize),
    width: box.width * frameSize.width,
    height: box.height * frameSize.height,
  };
}

function createNativeFaces(
  options: Library.ImageFaceDetectorOptions,
  frameSize: Size,
  getBounds: (face: DetectedFace) => Library.Bounds,
) {
  const { runContours, runLandmarks, runClassifications } = options;
  // In fast mode, ML Kit computes no angles when contours are the only enabled feature.
  const hasAngles = !runContours || runLandmarks || runClassifications;
  const detectedFaces = runContours ? mockDevice.faces.slice(0, 1) : mockDevice.faces;
  const pixelContours = mapValues(ML_KIT_CONTOURS, points =>
    points.map(point => toPixels(point, frameSize)),
  );

  return detectedFaces.map((face): Library.Face => {
    const prototype: Omit<Library.Face, 'name' | 'equals' | 'dispose'> = {
      bounds: getBounds(face),
      yawAngle: hasAngles ? face.yawDeg : 0,
      pitchAngle: hasAngles ? face.pitchDeg : 0,
      rollAngle: hasAngles ? face.rollDeg : 0,
      frameWidth: frameSize.width,
      frameHeight: frameSize.height,
      contours: runContours ? mockDevice.transformContours(pixelContours) : undefined,
    };
    // A Nitro object has no own properties, so spreading or serializing it yields nothing.
    return Object.create(prototype);
  });
}

export const createFaceDetectorOutput: typeof Library.createFaceDetectorOutput = options => {
  mockDevice.liveDetectorOptions = options;
  return {} as CameraOutput;
};

/** Reports the faces of one live frame, center-cropped to `uprightWidth` pixels. */
export function emitLiveFrame(uprightWidth = FULL_FRAME_SIZE.width) {
  const options = mockDevice.liveDetectorOptions!;

  function getUprightBounds(face: DetectedFace) {
    const bounds = getPixelBounds(face, FULL_FRAME_SIZE);
    return { ...bounds, x: bounds.x - (FULL_FRAME_SIZE.width - uprightWidth) / 2 };
  }
  function getSensorBounds(face: DetectedFace) {
    const { x, y, width, height } = getUprightBounds(face);
    return { x: y, y: uprightWidth - x - width, width: height, height: width };
  }

  if (Platform.OS === 'ios') {
    const sensorSize = { width: FULL_FRAME_SIZE.height, height: uprightWidth };
    options.onFacesDetected(createNativeFaces(options, sensorSize, getSensorBounds));
  } else {
    const uprightSize = { width: uprightWidth, height: FULL_FRAME_SIZE.height };
    options.onFacesDetected(createNativeFaces(options, uprightSize, getUprightBounds));
  }
}

export const createImageFaceDetector: typeof Library.createImageFaceDetector = (options = {}) => {
  const detectFaces: Library.ImageFaceDetector['detectFaces'] = image => {
    const uri = String(image);
    const file = mockDevice.files.get(uri.replace('file://', ''));
    if (!file || !uri.startsWith('file://')) throw new Error(`Failed to load image from ${uri}`);
    // HybridImageFaceDetector.swift ignores the orientation metadata.
    if (!file.isUpright) return [];
    return createNativeFaces(options, file, face => getPixelBounds(face, file));
  };
  return { detectFaces } as Library.ImageFaceDetector;
};
