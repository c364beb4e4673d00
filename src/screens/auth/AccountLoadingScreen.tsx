import type { ReactElement } from 'react';

import { BrandLogo } from '../../components/auth/BrandLogo';
import { QueryFallback } from '../../components/common/QueryFallback';
import { Column } from '../../components/ui/Column';
import { Screen } from '../../components/ui/Screen';
import { api } from '../../services/api';

/** Shows when the keychain has a token but storage has no profile for it. */
export function AccountLoadingScreen(): ReactElement {
  const profileQuery = api.useGetMeQuery();

  return (
    <Screen>
      <Column flex={1} justify="center">
        <QueryFallback
          query={profileQuery}
          skeleton={
            <Column align="center">
              <BrandLogo />
            </Column>
          }
        />
      </Column>
    </Screen>
  );
}
