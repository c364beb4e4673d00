import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { navigationRef } from './navigationRef';

const AUCTION_LINK_PATTERN = /^motoboli:\/\/auctions\/([\w-]+)/;

/** Opens motoboli://auctions/<id>. A link waits until canViewAuctions is true. */
export function useAuctionLinks(canViewAuctions: boolean): void {
  const [auctionId, setAuctionId] = useState<string>();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const linkedAuctionId = url?.match(AUCTION_LINK_PATTERN)?.[1];
      if (linkedAuctionId !== undefined) {
        setAuctionId(linkedAuctionId);
      }
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (auctionId !== undefined && canViewAuctions) {
      navigationRef.navigate('AuctionDetail', { auctionId }, { pop: true });
      setAuctionId(undefined);
    }
  }, [auctionId, canViewAuctions]);
}
