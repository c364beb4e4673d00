import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { AuctionSummary, BidStatus } from '../../services/generatedApi';
import type { Tone } from '../../theme/tokens';
import { formatRupees } from '../../utils/format/formatNumber';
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

/** Has no row of its own, which Yoga would stretch until the adjacent button wraps. */
export function MyBidAmounts({
  auction,
  onPress,
}: MyBidAmountsProps): ReactElement {
  const { t } = useTranslation('myBids');
  const { id, highestBid, myBidStatus, myTopBid } = auction;

  return (
    <>
      <FlashingAmount
        auctionId={id}
        label={t('myTopBid')}
        amount={myTopBid}
        onPress={onPress}
      />
      <FlashingAmount
        auctionId={id}
        label={t('highestBid')}
        amount={highestBid}
        tone={myBidStatus ? HIGHEST_BID_TONES[myBidStatus] : undefined}
        onPress={onPress}
      />
    </>
  );
}

interface FlashingAmountProps {
  auctionId: string;
  label: string;
  amount: number | null;
  tone?: Tone;
  onPress: () => void;
}

/** Extends the touch area of the card's header, which is the accessible control. */
function FlashingAmount({
  auctionId,
  label,
  amount,
  tone,
  onPress,
}: FlashingAmountProps): ReactElement | null {
  if (amount === null) {
    return null;
  }
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={styles.amount}
    >
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <FlashOnChange value={amount} itemId={auctionId}>
        <Text variant="subheading" tone={tone}>
          {formatRupees(amount)}
        </Text>
      </FlashOnChange>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The large flexGrow keeps the adjacent button compact until it wraps to its own line.
  amount: { flexGrow: 100 },
});
