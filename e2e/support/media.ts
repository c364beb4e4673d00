import { createReadStream } from 'node:fs';
import path from 'node:path';

import type { MediaItem } from '../../src/services/generatedApi';
import type { Account } from './accounts';

export const PHOTO_PATH = getArtworkPath('classic-red-side.webp');
export const VIDEO_PATH = getArtworkPath('classic-black.mp4');

export function getArtworkPath(fileName: string): string {
  return path.join(__dirname, '../../server/dev/artwork', fileName);
}

export function uploadMedia(
  operator: Account,
  vehicleId: string,
  filePath: string,
): Promise<MediaItem> {
  return operator.api.sendRequest('POST', `/vehicles/${vehicleId}/media`, {
    multipart: { file: createReadStream(filePath) },
  });
}
