import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countCheckedItems } from '../../../services/listing/inspectionForm';
import type { ListingValues } from '../../../services/listing/listingDraft';
import { formatVehicleName } from '../../../utils/formatVehicle';
import { MenuGroup } from '../../ui/MenuGroup';
import { MenuRow } from '../../ui/MenuRow';
import type { StepProps } from '../StepLayout';

interface ListingReviewProps extends Pick<StepProps, 'media' | 'onStepChange'> {
  values: ListingValues;
}

/** Summarises the earlier steps. Each row returns to its step. */
export function ListingReview({
  values,
  media,
  onStepChange,
}: ListingReviewProps): ReactElement {
  const { t } = useTranslation('listing', { keyPrefix: 'terms.review' });
  const { photo, video, pendingCount, failedCount } = media;

  function getPhotoText(): string {
    if (media.isLoading || media.loadError) {
      return t('unknownPhotos');
    }
    return photo.totalCount > 0
      ? t('photos', { count: photo.totalCount })
      : t('noPhotos');
  }

  function getMediaStatus(): string | undefined {
    if (failedCount > 0) {
      return t('failed', { count: failedCount });
    }
    if (pendingCount > 0) {
      return t('pending', { count: pendingCount });
    }
    return video.totalCount > 0
      ? t('videos', { count: video.totalCount })
      : undefined;
  }

  return (
    <MenuGroup>
      <MenuRow
        icon="motorbike"
        label={formatVehicleName(values.vehicle)}
        value={values.vehicle.year}
        onPress={() => onStepChange('vehicle')}
      />
      <MenuRow
        icon="image-multiple-outline"
        label={getPhotoText()}
        value={getMediaStatus()}
        tone={photo.totalCount === 0 || failedCount > 0 ? 'caution' : undefined}
        onPress={() => onStepChange('media')}
      />
      <MenuRow
        icon="clipboard-check-outline"
        label={t('condition')}
        value={t('checked', countCheckedItems(values.inspection))}
        onPress={() => onStepChange('inspection')}
      />
    </MenuGroup>
  );
}
