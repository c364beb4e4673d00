import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useStore';
import type { AuctionDetail } from '../../services/generatedApi';
import { draftSaved } from '../../store/listing/listingDraftsSlice';
import { toastShown } from '../../store/ui/toastsSlice';
import { QueryFallback } from '../common/QueryFallback';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import { ListingForm } from './ListingForm';
import { ListingFormHeader } from './ListingFormHeader';
import { ListingFormSkeleton } from './ListingFormSkeleton';
import { useAuctionDraft } from './useAuctionDraft';

interface ExistingListingProps {
  mode: 'edit' | 'relist';
  auctionId: string;
}

export function ExistingListing({
  mode,
  auctionId,
}: ExistingListingProps): ReactElement {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { draft, isLocked, query } = useAuctionDraft(mode, auctionId);

  function handleSaved(auction: AuctionDetail): void {
    dispatch(draftSaved(auction.vehicleId));
    dispatch(
      toastShown({
        tone: 'positive',
        title: t(`saved.${mode}`),
        message: t('saved.lot', { lotNumber: auction.lotNumber }),
      }),
    );
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.pop());
    }
  }

  if (draft) {
    return <ListingForm draft={draft} onSaved={handleSaved} />;
  }
  return (
    <>
      <ListingFormHeader mode={mode} />
      <ScrollContent>
        {isLocked ? (
          <EmptyState
            icon="lock-outline"
            title={t('form.notEditable.title')}
            message={t('form.notEditable.message')}
            action={{
              label: t('form.notEditable.action'),
              onPress: navigation.goBack,
            }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<ListingFormSkeleton />} />
        )}
      </ScrollContent>
    </>
  );
}
