import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormHeading } from '../../components/auth/FormHeading';
import { SignInForm } from '../../components/auth/SignInForm';
import { BackHeader } from '../../components/common/BackHeader';
import { Banner } from '../../components/ui/Banner';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Text } from '../../components/ui/Text';
import { TextLink } from '../../components/ui/TextLink';
import { useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/types';
import { selectSignOutMessage } from '../../store/session/authSlice';

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const signOutMessage = useAppSelector(selectSignOutMessage);

  return (
    <Screen>
      <BackHeader />
      <ScrollContent gap="xxl">
        <FormHeading
          title={t('signInForm.title')}
          description={t('signInForm.description')}
        />
        {signOutMessage !== null && (
          <Banner
            tone="caution"
            icon="logout"
            title={t('signInForm.signedOutTitle')}
            message={signOutMessage}
          />
        )}
        <SignInForm
          onCodeSent={email => navigation.navigate('CodeEntry', { email })}
        />
        <Row gap="sm" justify="center" wrap>
          <Text tone="muted">{t('signInForm.registerQuestion')}</Text>
          <TextLink
            label={t('register')}
            onPress={() => navigation.replace('Register')}
          />
        </Row>
      </ScrollContent>
    </Screen>
  );
}
