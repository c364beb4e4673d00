import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useStore';
import { selectNewDraft } from '../../store/listing/listingDraftsSlice';
import {
  countUploads,
  selectDraftUploads,
} from '../../store/listing/uploadsSlice';
import { formatUploadStatus } from '../listingForm/formatUploadStatus';
import { MenuGroup } from '../ui/MenuGroup';
import { MenuRow } from '../ui/MenuRow';

/** Leads back to an unfinished new listing, and reports on its uploads. */
export function DraftReminder(): ReactElement | null {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const draft = useAppSelector(selectNewDraft);
  const uploads = useAppSelector(state => selectDraftUploads(state, draft.id));
  const uploadCounts = countUploads(uploads);

  if (!draft.isModified) {
    return null;
  }
  return (
    <MenuGroup>
      <MenuRow
        icon="file-document-edit-outline"
        tone={uploadCounts.failedCount > 0 ? 'caution' : 'brand'}
        label={t('list.continueDraft')}
        value={formatUploadStatus(uploadCounts)}
        onPress={() => navigation.navigate('ListingForm', { mode: 'new' })}
      />
    </MenuGroup>
  );
}
