import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useDebouncedSearch } from '../../hooks/forms/useDebouncedSearch';
import type { AuctionSegment, TabScreenProps } from '../../navigation/types';
import type { ListAuctionsApiArg } from '../../services/generatedApi';
import {
  DEFAULT_FILTERS,
  hasRestrictions,
  type AuctionFilters,
} from '../filters/auctionFilters';

export interface AuctionSearch {
  segment: AuctionSegment;
  text: string;
  filters: AuctionFilters;
  /** Keeps its identity until the segment, the debounced text or a filter changes. */
  queryArguments: Omit<ListAuctionsApiArg, 'cursor'>;
  /** Whether queryArguments can exclude auctions of the segment. */
  isRestricted: boolean;
  setSegment: (segment: AuctionSegment) => void;
  setText: (text: string) => void;
  setFilters: (filters: AuctionFilters) => void;
  clearSearch: () => void;
}

export function useAuctionSearch(): AuctionSearch {
  const navigation = useNavigation<TabScreenProps<'Auctions'>['navigation']>();
  const route = useRoute<TabScreenProps<'Auctions'>['route']>();
  const segment = route.params?.segment ?? 'live';
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const search = useDebouncedSearch(text);
  const queryArguments = useMemo(
    () => ({ status: segment, search, ...filters }),
    [segment, search, filters],
  );

  function clearSearch(): void {
    setText('');
    setFilters(DEFAULT_FILTERS);
  }

  return {
    segment,
    text,
    filters,
    queryArguments,
    isRestricted: search !== undefined || hasRestrictions(filters),
    setSegment: nextSegment => navigation.setParams({ segment: nextSegment }),
    setText,
    setFilters,
    clearSearch,
  };
}
