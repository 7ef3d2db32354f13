import type { DetectedFace } from '@semblante/domain';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import type { Shutter, ViewfinderProps } from '../../../../src/services/camera/Camera';
import { createPhoneCamera } from '../../../../src/services/camera/createPhoneCamera';
import { mockDevice, resetMockDevice } from './mockDevice';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => jest.requireActual('./mockVisionCamera'));
jest.mock('react-native-vision-camera-face-detector', () =>
  jest.requireActual('./mockFaceDetector'),
);

export const FACE: DetectedFace = {
  yawDeg: -6,
  pitchDeg: 3,
  rollDeg: 2,
  box: { x: 0.2, y: 0.1, width: 0.4, height: 0.5 },
};
const STILL_PATHS = { photo: 'photo.jpg', thumbnail: 'thumbnail.jpg' };

export function setUpDevice(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  resetMockDevice();
  mockDevice.faces = [FACE];
}

/** Returns `value` after a JSON round trip, with its numbers rounded to 8 decimal places. */
export function normalizeJson(value: unknown) {
  return JSON.parse(JSON.stringify(value), (_key, item) =>
    typeof item === 'number' ? Number(item.toFixed(8)) : item,
  );
}

export async function renderViewfinder() {
  const { Viewfinder } = createPhoneCamera({ uri: path => `file:///private/${path}` });
  const ref = createRef<Shutter>();
  const handlers = { onFaces: jest.fn(), onFault: jest.fn(), onResumed: jest.fn() };
  const props: ViewfinderProps = { ref, active: true, angle: 'frontal', ...handlers };
  const { rerender } = render(<Viewfinder {...props} />);
  // Flushes the asynchronous device lookup.
  await act(async () => {});
  return {
    ...handlers,
    updateProps: (overrides: Partial<ViewfinderProps>) =>
      rerender(<Viewfinder {...props} {...overrides} />),
    takeStill: (options = { contours: true }) => ref.current!.takeStill(STILL_PATHS, options),
  };
}
