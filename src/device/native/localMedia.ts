import type { LocalMedia, MediaKind } from '../types';

// A multipart part needs a name and a type, but the server reads the format from the content.
const FILE_PART_LABELS = {
  photo: { name: 'photo.jpg', type: 'image/jpeg' },
  video: { name: 'video.mp4', type: 'video/mp4' },
};

export function createLocalMedia(kind: MediaKind, uri: string): LocalMedia {
  return {
    kind,
    filePart: { uri, ...FILE_PART_LABELS[kind] },
    previewUri: uri,
    durationSec: null,
    sizeBytes: null,
  };
}
