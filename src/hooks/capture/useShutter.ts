import {
  isAutoCaptureDue,
  isShutterEnabled,
  judgeStill,
  startStep,
  retryStep,
  applyTick,
  type DetectedFace,
} from '@semblante/domain';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { failureCodeOf } from '../../services/api/ApiError';
import type { Shutter } from '../../services/camera/Camera';
import { useServices } from '../useServices';
import { useSessionActions } from '../useSessionActions';
import type { GuideStore } from './guideStore';
import type { DeviceErrorCode } from './useCaptureStatus';

interface ShutterOptions {
  sessionId: string;
  guideStore: GuideStore;
  isAutoCaptureEnabled: boolean;
  onSaved(): void;
  onError(errorCode: DeviceErrorCode): void;
}

export interface ShutterController {
  cameraRef: RefObject<Shutter | null>;
  isCapturing: boolean;
  capturePhoto(): void;
  captureUnverifiedPhoto(): void;
}

/** Runs one manual or automatic capture at a time and saves valid stills to the draft. */
export function useShutter(options: ShutterOptions): ShutterController {
  const { sessionId, guideStore, isAutoCaptureEnabled, onSaved, onError } = options;
  const { haptics, crashReports } = useServices();
  const { reserveShot, keepShot, discardShot } = useSessionActions();
  const cameraRef = useRef<Shutter>(null);
  // The state alone would not block a second tap that arrives before the next render.
  const isCapturingRef = useRef(false);
  const [isCapturing, setIsCapturing] = useState(false);

  /** Resolves to false if the still fails validation. Unsaved files are always deleted. */
  async function saveStill(camera: Shutter, liveFace: DetectedFace | null): Promise<boolean> {
    const { angle } = guideStore.getState().aim;
    const { id, files } = await reserveShot(sessionId);
    let isSaved = false;
    try {
      const still = await camera.takeStill(files, { contours: angle === 'frontal' });
      const measurements = judgeStill(angle, still, liveFace);
      if (measurements) {
        await keepShot(sessionId, { id, angle, ...measurements });
        isSaved = true;
      }
    } finally {
      if (!isSaved) await discardShot(sessionId, id);
    }
    return isSaved;
  }

  function handleCaptureError(error: unknown): void {
    if (failureCodeOf(error) === 'storage_failed') {
      onError('storageFailed');
      return;
    }
    // Stopping the camera resets the guide and cancels the capture in flight, which is no error.
    const wasCancelled = guideStore.getState().caption.instruction === 'starting';
    if (wasCancelled) return;
    crashReports.report(error);
    onError('failed');
  }

  /** `liveFace` is null for a capture without the angle check. */
  async function runCapture(liveFace: DetectedFace | null): Promise<void> {
    if (isCapturingRef.current || !cameraRef.current) return;
    isCapturingRef.current = true;
    setIsCapturing(true);
    try {
      if (await saveStill(cameraRef.current, liveFace)) {
        haptics.play('success');
        // Restarts the hold, so that auto-capture cannot fire again before the step changes.
        guideStore.updateState((guide, now) => startStep(guide, guide.aim, now));
        onSaved();
      } else {
        haptics.play('warning');
        guideStore.updateState(retryStep);
      }
    } catch (error) {
      handleCaptureError(error);
    } finally {
      isCapturingRef.current = false;
      setIsCapturing(false);
    }
  }

  const runAutoCaptureIfDue = useEffectEvent(() => {
    const guide = guideStore.getState();
    if (isAutoCaptureDue(guide)) void runCapture(guide.face);
  });
  useEffect(() => {
    if (!isAutoCaptureEnabled) return undefined;
    return guideStore.subscribe(() => runAutoCaptureIfDue());
  }, [isAutoCaptureEnabled, guideStore]);

  return {
    cameraRef,
    isCapturing,
    capturePhoto() {
      // The reading may have expired since the button last rendered.
      guideStore.updateState(applyTick);
      const guide = guideStore.getState();
      if (isShutterEnabled(guide)) void runCapture(guide.face);
    },
    captureUnverifiedPhoto() {
      if (guideStore.getState().fallback === 'offered') void runCapture(null);
    },
  };
}
