import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { api } from '../../services/api';
import type { AuctionDetail } from '../../services/generatedApi';
import {
  createDraftFromAuction,
  type ListingDraft,
} from '../../services/listing/listingDraft';
import type { QueryResult } from '../../services/queryResult';
import {
  draftClosed,
  draftOpened,
  selectDraft,
} from '../../store/listing/listingDraftsSlice';

interface AuctionDraft {
  draft: ListingDraft | undefined;
  /** True when mode is edit and the auction is no longer scheduled. */
  isLocked: boolean;
  query: QueryResult<AuctionDetail>;
}

/** Opens a draft from a fresh response, since a cached auction can have old versions. */
export function useAuctionDraft(
  mode: 'edit' | 'relist',
  auctionId: string,
): AuctionDraft {
  const dispatch = useAppDispatch();
  const [fetchAuction, query] = api.useLazyGetAuctionQuery();
  const [auction, setAuction] = useState<AuctionDetail>();
  const isLocked =
    mode === 'edit' && auction !== undefined && auction.status !== 'scheduled';
  const sourceAuction = isLocked ? undefined : auction;
  const draft = useAppSelector(
    state => sourceAuction && selectDraft(state, sourceAuction.vehicleId),
  );

  const loadAuction = useCallback(async () => {
    const result = await fetchAuction({ auctionId });
    if (result.isSuccess) {
      setAuction(result.data);
    }
  }, [auctionId, fetchAuction]);

  useEffect(() => {
    void loadAuction();
  }, [loadAuction]);

  useEffect(() => {
    if (sourceAuction === undefined) {
      return undefined;
    }
    dispatch(draftOpened(createDraftFromAuction(mode, sourceAuction)));
    return () => {
      dispatch(draftClosed(sourceAuction.vehicleId));
    };
  }, [dispatch, mode, sourceAuction]);

  return { draft, isLocked, query: { ...query, refetch: loadAuction } };
}
