import { useIsFocused } from '@react-navigation/native';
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
  const isScreenFocused = useIsFocused();
  const isOpen = mode !== null;
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [openCount, setOpenCount] = useState(0);

  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    setOpenCount(isOpen ? openCount + 1 : openCount);
  }

  return (
    <BidFlowSheet
      key={openCount}
      auction={auction}
      initialMode={mode ?? 'single'}
      // A Modal would cover a screen that is pushed above this one.
      isVisible={isOpen && isScreenFocused}
      onClose={onClose}
    />
  );
}
