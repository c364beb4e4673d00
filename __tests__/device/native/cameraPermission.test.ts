import {
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';

import { cameraPermission } from '../../../src/device/native/cameraPermission';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    microphonePermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(),
    requestMicrophonePermission: jest.fn(),
  },
}));

const visionCamera = jest.mocked(VisionCamera);

function setCameraStatus(status: PermissionStatus): void {
  jest.replaceProperty(VisionCamera, 'cameraPermissionStatus', status);
}

function mockCameraPrompt(result: PermissionStatus): void {
  setCameraStatus('not-determined');
  visionCamera.requestCameraPermission.mockImplementationOnce(async () => {
    setCameraStatus(result);
    return result === 'authorized';
  });
}

it.each<[PermissionStatus, string]>([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the status %s as %s', async (status, expectedStatus) => {
  setCameraStatus(status);

  expect(await cameraPermission.getStatus()).toBe(expectedStatus);
});

it('grants access when only the microphone is denied', async () => {
  mockCameraPrompt('authorized');
  visionCamera.requestMicrophonePermission.mockResolvedValueOnce(false);

  const status = await cameraPermission.requestAccess();

  expect(visionCamera.requestMicrophonePermission).toHaveBeenCalled();
  expect(status).toBe('granted');
});

it('does not ask for the microphone when the camera is denied', async () => {
  mockCameraPrompt('denied');

  const status = await cameraPermission.requestAccess();

  expect(visionCamera.requestMicrophonePermission).not.toHaveBeenCalled();
  expect(status).toBe('denied');
});

it('does not prompt again after a denial', async () => {
  setCameraStatus('denied');

  await cameraPermission.requestAccess();

  expect(visionCamera.requestCameraPermission).not.toHaveBeenCalled();
});
