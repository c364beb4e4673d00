import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/api';
import type { AuctionDetail } from '../../services/generatedApi';
import { formatDay } from '../../utils/format/formatDate';
import {
  formatKilometres,
  formatRupees,
} from '../../utils/format/formatNumber';
import { formatVehicleName } from '../../utils/format/formatVehicle';
import { Card } from '../ui/Card';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface SoldPricesCardProps {
  auction: AuctionDetail;
}

/** Renders nothing until there is a sale of the same make and model to show. */
export function SoldPricesCard({
  auction,
}: SoldPricesCardProps): ReactElement | null {
  const { t } = useTranslation('auctionDetail', { keyPrefix: 'soldPrices' });
  const { currentData: soldPrices = [] } = api.useListSoldPricesQuery({
    auctionId: auction.id,
  });

  if (soldPrices.length === 0) {
    return null;
  }
  return (
    <Card gap="md">
      <Column>
        <SectionHeader title={t('title')} />
        <Text variant="small" tone="muted">
          {t('caption', { name: formatVehicleName(auction.vehicle) })}
        </Text>
      </Column>
      {soldPrices.map(({ lotNumber, year, kilometres, price, soldAt }) => (
        <Fragment key={lotNumber}>
          <Divider />
          <Row accessible gap="md">
            <Column flex={1}>
              <Text weight="medium">
                {year} · {formatKilometres(kilometres)}
              </Text>
              <Text variant="caption" tone="muted">
                {formatDay(soldAt, auction.serverTime)}
              </Text>
            </Column>
            <Text variant="bodyStrong">{formatRupees(price)}</Text>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
