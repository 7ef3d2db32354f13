import { aimFor, type Aim, type Angle } from '@semblante/domain';
import type { ViewfinderProps } from '../../services/camera/Camera';
import type { CaptureView, SessionView } from '../../types/session';
import { usePreference } from '../usePreference';
import type { GuideStore } from './guideStore';
import { useCaptureStatus, type CaptureStatus } from './useCaptureStatus';
import { useCaptureSteps, type CaptureSteps } from './useCaptureSteps';
import { useGuidance } from './useGuidance';
import { useLastVisitCapture } from './useLastVisitCapture';
import { usePreparationSheet, type PreparationSheetState } from './usePreparationSheet';
import { useShutter, type ShutterController } from './useShutter';

export interface CaptureController {
  status: CaptureStatus;
  patientName: string | undefined;
  aim: Aim;
  lastVisitCapture: CaptureView | null;
  guideStore: GuideStore;
  steps: CaptureSteps;
  shutter: ShutterController;
  preparation: PreparationSheetState;
  viewfinderProps: ViewfinderProps;
  clearError(): void;
}

/** The Capture screen's state and actions. Readings go to `guideStore` and cause no re-render. */
export function useCapture(session: SessionView, retakeAngle?: Angle): CaptureController {
  const { id: sessionId, patientId } = session;
  const { status, patientName, isVisible, reportError, clearError } = useCaptureStatus(patientId);
  const steps = useCaptureSteps(session, retakeAngle);
  const lastVisitCapture = useLastVisitCapture(patientId, steps.angle);
  const preparation = usePreparationSheet();
  const [prefersAutoCapture] = usePreference('autoCapture');

  const isCameraActive = isVisible && !preparation.isOpen && !steps.isComplete;
  const isGuidanceEnabled = isCameraActive && status === 'ready';
  const aim = aimFor(steps.angle, lastVisitCapture?.yawDeg ?? null);
  const { guideStore, handleFaces } = useGuidance(aim, isGuidanceEnabled, reportError);
  const shutter = useShutter({
    sessionId,
    guideStore,
    isAutoCaptureEnabled: prefersAutoCapture && isGuidanceEnabled,
    onSaved: () => steps.selectAngle(null),
    onError: reportError,
  });

  return {
    status,
    patientName,
    aim,
    lastVisitCapture,
    guideStore,
    steps,
    shutter,
    preparation,
    viewfinderProps: {
      ref: shutter.cameraRef,
      active: isCameraActive,
      angle: steps.angle,
      onFaces: handleFaces,
      onFault: reportError,
      onResumed: clearError,
    },
    clearError,
  };
}
