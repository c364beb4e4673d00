import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/forms/useDebouncedValue';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type { AuctionStatus, Listing } from '../../services/generatedApi';
import { getUniqueItems } from '../../services/queryResult';
import { sizes, spacing } from '../../theme/tokens';
import { PagedList } from '../common/PagedList';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Column } from '../ui/Column';
import { CancelAuctionDialog } from './CancelAuctionDialog';
import { ListingCard } from './ListingCard';
import { ListingsEmptyState } from './ListingsEmptyState';
import { ListingsHeader } from './ListingsHeader';
import { ListingsSkeleton } from './ListingsSkeleton';

const STATUSES: AuctionStatus[] = ['live', 'scheduled', 'closed', 'cancelled'];

/** Fills its parent and has its own gutter. */
export function MyListings(): ReactElement {
  const { t } = useTranslation('listing');
  const [status, setStatus] = useState<AuctionStatus>('live');
  const [searchText, setSearchText] = useState('');
  const [allOperators, setAllOperators] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const query = api.useListingsInfiniteQuery(
    { status, search: search || undefined, allOperators },
    usePollingOptions(),
  );

  const [listingToCancel, setListingToCancel] = useState<Listing>();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const openCancelDialog = useCallback((listing: Listing) => {
    setListingToCancel(listing);
    setIsDialogVisible(true);
  }, []);

  /** Bids keep arriving while the dialog is open. */
  function getLatestListing(listing: Listing): Listing {
    const listings = getUniqueItems(query.currentData?.pages);
    return listings.find(({ id }) => id === listing.id) ?? listing;
  }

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
        renderItem={({ item }) => (
          <ListingCard listing={item} onCancel={openCancelDialog} />
        )}
        ListHeaderComponent={
          <ListingsHeader
            searchText={searchText}
            allOperators={allOperators}
            onSearchTextChange={setSearchText}
            onAllOperatorsChange={setAllOperators}
          />
        }
        skeleton={<ListingsSkeleton />}
        emptyState={
          <ListingsEmptyState
            status={status}
            isSearching={search !== ''}
            onClearSearch={() => setSearchText('')}
          />
        }
      />
      {listingToCancel && (
        <CancelAuctionDialog
          key={listingToCancel.id}
          isVisible={isDialogVisible}
          listing={getLatestListing(listingToCancel)}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  statuses: { paddingBottom: spacing.md, paddingHorizontal: sizes.gutter },
});
