import { useCallback, useEffect, useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import type { PermissionStatus } from '../../device/types';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsAppActive } from '../../store/ui/appStateSlice';

export interface CameraPermissionState {
  /** null until the first request has been answered. */
  status: PermissionStatus | null;
  requestAccess: () => void;
}

/** Requests access on mount, and reads it again on a return from Settings. */
export function useCameraPermission(): CameraPermissionState {
  const { cameraPermission } = useDevice();
  const isAppActive = useAppSelector(selectIsAppActive);
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const requestAccess = useCallback(() => {
    cameraPermission
      .requestAccess()
      .then(setStatus, () => setStatus('undetermined'));
  }, [cameraPermission]);

  useEffect(requestAccess, [requestAccess]);

  useEffect(() => {
    if (isAppActive && status === 'denied') {
      void cameraPermission.getStatus().then(setStatus);
    }
  }, [cameraPermission, isAppActive, status]);

  return { status, requestAccess };
}
