import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VehicleSummary } from '../../services/generatedApi';
import { radii } from '../../theme/tokens';
import {
  formatVehicleName,
  formatVehicleSummary,
} from '../../utils/format/formatVehicle';
import { MediaImage } from '../media/MediaImage';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface AuctionRowHeaderProps {
  vehicle: VehicleSummary;
  /** Defaults to the year, kilometres and city. */
  description?: string;
  /** One or more badges. */
  badge?: ReactNode;
}

export function AuctionRowHeader({
  vehicle,
  description = formatVehicleSummary(vehicle),
  badge,
}: AuctionRowHeaderProps): ReactElement {
  return (
    <Row gap="md">
      <MediaImage
        path={vehicle.thumbUrl}
        placeholderIcon="motorbike"
        style={styles.thumbnail}
      />
      <Column flex={1} gap="xs">
        <Column>
          <Text variant="subheading" numberOfLines={2}>
            {formatVehicleName(vehicle)}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {description}
          </Text>
        </Column>
        {badge ? (
          <Row gap="xs" wrap>
            {badge}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: '29%',
    maxWidth: 104,
    aspectRatio: 4 / 3,
    borderRadius: radii.thumbnail,
  },
});
