import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import { IconButton } from '../ui/IconButton';

export function NotificationsButton(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { data } = api.useGetUnreadCountQuery(undefined, usePollingOptions());
  const unreadCount = data?.count ?? 0;

  return (
    <IconButton
      icon="bell-outline"
      label={t('open', { count: unreadCount })}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
