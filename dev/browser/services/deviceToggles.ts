export interface DeviceToggle {
  isEnabled(): boolean;
  setEnabled(enabled: boolean): void;
  subscribe(listener: () => void): () => void;
}

/** Enabled by default. The value persists under `storageKey`, so it survives a page reload. */
function createDeviceToggle(storageKey: string): DeviceToggle {
  const listeners = new Set<() => void>();
  return {
    isEnabled: () => sessionStorage.getItem(storageKey) !== 'false',
    setEnabled(enabled) {
      sessionStorage.setItem(storageKey, String(enabled));
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const networkToggle = createDeviceToggle('networkEnabled');
export const cameraPermissionToggle = createDeviceToggle('cameraPermissionGranted');
