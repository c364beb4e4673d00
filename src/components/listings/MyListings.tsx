import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedSearch } from '../../hooks/forms/useDebouncedSearch';
import { usePollingOptions } from '../../hooks/queries/usePollingOptions';
import { api } from '../../services/api';
import type { AuctionStatus, Listing } from '../../services/generatedApi';
import { getUniqueItems } from '../../services/queryResult';
import { PagedList } from '../common/PagedList';
import { ChipSelector } from '../ui/ChipSelector';
import { Column } from '../ui/Column';
import { CancelAuctionDialog } from './CancelAuctionDialog';
import { ListingCard } from './ListingCard';
import { ListingsEmptyState } from './ListingsEmptyState';
import { ListingsHeader } from './ListingsHeader';
import { ListingsSkeleton } from './ListingsSkeleton';

const STATUSES: AuctionStatus[] = ['live', 'scheduled', 'closed', 'cancelled'];

interface MyListingsProps {
  status: AuctionStatus;
  onStatusChange: (status: AuctionStatus) => void;
}

/** Fills its parent and has its own gutter. */
export function MyListings({
  status,
  onStatusChange,
}: MyListingsProps): ReactElement {
  const { t } = useTranslation('listing');
  const [searchText, setSearchText] = useState('');
  const [allOperators, setAllOperators] = useState(false);
  const search = useDebouncedSearch(searchText);
  const query = api.useListingsInfiniteQuery(
    { status, search, allOperators },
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
      <ChipSelector
        label={t('list.statusFilter')}
        options={STATUSES.map(value => ({
          value,
          label: t(`list.statuses.${value}`),
        }))}
        value={status}
        onChange={onStatusChange}
      />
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
            isSearching={search !== undefined}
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
