import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../services/api';
import type { MediaItem } from '../../../services/generatedApi';
import { ErrorBanner } from '../../common/ErrorBanner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { MediaPreview } from './MediaPreview';

interface MediaActionsSheetProps {
  isVisible: boolean;
  item: MediaItem;
  title: string;
  canMakeCover: boolean;
  onClose: () => void;
}

export function MediaActionsSheet({
  isVisible,
  item,
  title,
  canMakeCover,
  onClose,
}: MediaActionsSheetProps): ReactElement {
  const { t } = useTranslation(['listing', 'common']);
  const [setCoverPhoto, coverChange] = api.useSetCoverPhotoMutation();
  const [deleteMedia, deletion] = api.useDeleteMediaMutation();
  const mediaArg = { vehicleId: item.vehicleId, mediaId: item.id };

  function closeSheet(): void {
    coverChange.reset();
    deletion.reset();
    onClose();
  }

  async function closeOnSuccess(
    request: Promise<{ error?: unknown }>,
  ): Promise<void> {
    const { error } = await request;
    if (!error) {
      closeSheet();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      closeLabel={t('common:actions.close')}
      onClose={closeSheet}
    >
      <MediaPreview item={item} label={title} />
      <ErrorBanner error={deletion.error ?? coverChange.error} />
      {canMakeCover && (
        <Button
          label={t('media.makeCover')}
          icon="star-outline"
          isLoading={coverChange.isLoading}
          onPress={() => closeOnSuccess(setCoverPhoto(mediaArg))}
        />
      )}
      <Button
        label={t(`media.${item.kind}.remove`)}
        icon="trash-can-outline"
        variant="secondary"
        isLoading={deletion.isLoading}
        onPress={() => closeOnSuccess(deleteMedia(mediaArg))}
      />
    </BottomSheet>
  );
}
