import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../../hooks/useStore';
import type { MediaKind } from '../../../services/generatedApi';
import {
  uploadRetried,
  type Upload,
} from '../../../store/listing/uploadsSlice';
import { Banner } from '../../ui/Banner';

interface UploadFailuresProps {
  kind: MediaKind;
  uploads: Upload[];
  getName: (uploadIndex: number) => string;
}

/** One banner for all network failures, and one for each file that the server rejected. */
export function UploadFailures({
  kind,
  uploads,
  getName,
}: UploadFailuresProps): ReactElement {
  const { t } = useTranslation('listing');
  const dispatch = useAppDispatch();
  const interruptedUploads = uploads.filter(
    upload => upload.status === 'failed' && upload.errorMessage === null,
  );
  const count = interruptedUploads.length;

  function retryAll(): void {
    interruptedUploads.forEach(upload => dispatch(uploadRetried(upload.id)));
  }

  return (
    <>
      {count > 0 && (
        <Banner
          tone="negative"
          message={t(`media.${kind}.failed`, { count })}
          actions={
            count > 1 ? [{ label: t('media.retryAll'), onPress: retryAll }] : []
          }
        />
      )}
      {uploads.map(
        ({ id, errorMessage }, index) =>
          errorMessage !== null && (
            <Banner
              key={id}
              tone="negative"
              title={t('media.rejected', { name: getName(index) })}
              message={errorMessage}
            />
          ),
      )}
    </>
  );
}
