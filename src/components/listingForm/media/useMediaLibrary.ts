import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAXIMUM_MEDIA_COUNTS } from '../../../config/mediaLimits';
import { useDevice } from '../../../device/DeviceContext';
import type { LocalMedia } from '../../../device/types';
import { useAppDispatch } from '../../../hooks/useStore';
import type { MediaKind } from '../../../services/generatedApi';
import { uploadQueued } from '../../../store/listing/uploadsSlice';
import { validateLocalMedia } from './validateLocalMedia';

export type LibraryError =
  { type: 'denied' } | { type: 'failed'; message: string };

interface MediaLibrary {
  pickFromLibrary: (selectionLimit: number) => Promise<void>;
  libraryError: LibraryError | null;
}

/** Queues the picked files that are within the limits, and reports the last that is not. */
export function useMediaLibrary(
  draftId: string,
  kind: MediaKind,
): MediaLibrary {
  const { t } = useTranslation('listing');
  const dispatch = useAppDispatch();
  const { mediaPicker } = useDevice();
  const [libraryError, setLibraryError] = useState<LibraryError | null>(null);

  function queueFiles(files: LocalMedia[], selectionLimit: number): void {
    files.forEach((media, index) => {
      // The picker of older Android versions ignores selectionLimit.
      const message =
        index < selectionLimit
          ? validateLocalMedia(media)
          : t(`media.${kind}.tooMany`, { limit: MAXIMUM_MEDIA_COUNTS[kind] });
      if (message === null) {
        dispatch(uploadQueued({ draftId, media }));
      } else {
        setLibraryError({ type: 'failed', message });
      }
    });
  }

  async function pickFromLibrary(selectionLimit: number): Promise<void> {
    setLibraryError(null);
    const result = await mediaPicker.pickMedia({ kind, selectionLimit });
    if (result.status === 'picked') {
      queueFiles(result.items, selectionLimit);
    } else if (result.status === 'denied') {
      setLibraryError({ type: 'denied' });
    } else if (result.status === 'failed') {
      setLibraryError({ type: 'failed', message: t('media.libraryFailed') });
    }
  }

  return { pickFromLibrary, libraryError };
}
