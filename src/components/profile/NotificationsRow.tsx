import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import { MenuRow } from '../ui/MenuRow';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { data } = api.useGetUnreadCountQuery(undefined, usePollingOptions());

  return (
    <MenuRow
      icon="bell-outline"
      label={t('alerts')}
      badgeCount={data?.count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
