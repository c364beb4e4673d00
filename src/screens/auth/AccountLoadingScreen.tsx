import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandLogo } from '../../components/auth/BrandLogo';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Column } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { api } from '../../services/api';

/** Shows when the keychain has a token but storage has no profile for it. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const profileQuery = api.useGetMeQuery();

  return (
    <Screen>
      <Column flex={1} justify="center">
        <QueryFallback
          query={profileQuery}
          skeleton={
            <Column align="center" gap="xxl">
              <BrandLogo />
              <View aria-hidden>
                <Spinner label={t('query.loading')} />
              </View>
            </Column>
          }
        />
      </Column>
    </Screen>
  );
}
