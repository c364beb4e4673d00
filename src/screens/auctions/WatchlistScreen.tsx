import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuctionList } from '../../components/auctions/AuctionList';
import { BackHeader } from '../../components/common/BackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { useOpenLiveAuctions } from '../../hooks/useOpenLiveAuctions';
import { api } from '../../services/api';

export function WatchlistScreen(): ReactElement {
  const { t } = useTranslation('auctions');
  const openLiveAuctions = useOpenLiveAuctions();
  const query = api.useWatchlistInfiniteQuery(undefined, usePollingOptions());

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
            action={{ label: t('seeSegment.live'), onPress: openLiveAuctions }}
          />
        }
      />
    </Screen>
  );
}
