import { act } from '@testing-library/react-native';
import { mockDevice } from './mockDevice';
import { emitLiveFrame } from './mockFaceDetector';
import { FACE, normalizeJson, renderViewfinder, setUpDevice } from './renderViewfinder';

function emitFrameErrors(errorCount: number) {
  for (let index = 0; index < errorCount; index += 1) {
    mockDevice.liveDetectorOptions!.onError(new Error('Image is already closed'));
  }
}

function startPreview() {
  act(() => mockDevice.cameraProps!.onPreviewStarted!());
}

describe.each(['ios', 'android'] as const)('the phone Viewfinder on %s', platform => {
  beforeEach(() => setUpDevice(platform));

  it('runs the back camera, unmirrored and in the interface orientation', async () => {
    await renderViewfinder();
    expect(mockDevice.cameraProps).toMatchObject({
      device: { position: 'back' },
      isActive: true,
      mirrorMode: 'off',
      orientationSource: 'interface',
    });
  });

  it('requests JPEG photos', async () => {
    await renderViewfinder();
    expect(mockDevice.photoOptions?.containerFormat).toBe('jpeg');
  });

  it('runs the live detector in accurate mode', async () => {
    await renderViewfinder();
    expect(mockDevice.liveDetectorOptions?.performanceMode).toBe('accurate');
  });

  it('stops the camera when active is false', async () => {
    const { updateProps } = await renderViewfinder();
    updateProps({ active: false });
    expect(mockDevice.cameraProps?.isActive).toBe(false);
  });

  it.each([720, 960])('converts the faces of a %i px frame to photo fractions', async width => {
    const { onFaces } = await renderViewfinder();
    mockDevice.faces = [FACE, { ...FACE, yawDeg: 30 }];
    emitLiveFrame(width);
    expect(normalizeJson(onFaces.mock.lastCall[0])).toEqual(mockDevice.faces);
  });

  it('does not reconfigure the session on a re-render', async () => {
    const { updateProps } = await renderViewfinder();
    updateProps({ angle: 'left34', onFaces: jest.fn() });
    expect(mockDevice.configurationCount).toBe(1);
  });

  it('calls the latest onFaces prop', async () => {
    const { updateProps } = await renderViewfinder();
    const onFaces = jest.fn();
    updateProps({ onFaces });
    emitLiveFrame();
    expect(onFaces).toHaveBeenCalledTimes(1);
  });

  it('sets no zoom before the preview starts', async () => {
    await renderViewfinder();
    expect(mockDevice.cameraProps!.zoom).toBeUndefined();
  });

  it.each([
    { maxZoom: 10, expected: 2 },
    { maxZoom: 1.5, expected: 1.5 },
  ])('sets zoom $expected when maxZoom is $maxZoom', async ({ maxZoom, expected }) => {
    mockDevice.maxZoom = maxZoom;
    await renderViewfinder();
    startPreview();
    expect(mockDevice.cameraProps!.zoom).toBe(expected);
  });

  it('clears the zoom when the preview stops, so that a restart sets it again', async () => {
    await renderViewfinder();
    startPreview();
    act(() => mockDevice.cameraProps!.onPreviewStopped!());
    expect(mockDevice.cameraProps!.zoom).toBeUndefined();
  });

  it('reports "noCamera" when the device has no back camera', async () => {
    mockDevice.hasBackCamera = false;
    const { onFault } = await renderViewfinder();
    expect(onFault.mock.calls).toEqual([['noCamera']]);
  });

  it('reports "failed" for a session error', async () => {
    const { onFault } = await renderViewfinder();
    mockDevice.cameraProps!.onError!(new Error('Camera disabled'));
    expect(onFault.mock.calls).toEqual([['failed']]);
  });

  it('reports "interrupted" when an interruption starts', async () => {
    const { onFault } = await renderViewfinder();
    mockDevice.cameraProps!.onInterruptionStarted!('unknown');
    expect(onFault.mock.calls).toEqual([['interrupted']]);
  });

  it.each(['onInterruptionEnded', 'onPreviewStarted'] as const)(
    'calls onResumed on %s',
    async eventName => {
      const { onResumed } = await renderViewfinder();
      act(() => mockDevice.cameraProps![eventName]!());
      expect(onResumed).toHaveBeenCalledTimes(1);
    },
  );

  it('ignores runs of 9 consecutive frame errors', async () => {
    const { onFault } = await renderViewfinder();
    emitFrameErrors(9);
    emitLiveFrame();
    emitFrameErrors(9);
    expect(onFault).not.toHaveBeenCalled();
  });

  it('reports "failed" after 10 consecutive frame errors', async () => {
    const { onFault } = await renderViewfinder();
    emitFrameErrors(10);
    expect(onFault.mock.calls).toEqual([['failed']]);
  });
});
