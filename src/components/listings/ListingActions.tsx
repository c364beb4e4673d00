import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallPhone } from '../../hooks/useCallPhone';
import type { Listing } from '../../services/generatedApi';
import { formatVehicleName } from '../../utils/format/formatVehicle';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

interface ListingActionsProps {
  listing: Listing;
  onCancel: () => void;
}

export function ListingActions({
  listing,
  onCancel,
}: ListingActionsProps): ReactElement {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const callPhone = useCallPhone();
  const { id: auctionId, status, winner } = listing;
  const name = formatVehicleName(listing.vehicle);

  return (
    <Row gap="sm" wrap>
      <Column flex={1}>
        <Text variant="small" tone="muted">
          {t('card.lot', { lotNumber: listing.lotNumber })}
        </Text>
      </Column>
      {(status === 'scheduled' || status === 'live') && (
        <Button
          label={t('card.cancel')}
          aria-label={t('card.cancelLabel', { name })}
          variant="secondary"
          size="compact"
          onPress={onCancel}
        />
      )}
      {status === 'scheduled' && (
        <Button
          label={t('card.edit')}
          aria-label={t('card.editLabel', { name })}
          icon="pencil-outline"
          variant="tinted"
          size="compact"
          onPress={() =>
            navigation.navigate('ListingForm', { mode: 'edit', auctionId })
          }
        />
      )}
      {winner && !winner.isErased && (
        <Button
          label={t('card.call')}
          aria-label={t('card.callLabel', { name: winner.fullName })}
          icon="phone-outline"
          variant="secondary"
          size="compact"
          onPress={() => callPhone(winner.phone)}
        />
      )}
      {listing.canRelist && (
        <Button
          label={t('card.relist')}
          aria-label={t('card.relistLabel', { name })}
          icon="restore"
          variant="tinted"
          size="compact"
          onPress={() =>
            navigation.navigate('ListingForm', { mode: 'relist', auctionId })
          }
        />
      )}
    </Row>
  );
}
