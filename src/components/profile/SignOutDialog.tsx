import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { useAppDispatch } from '../../hooks/useStore';
import { signOut } from '../../store/session/sessionThunks';
import { Banner } from '../ui/Banner';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface SignOutDialogProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutDialog({
  isVisible,
  onClose,
}: SignOutDialogProps): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'signOut' });
  const dispatch = useAppDispatch();
  const { email, isEmailConfirmed } = useCurrentPartner();

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="logout"
      title={t('title')}
      message={t('message', { email })}
      confirmLabel={t('action')}
      cancelLabel={t('cancel')}
      onConfirm={() => dispatch(signOut())}
      onCancel={onClose}
    >
      {!isEmailConfirmed && (
        <Banner tone="caution" message={t('unconfirmedEmail')} />
      )}
    </ConfirmDialog>
  );
}
