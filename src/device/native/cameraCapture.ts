import type { Image } from 'react-native-nitro-image';
import type { CameraPhotoOutput, Recorder } from 'react-native-vision-camera';

import { calculateUploadSize, PHOTO_JPEG_QUALITY } from '../photoSize';
import type { LocalMedia } from '../types';
import { createLocalMedia } from './localMedia';

/** Resizes the capture because the camera treats targetResolution only as a preference. */
export async function captureDownscaledPhoto(
  photoOutput: CameraPhotoOutput,
): Promise<LocalMedia> {
  // Each object holds a native bitmap, which the garbage collector would free too late.
  const photo = await photoOutput.capturePhoto({}, {});
  const image = await photo
    .toImageAsync()
    .finally(() => photo.dispose())
    .then(downscaleImage);
  const filePath = await image
    .saveToTemporaryFileAsync('jpg', PHOTO_JPEG_QUALITY * 100)
    .finally(() => image.dispose());
  return createLocalMedia('photo', `file://${filePath}`);
}

async function downscaleImage(image: Image): Promise<Image> {
  const { width, height } = calculateUploadSize(image);
  // On Android a same-size resize shares the bitmap, and dispose would recycle both.
  if (width === image.width && height === image.height) {
    return image;
  }
  return image.resizeAsync(width, height).finally(() => image.dispose());
}

/** Resolves when recorder has finished writing its file. */
export async function recordVideo(
  recorder: Recorder,
  maxDurationSec: number,
): Promise<LocalMedia> {
  const startedAtMs = Date.now();
  const filePath = await new Promise<string>((resolve, reject) => {
    recorder.startRecording(resolve, reject).catch(reject);
  });
  // The elapsed time includes finalising the file, so it can exceed the real duration.
  const elapsedSec = Math.round((Date.now() - startedAtMs) / 1000);
  return {
    ...createLocalMedia('video', `file://${filePath}`),
    durationSec: Math.min(elapsedSec, maxDurationSec),
  };
}
