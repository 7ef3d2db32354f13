import { useSyncExternalStore } from 'react';

export interface CameraSettings {
  source: 'sample' | 'webcam' | 'photos';
  /** The sample patient's yaw, or null while she turns to each step by herself. */
  turnDeg: number | null;
  photos: ChosenPhoto[];
  /** As a phone's detector may. */
  losesFace: boolean;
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
  let settings: CameraSettings = { source: 'sample', turnDeg: null, photos: [], losesFace: false };
  const changes = new EventTarget();
  return {
    get: () => settings,
    set(changed) {
      settings = { ...settings, ...changed };
      changes.dispatchEvent(new Event('change'));
    },
    subscribe(listener) {
      changes.addEventListener('change', listener);
      return () => changes.removeEventListener('change', listener);
    },
  };
}

export const useSetting = <Key extends keyof CameraSettings>(
  store: SettingsStore,
  key: Key,
): CameraSettings[Key] => useSyncExternalStore(store.subscribe, () => store.get()[key]);
