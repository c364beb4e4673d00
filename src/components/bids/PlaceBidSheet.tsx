import { useState, type ReactElement } from 'react';

import type { AuctionDetail } from '../../services/generatedApi';
import { BidFlowSheet } from './BidFlowSheet';
import type { BidMode } from './bidOffer';

interface PlaceBidSheetProps {
  auction: AuctionDetail;
  /** Null closes the sheet. */
  mode: BidMode | null;
  onClose: () => void;
}

/** Starts a new flow on each opening, and keeps the last one while it slides away. */
export function PlaceBidSheet({
  auction,
  mode,
  onClose,
}: PlaceBidSheetProps): ReactElement {
  const isVisible = mode !== null;
  const [wasVisible, setWasVisible] = useState(isVisible);
  const [openCount, setOpenCount] = useState(0);

  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    setOpenCount(isVisible ? openCount + 1 : openCount);
  }

  return (
    <BidFlowSheet
      key={openCount}
      auction={auction}
      initialMode={mode ?? 'single'}
      isVisible={isVisible}
      onClose={onClose}
    />
  );
}
