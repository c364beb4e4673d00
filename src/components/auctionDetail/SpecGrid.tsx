import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { VehicleDetail } from '../../services/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/tokens';
import { groupDigits } from '../../utils/format/formatNumber';
import { formatFuelType } from '../../utils/format/formatVehicle';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface SpecGridProps {
  vehicle: VehicleDetail;
}

export function SpecGrid({ vehicle }: SpecGridProps): ReactElement {
  const { t } = useTranslation('auctionDetail');

  return (
    <Row gap="sm" align="stretch" wrap>
      <SpecTile
        icon="calendar-blank-outline"
        label={t('specs.year')}
        value={vehicle.year}
      />
      <SpecTile
        icon="speedometer"
        label={t('specs.kilometres')}
        value={groupDigits(vehicle.kilometres)}
      />
      <SpecTile
        icon="gas-station-outline"
        label={t('specs.fuel')}
        value={formatFuelType(vehicle.fuelType)}
      />
      <SpecTile
        icon="account-outline"
        label={t('specs.owners')}
        value={vehicle.owners}
      />
      <SpecTile
        icon="card-text-outline"
        label={t('specs.registrationYear')}
        value={vehicle.registrationYear ?? t('specs.unknown')}
      />
      <SpecTile
        icon="map-marker-outline"
        label={t('specs.location')}
        value={vehicle.city}
      />
    </Row>
  );
}

interface SpecTileProps {
  icon: IconName;
  label: string;
  value: string | number;
}

function SpecTile({ icon, label, value }: SpecTileProps): ReactElement {
  const styles = useStyles();
  const rowWidth = useWindowDimensions().width - 2 * sizes.gutter;
  // Three tiles fill a row; one with a long value widens instead of breaking a word.
  const widthStyle = { minWidth: Math.floor((rowWidth - 2 * spacing.sm) / 3) };

  return (
    <View accessible style={[styles.tile, widthStyle]}>
      <Icon name={icon} size={18} tone="brand" />
      <View>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.muted,
  },
}));
