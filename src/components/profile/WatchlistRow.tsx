import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import { MenuRow } from '../ui/MenuRow';

export function WatchlistRow(): ReactElement {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { data } = api.useGetWatchlistCountQuery(
    undefined,
    usePollingOptions(),
  );

  return (
    <MenuRow
      icon="heart-outline"
      label={t('watchlist')}
      value={data?.count ? String(data.count) : undefined}
      onPress={() => navigation.navigate('Watchlist')}
    />
  );
}
