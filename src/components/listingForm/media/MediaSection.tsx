import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAXIMUM_MEDIA_COUNTS,
  MAXIMUM_VIDEO_DURATION_SEC,
} from '../../../config/mediaLimits';
import { useAppDispatch } from '../../../hooks/useStore';
import type { MediaKind } from '../../../services/generatedApi';
import {
  uploadRemoved,
  uploadRetried,
  type Upload,
} from '../../../store/listing/uploadsSlice';
import { Column } from '../../ui/Column';
import { FieldMessage } from '../../ui/FieldMessage';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import type { DraftMedia } from '../useDraftMedia';
import { AddMediaTile } from './AddMediaTile';
import { LibraryErrorBanner } from './LibraryErrorBanner';
import { MediaGrid } from './MediaGrid';
import { StoredMediaTile } from './StoredMediaTile';
import { UploadFailures } from './UploadFailures';
import { UploadTile } from './UploadTile';
import { useMediaLibrary } from './useMediaLibrary';

interface MediaSectionProps {
  kind: MediaKind;
  draftId: string;
  media: DraftMedia;
  onOpenCamera: () => void;
}

export function MediaSection({
  kind,
  draftId,
  media,
  onOpenCamera,
}: MediaSectionProps): ReactElement {
  const { t } = useTranslation('listing');
  const dispatch = useAppDispatch();
  const { items, uploads, totalCount, remainingCount } = media[kind];
  const { pickFromLibrary, libraryError } = useMediaLibrary(draftId, kind);
  const limit = MAXIMUM_MEDIA_COUNTS[kind];

  function getName(index: number): string {
    return t(`media.${kind}.name`, { position: index + 1 });
  }

  function removeUpload(upload: Upload): void {
    dispatch(uploadRemoved(upload.id));
    if (upload.status === 'failed') {
      // The server has the file if only its response was lost.
      media.refetch();
    }
  }

  return (
    <Column gap="md">
      <SectionHeader
        title={t(`media.${kind}.title`)}
        trailing={
          <Text variant="small" tone="muted">
            {t(`media.${kind}.usage`, {
              used: totalCount,
              limit,
              durationSec: MAXIMUM_VIDEO_DURATION_SEC,
            })}
          </Text>
        }
      />
      <MediaGrid isLoading={media.isLoading}>
        {items.map((item, index) => (
          <StoredMediaTile
            key={item.id}
            item={item}
            name={getName(index)}
            isCover={kind === 'photo' && index === 0}
          />
        ))}
        {uploads.map((upload, index) => (
          <UploadTile
            key={upload.id}
            upload={upload}
            name={getName(items.length + index)}
            onRetry={() => dispatch(uploadRetried(upload.id))}
            onRemove={() => removeUpload(upload)}
          />
        ))}
        {remainingCount > 0 && (
          <AddMediaTile kind={kind} source="camera" onPress={onOpenCamera} />
        )}
        {remainingCount > 0 && (
          <AddMediaTile
            kind={kind}
            source="library"
            onPress={() => pickFromLibrary(remainingCount)}
          />
        )}
      </MediaGrid>
      {remainingCount === 0 && (
        <FieldMessage hint={t(`media.${kind}.limitReached`, { limit })} />
      )}
      <UploadFailures
        kind={kind}
        uploads={uploads}
        getName={index => getName(items.length + index)}
      />
      {libraryError && <LibraryErrorBanner error={libraryError} />}
    </Column>
  );
}
