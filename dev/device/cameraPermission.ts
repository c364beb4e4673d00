import type {
  CameraPermission,
  PermissionStatus,
} from '../../src/device/types';
import {
  isMissingCameraError,
  openCameraStream,
  stopStream,
} from './cameraStream';

// Chromium can allow a stream while the Permissions API still reports prompt.
let requestedStatus: PermissionStatus = 'undetermined';

export const cameraPermission: CameraPermission = {
  async getStatus() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? requestedStatus : state;
  },

  async requestAccess() {
    try {
      stopStream(await openCameraStream());
      requestedStatus = 'granted';
    } catch (error) {
      // As on a phone, the viewfinder is what reports a missing camera.
      requestedStatus = isMissingCameraError(error) ? 'granted' : 'denied';
    }
    return requestedStatus;
  },
};
