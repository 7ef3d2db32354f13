import { YAW_WINDOWS } from '@semblante/domain';
import type { FrameSource } from './frames';
import type { SettingsStore } from './settings';

export const TURN_STEP_DEG = 10;
/** A turn of 100° a second, which is how fast a person turns when asked to. */
const STEP_MS = 100;

const ADDRESSES = import.meta.glob<string>('../../samplePatient/yaw_*.jpg', {
  eager: true,
  query: '?url',
  import: 'default',
});

async function load(path: string, address: string): Promise<[number, ImageBitmap]> {
  const [, side, degrees] = /yaw_([mp])(\d+)/.exec(path)!;
  const picture = await createImageBitmap(await (await fetch(address)).blob());
  return [Number(degrees) * (side === 'm' ? -1 : 1), picture];
}

/** Decodes the sample patient's images, keyed by yaw in degrees. */
export const loadSamplePatient = async (): Promise<Map<number, ImageBitmap>> =>
  new Map(await Promise.all(Object.entries(ADDRESSES).map(entry => load(...entry))));

export function samplePatientSource(
  pictures: Map<number, ImageBitmap>,
  settings: SettingsStore,
): FrameSource {
  let yawDeg = 0;
  let turnedAt = performance.now();
  return {
    async next(angle) {
      const { manualYawDeg } = settings.get();
      if (manualYawDeg !== null) {
        yawDeg = manualYawDeg;
      } else if (performance.now() - turnedAt >= STEP_MS) {
        yawDeg += Math.sign(YAW_WINDOWS[angle].ideal - yawDeg) * TURN_STEP_DEG;
        turnedAt = performance.now();
      }
      return pictures.get(yawDeg) ?? null;
    },
  };
}
