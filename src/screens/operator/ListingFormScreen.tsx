import type { ReactElement } from 'react';

import { ExistingListing } from '../../components/listingForm/ExistingListing';
import { NewListing } from '../../components/listingForm/NewListing';
import { Screen } from '../../components/ui/Screen';
import type { RootScreenProps } from '../../navigation/types';

export function ListingFormScreen({
  route: { params },
}: RootScreenProps<'ListingForm'>): ReactElement {
  return (
    <Screen>
      {params.mode === 'new' ? <NewListing /> : <ExistingListing {...params} />}
    </Screen>
  );
}
