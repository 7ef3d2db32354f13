import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { Camera, ViewfinderProps } from '../../../src/services/camera/Camera';
import type { Analyser } from './analyser';
import { paint, type Frame, type FrameSource } from './frames';
import { photoFilesSource } from './photoFilesSource';
import { loadSamplePatient, samplePatientSource } from './samplePatientSource';
import { useSetting, type SettingsStore } from './settings';
import { webcamSource } from './webcamSource';

const SHOWN_LONG_SIDE = 1200;
/** The detector shares the page's thread, so the screen gets this long between frames. */
const REST_MS = 30;

export function createViewfinder(
  analyser: Analyser,
  settings: SettingsStore,
): Camera['Viewfinder'] {
  const samplePatient = loadSamplePatient();
  const open = {
    sample: async () => samplePatientSource(await samplePatient, settings),
    photos: async () => photoFilesSource(settings),
    webcam: webcamSource,
  };

  return function Viewfinder({ ref, active, angle, ...on }: ViewfinderProps): ReactElement {
    const kind = useSetting(settings, 'source');
    const screen = useRef<HTMLCanvasElement>(null);
    const shown = useRef<Frame | null>(null);
    const nextFrame = useEffectEvent((source: FrameSource) => source.next(angle));
    const onFaces = useEffectEvent(on.onFaces);
    const onFault = useEffectEvent(on.onFault);

    useImperativeHandle(ref, () => ({
      async takeStill(paths, options) {
        if (!shown.current) throw new Error('The camera shows nothing');
        return analyser.takeStill(shown.current, paths, options);
      },
    }));

    useEffect(() => {
      const canvas = screen.current;
      if (!active || !canvas) return undefined;
      let running = true;
      let source: FrameSource | undefined;

      const show = (frame: Frame | null): void => {
        const changed = frame !== shown.current || frame instanceof HTMLVideoElement;
        if (frame && changed) paint(frame, SHOWN_LONG_SIDE, canvas);
        canvas.hidden = !frame;
        shown.current = frame;
      };

      async function run(): Promise<void> {
        source = await open[kind]();
        while (running) {
          const frame = await nextFrame(source);
          show(frame);
          const faces = frame ? await analyser.readLive(frame) : [];
          if (running) onFaces(faces);
          await new Promise(resolve => setTimeout(resolve, REST_MS));
        }
      }

      run()
        .catch((error: Error) => {
          if (running) onFault(error.name === 'NotFoundError' ? 'noCamera' : 'failed');
        })
        .finally(() => source?.close?.());
      return () => {
        running = false;
      };
    }, [active, kind]);

    return <canvas ref={screen} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
  };
}
