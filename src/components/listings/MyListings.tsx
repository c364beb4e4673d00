import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePollingOptions } from '../../hooks/usePollingOptions';
import { api } from '../../services/api';
import type { AuctionStatus, Listing } from '../../services/generatedApi';
import { sizes, spacing } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Column } from '../ui/Column';
import { ListingCard } from './ListingCard';
import { ListingFilters } from './ListingFilters';
import { ListingsEmptyState } from './ListingsEmptyState';
import { ListingSkeletons } from './ListingSkeletons';

const STATUSES: AuctionStatus[] = ['live', 'scheduled', 'closed', 'cancelled'];
const SEARCH_DELAY_MS = 300;

/** Fills its parent and has its own gutter. */
export function MyListings(): ReactElement {
  const { t } = useTranslation('listing');
  const [status, setStatus] = useState<AuctionStatus>('live');
  const [searchText, setSearchText] = useState('');
  const [allOperators, setAllOperators] = useState(false);
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = api.useListingsInfiniteQuery(
    { status, search: search || undefined, allOperators },
    usePollingOptions(),
  );

  const renderListing = useCallback(
    ({ item }: { item: Listing }) => <ListingCard listing={item} />,
    [],
  );

  return (
    <Column flex={1}>
      <View style={styles.statuses}>
        <ChipGroup label={t('list.statusFilter')} layout="scroll">
          {STATUSES.map(option => (
            <Chip
              key={option}
              label={t(`list.statuses.${option}`)}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipGroup>
      </View>
      <PagedList
        key={status}
        query={query}
        renderItem={renderListing}
        ListHeaderComponent={
          <ListingFilters
            searchText={searchText}
            allOperators={allOperators}
            onSearchTextChange={setSearchText}
            onAllOperatorsChange={setAllOperators}
          />
        }
        skeleton={<ListingSkeletons />}
        emptyState={
          <ListingsEmptyState
            status={status}
            isSearching={search !== ''}
            onClearSearch={() => setSearchText('')}
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  statuses: { paddingBottom: spacing.md, paddingHorizontal: sizes.gutter },
});
