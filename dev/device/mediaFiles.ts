import {
  calculateUploadSize,
  PHOTO_JPEG_QUALITY,
} from '../../src/device/photoSize';
import type { LocalMedia, MediaKind } from '../../src/device/types';

export function createLocalMedia(
  kind: MediaKind,
  file: File,
  durationSec: number | null = null,
): LocalMedia {
  return {
    kind,
    filePart: file,
    previewUri: URL.createObjectURL(file),
    durationSec,
    sizeBytes: file.size,
  };
}

export async function encodePhoto(source: ImageBitmapSource): Promise<File> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = calculateUploadSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_JPEG_QUALITY,
  });
  return new File([blob], 'photo.jpg', { type: blob.type });
}

/** Resolves null when the browser cannot decode file. */
export function readDurationSec(file: File): Promise<number | null> {
  const video = document.createElement('video');
  video.preload = 'metadata';
  return new Promise<number | null>(resolve => {
    video.onloadedmetadata = () =>
      resolve(
        Number.isFinite(video.duration) ? Math.round(video.duration) : null,
      );
    video.onerror = () => resolve(null);
    video.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(video.src));
}
