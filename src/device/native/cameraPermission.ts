import {
  VisionCamera,
  type PermissionStatus as VisionCameraStatus,
} from 'react-native-vision-camera';

import type { CameraPermission, PermissionStatus } from '../types';

const PERMISSION_STATUSES: Record<VisionCameraStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function getStatus(): Promise<PermissionStatus> {
  return Promise.resolve(
    PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
  );
}

async function requestAccess(): Promise<PermissionStatus> {
  if (VisionCamera.cameraPermissionStatus === 'not-determined') {
    await VisionCamera.requestCameraPermission();
  }
  if (
    VisionCamera.cameraPermissionStatus === 'authorized' &&
    VisionCamera.microphonePermissionStatus === 'not-determined'
  ) {
    await VisionCamera.requestMicrophonePermission();
  }
  return getStatus();
}

export const cameraPermission: CameraPermission = { getStatus, requestAccess };
