import {
  isAutoCaptureDue,
  isShutterEnabled,
  judgeStill,
  startStep,
  retryStep,
  applyTick,
  type DetectedFace,
} from '@semblante/domain';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { failureCodeOf } from '../../services/api/ApiError';
import type { Shutter } from '../../services/camera/Camera';
import { useExclusiveAction } from '../useExclusiveAction';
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

interface StillResult {
  /** False if the still failed validation. */
  isSaved: boolean;
  faceCount: number;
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

  /** The files of a still that is not saved are always deleted. */
  async function saveStill(camera: Shutter, liveFace: DetectedFace | null): Promise<StillResult> {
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
      return { isSaved, faceCount: still.faces.length };
    } finally {
      if (!isSaved) await discardShot(sessionId, id);
    }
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
  async function captureStill(liveFace: DetectedFace | null): Promise<void> {
    if (!cameraRef.current) return;
    try {
      const { isSaved, faceCount } = await saveStill(cameraRef.current, liveFace);
      if (isSaved) {
        haptics.play('success');
        // Restarts the hold, so that auto-capture cannot fire again before the step changes.
        guideStore.updateState((guide, now) => startStep(guide, guide.aim, now));
        onSaved();
      } else {
        haptics.play('warning');
        guideStore.updateState((guide, now) => retryStep(guide, faceCount, now));
      }
    } catch (error) {
      handleCaptureError(error);
    }
  }

  const [runCapture, isCapturing] = useExclusiveAction(captureStill);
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
