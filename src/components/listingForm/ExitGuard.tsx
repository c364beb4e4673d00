import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useStore';
import {
  getPreviousStep,
  type ListingDraft,
} from '../../services/listing/listingDraft';
import { selectDraft } from '../../store/listing/listingDraftsSlice';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { StepProps } from './StepLayout';

type ExitGuardProps = Pick<StepProps, 'draft' | 'onStepChange'>;

/** Sends Android's back button to the previous step, and asks before changes are lost. */
export function ExitGuard({
  draft,
  onStepChange,
}: ExitGuardProps): ReactElement {
  const { t } = useTranslation('listing');
  const navigation = useNavigation();
  const store = useAppStore();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const previousStep = getPreviousStep(draft.step);

  usePreventRemove(
    previousStep !== undefined || hasUnsavedChanges(draft),
    ({ data: { action } }) => {
      // A save leaves the screen before this component renders with the saved draft.
      const currentDraft = selectDraft(store.getState(), draft.id);
      if (action.type === 'GO_BACK' && previousStep) {
        onStepChange(previousStep);
      } else if (currentDraft && hasUnsavedChanges(currentDraft)) {
        setExitAction(action);
      } else {
        navigation.dispatch(action);
      }
    },
  );

  return (
    <ConfirmDialog
      isVisible={exitAction !== null}
      isDestructive
      title={t('form.discardChanges.title')}
      message={t('form.discardChanges.message')}
      confirmLabel={t('form.discardChanges.confirm')}
      cancelLabel={t('form.keepEditing')}
      onConfirm={() => exitAction && navigation.dispatch(exitAction)}
      onCancel={() => setExitAction(null)}
    />
  );
}

/** Only the draft of a new listing is kept after its screen closes. */
function hasUnsavedChanges(draft: ListingDraft): boolean {
  return draft.mode !== 'new' && draft.isModified;
}
