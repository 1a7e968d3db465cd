import { useCallback, useRef, useState } from 'react';
import { useDependencies } from '@/context/DependenciesContext';
import type { CameraPermissionStatus } from '@/device/viewTypes';
import { type AppError, toAppError } from '@/domain/errors';
import { useActiveEffect } from './useActiveEffect';

export interface CameraState {
  /** Null until the first check resolves. */
  status: CameraPermissionStatus | null;
  error: AppError | null;
  checkStatus(): void;
  requestAccess(): void;
  reportError(error: unknown): void;
}

/** Asks for the camera on first use, and checks again on each return, as from the system settings. */
export function useCameraPermission(): CameraState {
  const { cameraPermission } = useDependencies();
  const [status, setStatus] = useState<CameraPermissionStatus | null>(null);
  const [error, setError] = useState<AppError | null>(null);
  // Closing the system prompt returns the app to the foreground, which must not open the prompt again.
  const hasRequestedRef = useRef(false);

  const reportError = useCallback((cause: unknown) => setError(toAppError(cause, 'cameraFailed')), []);

  const requestAccess = useCallback(() => {
    hasRequestedRef.current = true;
    cameraPermission.requestAccess().then(setStatus, reportError);
  }, [cameraPermission, reportError]);

  const checkStatus = useCallback(() => {
    setError(null);
    cameraPermission.getStatus().then((currentStatus) => {
      if (currentStatus === 'undetermined' && !hasRequestedRef.current) requestAccess();
      else setStatus(currentStatus);
    }, reportError);
  }, [cameraPermission, reportError, requestAccess]);

  useActiveEffect(checkStatus);
  return { status, error, checkStatus, requestAccess, reportError };
}
