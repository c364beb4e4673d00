import {
  MAXIMUM_MEDIA_MEGABYTES,
  MAXIMUM_VIDEO_DURATION_SEC,
} from '../../../config/mediaLimits';
import type { LocalMedia } from '../../../device/types';
import { i18n } from '../../../locales/i18n';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Returns the message for a limit that media exceeds, or null if it can be uploaded. */
export function validateLocalMedia(media: LocalMedia): string | null {
  const durationSec = Math.round(media.durationSec ?? 0);
  if (durationSec > MAXIMUM_VIDEO_DURATION_SEC) {
    return i18n.t('listing:media.video.tooLong', {
      durationSec,
      limit: MAXIMUM_VIDEO_DURATION_SEC,
    });
  }
  const limit = MAXIMUM_MEDIA_MEGABYTES[media.kind];
  if ((media.sizeBytes ?? 0) > limit * BYTES_PER_MEGABYTE) {
    return i18n.t(`listing:media.${media.kind}.tooLarge`, { limit });
  }
  return null;
}
