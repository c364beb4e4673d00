import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuctionSummary } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import { MediaImage } from '../media/MediaImage';
import { Badge } from '../ui/Badge';
import { BidStatusBadge } from './BidStatusBadge';
import { CountdownBadge } from './CountdownBadge';

export const CARD_PHOTO_ASPECT_RATIO = 15 / 8;

interface AuctionCardPhotoProps {
  auction: AuctionSummary;
  hasBidStatus: boolean;
}

export function AuctionCardPhoto({
  auction,
  hasBidStatus,
}: AuctionCardPhotoProps): ReactElement {
  const { thumbUrl, mediaCount } = auction.vehicle;

  return (
    <View>
      <MediaImage
        path={thumbUrl}
        placeholderIcon="motorbike"
        style={styles.photo}
      />
      <CountdownBadge auction={auction} isOnPhoto style={styles.countdown} />
      {hasBidStatus && (
        <BidStatusBadge status={auction.myBidStatus} style={styles.bidStatus} />
      )}
      {mediaCount > 1 && (
        <View aria-hidden style={styles.mediaCount}>
          <Badge
            label={String(mediaCount)}
            icon="image-multiple-outline"
            tone="overlay"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO },
  countdown: { position: 'absolute', top: spacing.md, left: spacing.md },
  bidStatus: { position: 'absolute', bottom: spacing.md, left: spacing.md },
  mediaCount: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
