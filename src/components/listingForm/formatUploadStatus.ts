import { i18n } from '../../locales/i18n';
import type { UploadCounts } from '../../store/listing/uploadsSlice';

/** Returns undefined when no upload is unfinished. */
export function formatUploadStatus({
  pendingCount,
  failedCount,
}: UploadCounts): string | undefined {
  if (failedCount > 0) {
    return i18n.t('listing:media.failedCount', { count: failedCount });
  }
  if (pendingCount > 0) {
    return i18n.t('listing:media.pendingCount', { count: pendingCount });
  }
  return undefined;
}
