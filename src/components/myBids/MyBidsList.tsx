import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCountdownRefetch } from '../../hooks/queries/useCountdownRefetch';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type { AuctionSummary, MyBidCounts } from '../../services/generatedApi';
import { sizes, spacing } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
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
      <View style={styles.sections}>
        <ChipGroup label={t('sectionsLabel')}>
          {SECTIONS.map(section => (
            <Chip
              key={section}
              label={t(`sections.${section}`, { count: counts[section] })}
              isSelected={section === selectedSection}
              onPress={() => selectSection(section)}
              grow
            />
          ))}
        </ChipGroup>
      </View>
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

const styles = StyleSheet.create({
  sections: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
