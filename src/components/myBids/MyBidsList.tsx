import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdownRefetch } from '../../hooks/queries/useCountdownRefetch';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type { AuctionSummary, MyBidCounts } from '../../services/generatedApi';
import { PagedList } from '../common/PagedList';
import { ChipSelector } from '../ui/ChipSelector';
import { MyBidCard } from './MyBidCard';
import { MyBidsEmptyState } from './MyBidsEmptyState';
import { MyBidsSkeleton } from './MyBidsSkeleton';
import { SECTIONS } from './sections';
import { useSelectedSection } from './useSelectedSection';

interface MyBidsListProps {
  counts: MyBidCounts;
  refetchCounts: () => unknown;
}

export function MyBidsList({
  counts,
  refetchCounts,
}: MyBidsListProps): ReactElement {
  const { t } = useTranslation('myBids');
  const [selectedSection, selectSection] = useSelectedSection(counts);
  const query = api.useMyBidsInfiniteQuery(
    { status: selectedSection },
    usePollingOptions(),
  );
  useCountdownRefetch(query.currentData?.pages, refetchBids);

  function refetchBids(): Promise<unknown> {
    return Promise.all([query.refetch(), refetchCounts()]);
  }

  return (
    <>
      <ChipSelector
        label={t('sectionsLabel')}
        options={SECTIONS.map(section => ({
          value: section,
          label: t(`sections.${section}`, { count: counts[section] }),
        }))}
        value={selectedSection}
        onChange={selectSection}
      />
      <PagedList
        key={selectedSection}
        query={query}
        onRefresh={refetchBids}
        renderItem={renderCard}
        skeleton={<MyBidsSkeleton />}
        emptyState={<MyBidsEmptyState section={selectedSection} />}
      />
    </>
  );
}

function renderCard({ item }: { item: AuctionSummary }): ReactElement {
  return <MyBidCard auction={item} />;
}
