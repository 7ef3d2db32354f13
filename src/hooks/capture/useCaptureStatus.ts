import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { CameraFault } from '../../services/camera/Camera';
import { usePatient } from '../usePatient';
import { useCameraPermission } from './useCameraPermission';
import { useIsForeground } from './useIsForeground';

export type DeviceErrorCode = CameraFault | 'storageFailed';

export type CaptureErrorCode =
  DeviceErrorCode | 'sessionUnavailable' | 'consentMissing' | 'permissionDenied';

export type CaptureStatus = CaptureErrorCode | 'loading' | 'ready';

interface CaptureStatusResult {
  status: CaptureStatus;
  patientName: string | undefined;
  /** True while the screen is focused and the app is in the foreground. */
  isVisible: boolean;
  reportError(errorCode: DeviceErrorCode): void;
  clearError(): void;
}

export function useCaptureStatus(patientId: string): CaptureStatusResult {
  const { patient, status: patientStatus } = usePatient(patientId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground;
  const hasConsent = Boolean(patient?.imageConsentAt);
  const permissionStatus = useCameraPermission(isVisible && hasConsent);

  const [errorCode, setErrorCode] = useState<DeviceErrorCode | null>(null);
  // Keeps the first error, which is the cause: an interruption also fails the capture in flight.
  const reportError = useCallback((reportedCode: DeviceErrorCode) => {
    setErrorCode(currentCode => currentCode ?? reportedCode);
  }, []);
  const clearError = useCallback(() => setErrorCode(null), []);

  // The user may have left the app to end a call or to free storage.
  useEffect(() => {
    if (isVisible) clearError();
  }, [isVisible, clearError]);

  function getStatus(): CaptureStatus {
    if (!patient) return patientStatus === 'loading' ? 'loading' : 'sessionUnavailable';
    if (!hasConsent) return 'consentMissing';
    if (permissionStatus === 'checking') return 'loading';
    if (permissionStatus === 'denied') return 'permissionDenied';
    return errorCode ?? 'ready';
  }

  return { status: getStatus(), patientName: patient?.name, isVisible, reportError, clearError };
}
