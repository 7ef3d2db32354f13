import { useSyncExternalStore } from 'react';
import type { CameraFault } from '../../../src/services/camera/Camera';

export interface CameraSettings {
  source: 'sample' | 'webcam' | 'photos';
  /** While null, the sample patient turns to each step's angle automatically. */
  manualYawDeg: number | null;
  photos: ChosenPhoto[];
  /** Simulates a detector that reports no face from `LOST_AT_DEG` up. */
  simulatesFaceLoss: boolean;
  simulatedError: CameraFault | 'storageFull' | 'none';
}

export interface ChosenPhoto {
  picture: ImageBitmap;
  /** Null when it shows no face. */
  yawDeg: number | null;
}

export interface SettingsStore {
  get(): CameraSettings;
  set(changes: Partial<CameraSettings>): void;
  subscribe(listener: () => void): () => void;
}

export function createSettings(): SettingsStore {
  let settings: CameraSettings = {
    source: 'sample',
    manualYawDeg: null,
    photos: [],
    simulatesFaceLoss: false,
    simulatedError: 'none',
  };
  const eventTarget = new EventTarget();
  return {
    get: () => settings,
    set(changes) {
      settings = { ...settings, ...changes };
      eventTarget.dispatchEvent(new Event('change'));
    },
    subscribe(listener) {
      eventTarget.addEventListener('change', listener);
      return () => eventTarget.removeEventListener('change', listener);
    },
  };
}

export const useSetting = <Key extends keyof CameraSettings>(
  store: SettingsStore,
  key: Key,
): CameraSettings[Key] => useSyncExternalStore(store.subscribe, () => store.get()[key]);
