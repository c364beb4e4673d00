import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { Banner } from '../ui/Banner';

interface UnconfirmedEmailBannerProps {
  /** Called before ConfirmEmail opens, so that a sheet can close. */
  onNavigate?: () => void;
}

export function UnconfirmedEmailBanner({
  onNavigate,
}: UnconfirmedEmailBannerProps): ReactElement | null {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { email, isEmailConfirmed } = useCurrentPartner();

  function openConfirmEmail(): void {
    onNavigate?.();
    navigation.navigate('ConfirmEmail');
  }

  if (isEmailConfirmed) {
    return null;
  }
  return (
    <Banner
      tone="caution"
      icon="email-alert-outline"
      title={t('unconfirmedEmail.title')}
      message={t('unconfirmedEmail.message', { email })}
      actions={[
        { label: t('unconfirmedEmail.action'), onPress: openConfirmEmail },
      ]}
    />
  );
}
