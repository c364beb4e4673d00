import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { Banner } from '../ui/Banner';
import { useConfirmationCode } from './useConfirmationCode';

/** Offers to confirm or change the account's address until it is confirmed. */
export function EmailConfirmationBanner(): ReactElement | null {
  const { t } = useTranslation('auth', { keyPrefix: 'confirmEmail' });
  const navigation = useNavigation();
  const { email, isEmailConfirmed } = useCurrentPartner();
  const { hasValidCode } = useConfirmationCode();
  const codeStatus = hasValidCode ? 'validCode' : 'expiredCode';

  if (isEmailConfirmed) {
    return null;
  }

  return (
    <Banner
      tone="brand"
      icon="email-outline"
      message={t(`${codeStatus}.message`, { email })}
      actions={[
        {
          label: t(`${codeStatus}.action`),
          onPress: () => navigation.navigate('ConfirmEmail'),
        },
        {
          label: t('change'),
          onPress: () => navigation.navigate('ChangeEmail'),
        },
      ]}
    />
  );
}
