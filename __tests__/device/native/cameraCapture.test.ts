import type { CameraPhotoOutput, Recorder } from 'react-native-vision-camera';

import {
  captureDownscaledPhoto,
  recordVideo,
} from '../../../src/device/native/cameraCapture';

function createImage(width: number, height: number) {
  return {
    width,
    height,
    resizeAsync: async (
      newWidth: number,
      newHeight: number,
    ): Promise<unknown> => createImage(newWidth, newHeight),
    saveToTemporaryFileAsync: jest.fn(
      async () => `/cache/${width}x${height}.jpg`,
    ),
    dispose: jest.fn(),
  };
}

function createPhotoOutput(image: object): CameraPhotoOutput {
  const photo = { toImageAsync: async () => image, dispose: jest.fn() };
  const photoOutput: Partial<CameraPhotoOutput> = {
    capturePhoto: jest.fn().mockResolvedValue(photo),
  };
  return photoOutput as CameraPhotoOutput;
}

function createRecorder(startRecording: Recorder['startRecording']): Recorder {
  return { startRecording } as Recorder;
}

describe('captureDownscaledPhoto', () => {
  it('saves a large capture at 1920 px and returns its file URI', async () => {
    const photoOutput = createPhotoOutput(createImage(3024, 4032));

    const photo = await captureDownscaledPhoto(photoOutput);

    expect(photo.filePart).toMatchObject({
      uri: 'file:///cache/1440x1920.jpg',
    });
  });

  it('saves a capture that already fits without resizing it', async () => {
    const image = createImage(1440, 1920);

    await captureDownscaledPhoto(createPhotoOutput(image));

    expect(image.saveToTemporaryFileAsync).toHaveBeenCalledWith('jpg', 80);
  });

  it('disposes of the bitmap when saving fails', async () => {
    const image = createImage(1440, 1920);
    image.saveToTemporaryFileAsync.mockRejectedValue(new Error('Disk full'));

    await expect(
      captureDownscaledPhoto(createPhotoOutput(image)),
    ).rejects.toThrow('Disk full');

    expect(image.dispose).toHaveBeenCalled();
  });
});

describe('recordVideo', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('returns the finished file and its duration', async () => {
    const recorder = createRecorder(async onFinished => {
      jest.advanceTimersByTime(12_000);
      onFinished('/cache/1.mp4', 'stopped');
    });

    const video = await recordVideo(recorder, 60);

    expect(video).toMatchObject({
      filePart: { uri: 'file:///cache/1.mp4' },
      durationSec: 12,
    });
  });

  it('reports at most maxDurationSec when finalising is slow', async () => {
    const recorder = createRecorder(async onFinished => {
      jest.advanceTimersByTime(62_000);
      onFinished('/cache/1.mp4', 'max-duration-reached');
    });

    const video = await recordVideo(recorder, 60);

    expect(video.durationSec).toBe(60);
  });

  it('rejects when the recording cannot start', async () => {
    const recorder = createRecorder(() =>
      Promise.reject(new Error('No encoder')),
    );

    await expect(recordVideo(recorder, 60)).rejects.toThrow('No encoder');
  });

  it('rejects when the recording fails after its start', async () => {
    const recorder = createRecorder(async (_onFinished, onError) =>
      onError(new Error('Disk full')),
    );

    await expect(recordVideo(recorder, 60)).rejects.toThrow('Disk full');
  });
});
