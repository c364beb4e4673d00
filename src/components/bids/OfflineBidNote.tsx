import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { Text } from '../ui/Text';

/** Gives the reason for a bid button that is disabled while offline. */
export function OfflineBidNote(): ReactElement | null {
  const { t } = useTranslation('bidding');
  const isOffline = useIsOffline();

  if (!isOffline) {
    return null;
  }
  return (
    <Text variant="caption" tone="caution" align="center">
      {t('offline')}
    </Text>
  );
}
