import { launchImageLibrary, type Asset } from 'react-native-image-picker';

import { MAXIMUM_PHOTO_DIMENSION_PX, PHOTO_JPEG_QUALITY } from '../photoSize';
import type { LocalMedia, MediaKind, MediaPicker } from '../types';
import { createLocalMedia } from './localMedia';

export const mediaPicker: MediaPicker = {
  async pickMedia({ kind, selectionLimit }) {
    const {
      didCancel,
      errorCode,
      assets = [],
    } = await launchImageLibrary({
      mediaType: kind,
      selectionLimit,
      maxWidth: MAXIMUM_PHOTO_DIMENSION_PX,
      maxHeight: MAXIMUM_PHOTO_DIMENSION_PX,
      quality: PHOTO_JPEG_QUALITY,
      // Makes iOS export JPEG and H.264, which every Android phone can display.
      assetRepresentationMode: 'compatible',
      formatAsMp4: true,
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    const items = assets.flatMap(asset => convertAsset(kind, asset) ?? []);
    return items.length > 0
      ? { status: 'picked', items }
      : { status: 'failed' };
  },
};

function convertAsset(
  kind: MediaKind,
  { uri, duration, fileSize }: Asset,
): LocalMedia | null {
  if (uri === undefined) {
    return null;
  }
  return {
    ...createLocalMedia(kind, uri),
    durationSec: duration === undefined ? null : Math.round(duration),
    sizeBytes: fileSize ?? null,
  };
}
