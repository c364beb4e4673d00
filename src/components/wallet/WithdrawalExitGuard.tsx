import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../ui/ConfirmDialog';

interface WithdrawalExitGuardProps {
  isEnabled: boolean;
}

export function WithdrawalExitGuard({
  isEnabled,
}: WithdrawalExitGuardProps): ReactElement {
  const { t } = useTranslation('wallet');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      title={t('withdraw.discardTitle')}
      message={t('withdraw.discardMessage')}
      confirmLabel={t('withdraw.discard')}
      cancelLabel={t('withdraw.keepEditing')}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
