import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { AuctionSummary, BidStatus } from '../../services/generatedApi';
import { spacing, type Tone } from '../../theme/tokens';
import { formatRupees } from '../../utils/format/formatNumber';
import { Column } from '../ui/Column';
import { FlashOnChange } from '../ui/FlashOnChange';
import { Text } from '../ui/Text';

const HIGHEST_BID_TONES: Record<BidStatus, Tone> = {
  leading: 'positive',
  outbid: 'negative',
  won: 'positive',
  lost: 'neutral',
  void: 'neutral',
};

interface MyBidAmountsProps {
  auction: AuctionSummary;
  onPress: () => void;
}

/** Extends the touch area of the card's header, which is the accessible control. */
export function MyBidAmounts({
  auction,
  onPress,
}: MyBidAmountsProps): ReactElement {
  const { t } = useTranslation('myBids');
  const { id, highestBid, myBidStatus } = auction;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={styles.amounts}
    >
      <FlashingAmount
        auctionId={id}
        label={t('myTopBid')}
        amount={getMyTopBid(auction)}
      />
      <FlashingAmount
        auctionId={id}
        label={t('highestBid')}
        amount={highestBid}
        tone={myBidStatus ? HIGHEST_BID_TONES[myBidStatus] : undefined}
      />
    </Pressable>
  );
}

/** A socket event omits myTopBid, but a price within myMaximumAmount is the proxy's bid. */
function getMyTopBid({
  highestBid,
  myMaximumAmount,
  myTopBid,
}: AuctionSummary): number | null {
  const isProxyLeading =
    highestBid !== null &&
    myMaximumAmount !== null &&
    highestBid <= myMaximumAmount;
  return isProxyLeading ? highestBid : myTopBid;
}

interface FlashingAmountProps {
  auctionId: string;
  label: string;
  amount: number | null;
  tone?: Tone;
}

function FlashingAmount({
  auctionId,
  label,
  amount,
  tone,
}: FlashingAmountProps): ReactElement | null {
  if (amount === null) {
    return null;
  }
  return (
    <Column style={styles.amount}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <FlashOnChange value={amount} itemId={auctionId}>
        <Text variant="subheading" tone={tone}>
          {formatRupees(amount)}
        </Text>
      </FlashOnChange>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The large flexGrow keeps the adjacent button compact until it wraps to its own line.
  amounts: {
    flexGrow: 100,
    maxWidth: 236,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  amount: { flexGrow: 1 },
});
