import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppSelector } from '../hooks/useStore';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import {
  selectAccessLevel,
  selectIsVerified,
} from '../store/session/accountSlice';
import {
  selectAuthStatus,
  selectSignOutMessage,
} from '../store/session/authSlice';
import { navigationRef } from './navigationRef';
import { RootNavigator } from './RootNavigator';
import { useAuctionLinks } from './useAuctionLinks';
import { useNavigationTheme } from './useNavigationTheme';

const SIGN_IN_STATE = {
  index: 1,
  routes: [{ name: 'Welcome' }, { name: 'SignIn' }],
};

export function AppNavigation(): ReactElement | null {
  const theme = useNavigationTheme();
  const authStatus = useAppSelector(selectAuthStatus);
  const accessLevel = useAppSelector(selectAccessLevel);
  const isVerified = useAppSelector(selectIsVerified);
  const signOutMessage = useAppSelector(selectSignOutMessage);
  useAuctionLinks(authStatus === 'signedIn' && isVerified);

  if (authStatus === 'restoring') {
    return null;
  }
  if (authStatus === 'signedIn' && accessLevel === 'anonymous') {
    return <AccountLoadingScreen />;
  }
  return (
    <NavigationContainer
      // The key discards the history of the previous access level.
      key={accessLevel}
      ref={navigationRef}
      theme={theme}
      initialState={signOutMessage === null ? undefined : SIGN_IN_STATE}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator accessLevel={accessLevel} />
    </NavigationContainer>
  );
}
