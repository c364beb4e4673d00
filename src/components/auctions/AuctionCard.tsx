import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AuctionSummary } from '../../services/generatedApi';
import { spacing } from '../../theme/tokens';
import {
  formatVehicleName,
  formatVehicleSummary,
} from '../../utils/format/formatVehicle';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { PressableScale } from '../ui/PressableScale';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { AuctionCardPhoto } from './AuctionCardPhoto';
import { AuctionCardPrices } from './AuctionCardPrices';
import { BidStatusBadge } from './BidStatusBadge';
import { WatchButton } from './WatchButton';

/** In a narrower window a badge beside the vehicle name would wrap the name. */
const INLINE_STATUS_MINIMUM_WIDTH = 360;

interface AuctionCardProps {
  auction: AuctionSummary;
}

export const AuctionCard = memo(function AuctionCardContent({
  auction,
}: AuctionCardProps): ReactElement {
  const navigation = useNavigation();
  const isStatusInline =
    useWindowDimensions().width >= INLINE_STATUS_MINIMUM_WIDTH;

  return (
    <View>
      <PressableScale
        onPress={() =>
          navigation.navigate('AuctionDetail', { auctionId: auction.id })
        }
      >
        <Card padding="none">
          <AuctionCardPhoto auction={auction} hasBidStatus={!isStatusInline} />
          <Column gap="md" style={styles.body}>
            <Row gap="sm" align="flex-start">
              <Column flex={1}>
                <Text variant="subheading" numberOfLines={2}>
                  {formatVehicleName(auction.vehicle)}
                </Text>
                <Text variant="small" tone="muted" numberOfLines={2}>
                  {formatVehicleSummary(auction.vehicle)}
                </Text>
              </Column>
              {isStatusInline && (
                <BidStatusBadge status={auction.myBidStatus} />
              )}
            </Row>
            <Divider />
            <AuctionCardPrices auction={auction} />
          </Column>
        </Card>
      </PressableScale>
      <WatchButton auction={auction} style={styles.watchButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  body: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  watchButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
