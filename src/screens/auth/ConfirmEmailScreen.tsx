import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '../../components/auth/CodeForm';
import { useConfirmationCode } from '../../components/auth/useConfirmationCode';
import { BackHeader } from '../../components/common/BackHeader';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/types';
import { api } from '../../services/api';
import { toastShown } from '../../store/ui/toastsSlice';

export function ConfirmEmailScreen({
  navigation,
}: RootScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'confirmEmail' });
  const dispatch = useAppDispatch();
  const { email } = useCurrentPartner();
  const { hasValidCode, recordCodeSent } = useConfirmationCode();
  const [requestCode, { error }] = api.useRequestCodeMutation();

  async function sendCode(): Promise<void> {
    const result = await requestCode({ codeRequest: { email } });
    if (!result.error) {
      recordCodeSent();
    }
  }

  const sendCodeIfExpired = useEffectEvent(() => {
    if (!hasValidCode) {
      void sendCode();
    }
  });
  useEffect(() => sendCodeIfExpired(), []);

  function handleVerified(): void {
    dispatch(toastShown({ tone: 'positive', title: t('success') }));
    navigation.goBack();
  }

  return (
    <Screen>
      <BackHeader />
      <ScrollContent gap="lg">
        <ErrorBanner error={error} onRetry={sendCode} />
        <CodeForm
          key={email}
          email={email}
          submitLabel={t('submit')}
          onChangeEmail={() => navigation.navigate('ChangeEmail')}
          onVerified={handleVerified}
        />
      </ScrollContent>
    </Screen>
  );
}
