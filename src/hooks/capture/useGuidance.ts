import {
  createGuide,
  startStep,
  applyReading,
  applyTick,
  type Aim,
  type DetectedFace,
} from '@semblante/domain';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { CameraFault } from '../../services/camera/Camera';
import { createGuideStore, type GuideStore } from './guideStore';

/** Ticks expire the last reading when the detector stops reporting. */
const TICK_INTERVAL_MS = 100;
/** Includes the camera's start and the detector's first model load. */
const FRAME_TIMEOUT_MS = 15_000;

interface Guidance {
  guideStore: GuideStore;
  handleFaces(faces: DetectedFace[]): void;
}

/**
 * While `enabled` is false, readings are ignored and the state is reset. While it is true,
 * `FRAME_TIMEOUT_MS` without a reading calls `onFault`.
 */
export function useGuidance(
  aim: Aim,
  enabled: boolean,
  onFault: (fault: CameraFault) => void,
): Guidance {
  const [guideStore] = useState(() => createGuideStore(aim));
  const lastFrameAtRef = useRef(0);
  const { angle, yawDeg } = aim;

  useLayoutEffect(() => {
    guideStore.updateState((guide, now) => startStep(guide, { angle, yawDeg }, now));
  }, [guideStore, angle, yawDeg]);

  useEffect(() => {
    if (!enabled) return undefined;
    lastFrameAtRef.current = Date.now();
    const intervalId = setInterval(() => {
      guideStore.updateState(applyTick);
      if (Date.now() - lastFrameAtRef.current >= FRAME_TIMEOUT_MS) onFault('failed');
    }, TICK_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      guideStore.updateState((guide, now) => createGuide(guide.aim, now));
    };
  }, [guideStore, enabled, onFault]);

  const handleFaces = useCallback(
    (faces: DetectedFace[]): void => {
      lastFrameAtRef.current = Date.now();
      if (enabled) guideStore.updateState((guide, now) => applyReading(guide, faces, now));
    },
    [guideStore, enabled],
  );

  return { guideStore, handleFaces };
}
