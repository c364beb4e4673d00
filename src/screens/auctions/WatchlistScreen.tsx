import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuctionList } from '../../components/auctions/AuctionList';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';

export function WatchlistScreen({
  navigation,
}: RootScreenProps<'Watchlist'>): ReactElement {
  const { t } = useTranslation('auctions');
  const query = api.useWatchlistInfiniteQuery(undefined, usePollingOptions());

  function openAuctions(): void {
    navigation.navigate('Tabs', { screen: 'Auctions' }, { pop: true });
  }

  return (
    <Screen>
      <BackHeader title={t('watchlist.title')} />
      <AuctionList
        query={query}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t('watchlist.emptyTitle')}
            message={t('watchlist.emptyMessage')}
            action={{ label: t('seeSegment.live'), onPress: openAuctions }}
          />
        }
      />
    </Screen>
  );
}
