import type { ReactElement } from 'react';

import type { Listing } from '../../services/generatedApi';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface ListingCardProps {
  listing: Listing;
}

export function ListingCard({ listing }: ListingCardProps): ReactElement {
  return (
    <Card padding="md">
      <Text variant="subheading">
        {listing.vehicle.make} {listing.vehicle.model}
      </Text>
    </Card>
  );
}
