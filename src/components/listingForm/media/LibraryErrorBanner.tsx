import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device/DeviceContext';
import { Banner } from '../../ui/Banner';
import type { LibraryError } from './useMediaLibrary';

interface LibraryErrorBannerProps {
  error: LibraryError;
}

export function LibraryErrorBanner({
  error,
}: LibraryErrorBannerProps): ReactElement {
  const { t } = useTranslation('listing');
  const { linking } = useDevice();

  if (error.type === 'failed') {
    return <Banner tone="negative" message={error.message} />;
  }
  return (
    <Banner
      tone="caution"
      icon="lock-outline"
      title={t('media.libraryDenied.title')}
      message={t('media.libraryDenied.message')}
      actions={[
        {
          label: t('media.libraryDenied.action'),
          onPress: () => linking.openSettings(),
        },
      ]}
    />
  );
}
