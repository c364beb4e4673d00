import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { useVideoOutput } from 'react-native-vision-camera';

import { NativeCameraViewfinder } from '../../../src/device/native/NativeCameraViewfinder';
import type { CameraViewfinderHandle } from '../../../src/device/types';

const mockCreateRecorder = jest.fn();
const mockGetDefaultCamera = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  VisionCamera: {
    createDeviceFactory: async () => ({
      getDefaultCamera: mockGetDefaultCamera,
    }),
  },
  useMicrophonePermission: () => ({ hasPermission: false }),
  usePhotoOutput: () => ({}),
  useVideoOutput: jest.fn(() => ({ createRecorder: mockCreateRecorder })),
}));

function renderViewfinder() {
  const props = {
    ref: createRef<CameraViewfinderHandle>(),
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeCameraViewfinder isActive {...props} />);
  return props;
}

function mockRecorder({ isRecording }: { isRecording: boolean }) {
  const recorder = {
    isRecording,
    startRecording: async (onFinished: (filePath: string) => void) =>
      onFinished('/cache/1.mp4'),
    stopRecording: jest.fn(),
  };
  mockCreateRecorder.mockResolvedValue(recorder);
  return recorder;
}

it('is ready when the session starts', () => {
  const { onReady } = renderViewfinder();

  fireEvent(screen.root, 'started');

  expect(onReady).toHaveBeenCalled();
});

it('records without audio when the microphone is denied', () => {
  renderViewfinder();

  expect(useVideoOutput).toHaveBeenCalledWith(
    expect.objectContaining({ enableAudio: false }),
  );
});

it('limits the recorder to maxDurationSec', async () => {
  mockRecorder({ isRecording: true });
  const { ref } = renderViewfinder();

  await ref.current?.startRecording(60);

  expect(mockCreateRecorder).toHaveBeenCalledWith({ maxDuration: 60 });
});

it.each([
  ['stops a running recorder', true, 1],
  ['does not stop a recorder that has already ended', false, 0],
])('%s', async (_title, isRecording, expectedCallCount) => {
  const recorder = mockRecorder({ isRecording });
  const { ref } = renderViewfinder();
  await ref.current?.startRecording(60);

  await ref.current?.stopRecording();

  expect(recorder.stopRecording).toHaveBeenCalledTimes(expectedCallCount);
});

it.each([
  ['unavailable', undefined],
  ['failed', { id: 'back' }],
])(
  'reports an error as %s when the back camera is %j',
  async (expectedReason, backCamera) => {
    mockGetDefaultCamera.mockReturnValue(backCamera);
    const { onError } = renderViewfinder();

    fireEvent(screen.root, 'error', new Error('Session configuration failed'));

    await waitFor(() => expect(onError).toHaveBeenCalledWith(expectedReason));
  },
);
