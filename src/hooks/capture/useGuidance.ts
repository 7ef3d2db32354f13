import {
  createGuide,
  startStep,
  applyReading,
  applyTick,
  type Aim,
  type DetectedFace,
} from '@semblante/domain';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { createGuideStore, type GuideStore } from './guideStore';

/** Ticks expire the last reading when the detector stops reporting. */
const TICK_INTERVAL_MS = 100;

interface Guidance {
  guideStore: GuideStore;
  handleFaces(faces: DetectedFace[]): void;
}

/** While `enabled` is false, readings are ignored and the state is reset. */
export function useGuidance(aim: Aim, enabled: boolean): Guidance {
  const [guideStore] = useState(() => createGuideStore(aim));
  const { angle, yawDeg } = aim;

  useLayoutEffect(() => {
    guideStore.updateState((guide, now) => startStep(guide, { angle, yawDeg }, now));
  }, [guideStore, angle, yawDeg]);

  useEffect(() => {
    if (!enabled) return undefined;
    const intervalId = setInterval(() => guideStore.updateState(applyTick), TICK_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      guideStore.updateState((guide, now) => createGuide(guide.aim, now));
    };
  }, [guideStore, enabled]);

  const handleFaces = useCallback(
    (faces: DetectedFace[]): void => {
      if (enabled) guideStore.updateState((guide, now) => applyReading(guide, faces, now));
    },
    [guideStore, enabled],
  );

  return { guideStore, handleFaces };
}
