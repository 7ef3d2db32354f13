import once from 'lodash-es/once';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { ApiError } from '../../../src/services/api/ApiError';
import type { Camera, ViewfinderProps } from '../../../src/services/camera/Camera';
import type { Analyser } from './analyser';
import { paint, type Frame, type FrameSource } from './frames';
import { photoFilesSource } from './photoFilesSource';
import { loadSamplePatient, samplePatientSource } from './samplePatientSource';
import { useSetting, type SettingsStore } from './settings';
import { openWebcamSource } from './webcamSource';

const PREVIEW_LONG_SIDE = 1200;
/** The detector runs on the main thread, so the loop yields for this long between frames. */
const FRAME_DELAY_MS = 30;

export function createViewfinder(
  analyser: Analyser,
  settings: SettingsStore,
): Camera['Viewfinder'] {
  const loadSampleImages = once(loadSamplePatient);
  const sourceFactories = {
    sample: async () => samplePatientSource(await loadSampleImages(), settings),
    photos: async () => photoFilesSource(settings),
    webcam: openWebcamSource,
  };

  return function Viewfinder({ ref, active, angle, ...handlers }: ViewfinderProps): ReactElement {
    const sourceName = useSetting(settings, 'source');
    const simulatedError = useSetting(settings, 'simulatedError');
    const cameraError =
      simulatedError === 'none' || simulatedError === 'storageFull' ? null : simulatedError;
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const frameRef = useRef<Frame | null>(null);
    const getNextFrame = useEffectEvent((source: FrameSource) => source.next(angle));
    const onFaces = useEffectEvent(handlers.onFaces);
    const onFault = useEffectEvent(handlers.onFault);
    const onResumed = useEffectEvent(handlers.onResumed);

    useImperativeHandle(ref, () => ({
      async takeStill(paths, options) {
        if (simulatedError === 'storageFull') throw new ApiError('storage_failed');
        if (!frameRef.current) throw new Error(`takeStill: source "${sourceName}" has no frame`);
        return analyser.takeStill(frameRef.current, paths, options);
      },
    }));

    useEffect(() => {
      if (cameraError) onFault(cameraError);
      else onResumed();
    }, [cameraError]);

    useEffect(() => {
      const canvas = canvasRef.current;
      if (!active || cameraError || !canvas) return undefined;
      let isRunning = true;
      let source: FrameSource | undefined;

      const drawFrame = (frame: Frame | null): void => {
        const hasChanged = frame !== frameRef.current || frame instanceof HTMLVideoElement;
        if (frame && hasChanged) paint(frame, PREVIEW_LONG_SIDE, canvas);
        canvas.hidden = !frame;
        frameRef.current = frame;
      };

      async function runFrameLoop(): Promise<void> {
        source = await sourceFactories[sourceName]();
        while (isRunning) {
          const frame = await getNextFrame(source);
          drawFrame(frame);
          const faces = frame ? await analyser.readLive(frame) : [];
          if (isRunning) onFaces(faces);
          await new Promise(resolve => setTimeout(resolve, FRAME_DELAY_MS));
        }
      }

      runFrameLoop()
        .catch((error: Error) => {
          if (isRunning) onFault(error.name === 'NotFoundError' ? 'noCamera' : 'failed');
        })
        .finally(() => source?.close?.());
      return () => {
        isRunning = false;
      };
    }, [active, sourceName, cameraError]);

    return (
      <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />
    );
  };
}
