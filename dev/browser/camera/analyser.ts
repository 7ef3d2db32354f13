import { LIMITS, type DetectedFace, type Still } from '@semblante/domain';
import { ApiError } from '../../../src/services/api/ApiError';
import type { ShotFiles } from '../../../src/types/session';
import { createDetector } from '../detector';
import type { BrowserFiles } from '../services/browserFiles';
import { paint, toJpeg, type Frame } from './frames';
import type { ChosenPhoto, SettingsStore } from './settings';

export const LOST_AT_DEG = 55;
const LIVE_LONG_SIDE = 960;

export interface Analyser {
  readLive(frame: Frame): Promise<DetectedFace[]>;
  readFile(file: File): Promise<ChosenPhoto>;
  takeStill(frame: Frame, paths: ShotFiles, options: { contours: boolean }): Promise<Still>;
}

export function createAnalyser(files: BrowserFiles, settings: SettingsStore): Analyser {
  const detector = createDetector();
  // A picture reads the same every time, so only video is analysed again.
  const readings = new WeakMap<Frame, DetectedFace[]>();

  async function facesIn(frame: Frame): Promise<DetectedFace[]> {
    const known = readings.get(frame);
    if (known) return known;
    const { faces } = await detector.detect(paint(frame, LIVE_LONG_SIDE), { contours: false });
    if (frame instanceof ImageBitmap) readings.set(frame, faces);
    return faces;
  }

  const notLost = (face: DetectedFace): boolean =>
    !settings.get().simulatesFaceLoss || Math.abs(face.yawDeg) < LOST_AT_DEG;

  return {
    readLive: async frame => (await facesIn(frame)).filter(notLost),

    async readFile(file) {
      const picture = await createImageBitmap(file);
      const [face] = await facesIn(picture);
      return { picture, yawDeg: face?.yawDeg ?? null };
    },

    async takeStill(frame, paths, options) {
      const photo = paint(frame, LIMITS.photoLongSide);
      const thumbnail = paint(photo, LIMITS.thumbnailLongSide);
      const write = async (path: string, canvas: HTMLCanvasElement): Promise<void> =>
        files.write(path, await toJpeg(canvas)).catch(() => {
          throw new ApiError('storage_failed');
        });
      await write(paths.photo, photo);
      await write(paths.thumbnail, thumbnail);
      const { faces, contours } = await detector.detect(photo, options);
      return { width: photo.width, height: photo.height, faces: faces.filter(notLost), contours };
    },
  };
}
