import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '../../components/auth/CodeForm';
import { BackHeader } from '../../components/common/BackHeader';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { RootScreenProps } from '../../navigation/types';

export function CodeEntryScreen({
  navigation,
  route,
}: RootScreenProps<'CodeEntry'>): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <Screen>
      <BackHeader />
      <ScrollContent>
        <CodeForm
          email={route.params.email}
          submitLabel={t('signIn')}
          onChangeEmail={navigation.goBack}
        />
      </ScrollContent>
    </Screen>
  );
}
