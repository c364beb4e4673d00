import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { Banner } from '../ui/Banner';

/** Renders nothing unless the account is rejected. */
export function RejectionBanner(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { rejectionReason } = useCurrentPartner();

  if (rejectionReason === null) {
    return null;
  }

  return (
    <Banner
      tone="negative"
      title={t('verification.reason')}
      message={rejectionReason}
    />
  );
}
