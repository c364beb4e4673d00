import type { LocalMedia } from '../../src/device/types';
import { createLocalMedia } from './mediaFiles';

export function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
}

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function isMissingCameraError(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'NotFoundError';
}

/** Resolves when recorder stops, at the latest after maxDurationSec. */
export function recordVideo(
  recorder: MediaRecorder,
  maxDurationSec: number,
): Promise<LocalMedia> {
  const startedAtMs = performance.now();
  const timeoutId = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
  return new Promise<LocalMedia>((resolve, reject) => {
    recorder.ondataavailable = ({ data }) => {
      const file = new File([data], 'video.mp4', { type: 'video/mp4' });
      const durationSec = Math.round((performance.now() - startedAtMs) / 1000);
      resolve(createLocalMedia('video', file, durationSec));
    };
    recorder.onerror = () => reject(new Error('MediaRecorder failed'));
    recorder.start();
  }).finally(() => clearTimeout(timeoutId));
}
