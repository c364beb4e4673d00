import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui/ConfirmDialog';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before a back action discards what was typed. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation('common', { keyPrefix: 'unsavedChanges' });
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setExitAction(data.action));

  return (
    <ConfirmDialog
      isVisible={exitAction !== null}
      isDestructive
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('cancel')}
      onConfirm={() => exitAction && navigation.dispatch(exitAction)}
      onCancel={() => setExitAction(null)}
    />
  );
}
