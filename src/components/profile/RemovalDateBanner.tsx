import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { formatDate } from '../../utils/format/formatDate';
import { Banner } from '../ui/Banner';

/** Renders nothing unless the account has an open deletion request. */
export function RemovalDateBanner(): ReactElement | null {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const navigation = useNavigation();
  const { removalAt } = useCurrentPartner();

  if (removalAt === null) {
    return null;
  }

  return (
    <Banner
      tone="caution"
      icon="delete-clock-outline"
      title={t('title')}
      message={t('message', { date: formatDate(removalAt) })}
      actions={[
        {
          label: t('review'),
          onPress: () => navigation.navigate('DataDeletion'),
        },
      ]}
    />
  );
}
