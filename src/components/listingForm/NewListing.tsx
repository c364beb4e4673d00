import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { AuctionDetail } from '../../services/generatedApi';
import {
  newDraftReset,
  selectNewDraft,
} from '../../store/listing/listingDraftsSlice';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { TextLink } from '../ui/TextLink';
import { ListingForm } from './ListingForm';
import { SavedListing } from './SavedListing';

export function NewListing(): ReactElement {
  const { t } = useTranslation('listing');
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectNewDraft);
  const [savedAuction, setSavedAuction] = useState<AuctionDetail | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // A step reads the draft only when it mounts, so a discard has to remount the form.
  const [formKey, setFormKey] = useState(0);

  function handleSaved(auction: AuctionDetail): void {
    setSavedAuction(auction);
    dispatch(newDraftReset());
  }

  function discardDraft(): void {
    dispatch(newDraftReset());
    setFormKey(formKey + 1);
    setIsConfirmingDiscard(false);
  }

  if (savedAuction) {
    return (
      <SavedListing
        auction={savedAuction}
        onListAnother={() => setSavedAuction(null)}
      />
    );
  }
  return (
    <>
      <ListingForm
        key={formKey}
        draft={draft}
        onSaved={handleSaved}
        headerAction={
          draft.isModified && (
            <TextLink
              label={t('form.discard')}
              tone="negative"
              onPress={() => setIsConfirmingDiscard(true)}
            />
          )
        }
      />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        icon="trash-can-outline"
        title={t('form.discardDraft.title')}
        message={t('form.discardDraft.message')}
        confirmLabel={t('form.discardDraft.confirm')}
        cancelLabel={t('form.keepEditing')}
        onConfirm={discardDraft}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
