import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countCheckedItems } from '../../../services/listing/inspectionForm';
import type { ListingValues } from '../../../services/listing/listingDraft';
import { formatVehicleName } from '../../../utils/format/formatVehicle';
import { MenuGroup } from '../../ui/MenuGroup';
import { MenuRow } from '../../ui/MenuRow';
import { formatUploadStatus } from '../formatUploadStatus';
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
  const { photo, video, failedCount } = media;
  const photoText =
    photo.totalCount > 0
      ? t('photos', { count: photo.totalCount })
      : t('media');
  const videoText =
    video.totalCount > 0 ? t('videos', { count: video.totalCount }) : undefined;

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
        label={photoText}
        value={formatUploadStatus(media) ?? videoText}
        tone={failedCount > 0 ? 'caution' : undefined}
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
