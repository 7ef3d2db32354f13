import type { DetectedFace, Size } from '@semblante/domain';
import type { CameraViewProps, PhotoOutputOptions } from 'react-native-vision-camera';
import type { Contours, FaceDetectorOutputOptions } from 'react-native-vision-camera-face-detector';

interface MockImageFile extends Size {
  format: string;
  quality: number;
  /** False when the pixels are in sensor orientation and only metadata rotates them. */
  isUpright: boolean;
}

export interface MockDevice {
  hasBackCamera: boolean;
  maxZoom: number;
  isDiskFull: boolean;
  /** Landscape, as the sensor is mounted. */
  sensorSize: Size;
  /** The faces in front of the camera, in fractions of the upright photo. */
  faces: DetectedFace[];
  /** Applied to each face's contours before the detector returns them. */
  transformContours(contours: Contours): Contours;
  files: Map<string, MockImageFile>;
  undisposedObjects: Set<object>;
  cameraProps: CameraViewProps | null;
  /** On a phone, each reconfiguration cancels the capture in flight. */
  configurationCount: number;
  photoOptions: Partial<PhotoOutputOptions> | null;
  liveDetectorOptions: FaceDetectorOutputOptions | null;
}

function createMockDevice(): MockDevice {
  return {
    hasBackCamera: true,
    maxZoom: 10,
    isDiskFull: false,
    sensorSize: { width: 4032, height: 3024 },
    faces: [],
    transformContours: contours => contours,
    files: new Map(),
    undisposedObjects: new Set(),
    cameraProps: null,
    configurationCount: 0,
    photoOptions: null,
    liveDetectorOptions: null,
  };
}

/** The state shared by the mocks of the camera, detector and image libraries. */
export const mockDevice = createMockDevice();

export function resetMockDevice() {
  Object.assign(mockDevice, createMockDevice());
}
