import { useEffect, useRef, useState } from 'react';
import { useServices } from '../useServices';

type PermissionStatus = 'checking' | 'granted' | 'denied';

/**
 * Checks the permission each time `enabled` becomes true, but requests it only once: the system
 * prompt itself moves the app to the background and back, which would loop.
 */
export function useCameraPermission(enabled: boolean): PermissionStatus {
  const { cameraPermission } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('checking');
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      const isGranted = await cameraPermission.isGranted();
      // Set before the request, because a blocked request can hang on Android.
      setStatus(isGranted ? 'granted' : 'denied');
      if (isGranted || hasRequestedRef.current) return;
      hasRequestedRef.current = true;
      if (await cameraPermission.request()) setStatus('granted');
    }
    if (enabled) checkPermission().catch(() => setStatus('denied'));
  }, [cameraPermission, enabled]);

  return status;
}
