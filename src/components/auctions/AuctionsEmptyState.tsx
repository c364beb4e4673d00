import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import type { AuctionSearch } from './useAuctionSearch';

interface AuctionsEmptyStateProps {
  search: AuctionSearch;
}

export function AuctionsEmptyState({
  search: { segment, isRestricted, setSegment, clearSearch },
}: AuctionsEmptyStateProps): ReactElement {
  const { t } = useTranslation('auctions');

  if (isRestricted) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('noMatches.title')}
        message={t(`noMatches.${segment}`)}
        action={{ label: t('noMatches.clear'), onPress: clearSearch }}
      />
    );
  }
  const otherSegment = segment === 'live' ? 'scheduled' : 'live';

  return (
    <EmptyState
      icon="motorbike"
      title={t('empty.title')}
      message={t(`empty.${segment}`)}
      action={{
        label: t(`seeSegment.${otherSegment}`),
        onPress: () => setSegment(otherSegment),
      }}
    />
  );
}
