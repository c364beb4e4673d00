import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import { formatVehicleName } from '../../utils/format/formatVehicle';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';

interface VehicleHeadingProps {
  auction: AuctionDetail;
}

export function VehicleHeading({
  auction: { vehicle, lotNumber },
}: VehicleHeadingProps): ReactElement {
  const { t } = useTranslation('auctionDetail');
  const details = [
    vehicle.variant,
    `${vehicle.city}, ${vehicle.state}`,
    t('lot', { lotNumber }),
  ];

  return (
    <Column>
      <Text role="heading" variant="headline">
        {formatVehicleName(vehicle)}
      </Text>
      <Text variant="small" tone="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}
