import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { BrandLogo } from '../../components/auth/BrandLogo';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Column } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { api } from '../../services/api';
import { useTheme } from '../../theme/useTheme';

/** Shows when the keychain has a token but storage has no profile for it. */
export function AccountLoadingScreen(): ReactElement {
  const { tones } = useTheme();
  const profileQuery = api.useGetMeQuery();

  return (
    <Screen>
      <Column flex={1} justify="center">
        <QueryFallback
          query={profileQuery}
          skeleton={
            <Column align="center" gap="xxl">
              <BrandLogo />
              <ActivityIndicator aria-hidden color={tones.brand.foreground} />
            </Column>
          }
        />
      </Column>
    </Screen>
  );
}
