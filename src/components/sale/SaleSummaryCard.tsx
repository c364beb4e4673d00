import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SaleDetail, SaleStatus } from '../../services/generatedApi';
import { sizes, spacing, type Tone } from '../../theme/tokens';
import {
  formatKilometres,
  formatRupees,
} from '../../utils/format/formatNumber';
import { formatVehicleName } from '../../utils/format/formatVehicle';
import { CARD_PHOTO_ASPECT_RATIO } from '../auctions/AuctionCardPhoto';
import { MediaImage } from '../media/MediaImage';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Icon, type IconName } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const STATUS_BADGES: Record<SaleStatus, { icon: IconName; tone: Tone }> = {
  payment_due: { icon: 'trophy', tone: 'positive' },
  paid: { icon: 'key-variant', tone: 'positive' },
  collected: { icon: 'check-circle', tone: 'positive' },
  forfeited: { icon: 'close-circle', tone: 'negative' },
  refunded: { icon: 'undo-variant', tone: 'neutral' },
};

interface SaleSummaryCardProps {
  sale: SaleDetail;
}

export function SaleSummaryCard({ sale }: SaleSummaryCardProps): ReactElement {
  const { t } = useTranslation('sale');
  const navigation = useNavigation();
  const { vehicle, lotNumber } = sale.auction;
  const vehicleName = formatVehicleName(vehicle);

  return (
    <Card padding="none">
      <MediaImage
        path={vehicle.thumbUrl}
        placeholderIcon="motorbike"
        style={styles.photo}
      />
      <Badge
        label={t(`statuses.${sale.status}`)}
        style={styles.badge}
        {...STATUS_BADGES[sale.status]}
      />
      <Column gap="sm" style={styles.body}>
        <PressableScale
          accessibilityHint={t('viewAuction')}
          onPress={() =>
            navigation.navigate(
              'AuctionDetail',
              { auctionId: sale.auctionId },
              { pop: true },
            )
          }
        >
          <Row gap="sm" style={styles.vehicleRow}>
            <Column flex={1}>
              <Text variant="subheading">{vehicleName}</Text>
              <Text variant="small" tone="muted">
                {t('vehicleSummary', {
                  year: vehicle.year,
                  distance: formatKilometres(vehicle.kilometres),
                  lotNumber,
                })}
              </Text>
            </Column>
            <Icon name="chevron-right" tone="muted" />
          </Row>
        </PressableScale>
        <Divider />
        <SaleAmounts sale={sale} />
      </Column>
    </Card>
  );
}

function SaleAmounts({
  sale: { status, price, deposit, balance },
}: SaleSummaryCardProps): ReactElement {
  const { t } = useTranslation('sale');
  const priceRow = (
    <DetailRow label={t('amounts.price')} value={formatRupees(price)} />
  );

  if (status === 'forfeited' || status === 'refunded') {
    return (
      <>
        {priceRow}
        <DetailRow
          isTotal
          label={t(`amounts.${status}`)}
          value={formatRupees(deposit)}
          valueTone={status === 'refunded' ? 'positive' : 'negative'}
        />
      </>
    );
  }

  const isPaid = status !== 'payment_due';
  return (
    <>
      {priceRow}
      <DetailRow
        label={t('amounts.depositSettled')}
        value={formatRupees(-deposit)}
      />
      {isPaid && (
        <DetailRow
          label={t('amounts.balancePaid')}
          value={formatRupees(-balance)}
        />
      )}
      <DetailRow
        isTotal
        label={t('amounts.leftToPay')}
        value={formatRupees(isPaid ? 0 : balance)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: CARD_PHOTO_ASPECT_RATIO },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  vehicleRow: { minHeight: sizes.touchTarget },
});
