import type { ReactElement } from 'react';

import { AppProviders, type AppProvidersProps } from './AppProviders';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { OfflineBannerHost } from './components/common/OfflineBannerHost';
import { ThemedStatusBar } from './components/common/ThemedStatusBar';
import { useAppLifecycle } from './hooks/lifecycle/useAppLifecycle';
import { useConnectivityMonitor } from './hooks/lifecycle/useConnectivityMonitor';
import { useRealtimeUpdates } from './hooks/lifecycle/useRealtimeUpdates';
import { useAppSelector } from './hooks/useStore';
import { AppNavigation } from './navigation/AppNavigation';
import { api } from './services/api';
import { selectAuthStatus } from './store/session/authSlice';

export function App(props: Omit<AppProvidersProps, 'children'>): ReactElement {
  return (
    <AppProviders {...props}>
      <ErrorBoundary>
        <ThemedStatusBar />
        <ServerSynchronization />
        <OfflineBannerHost>
          <AppNavigation />
        </OfflineBannerHost>
      </ErrorBoundary>
    </AppProviders>
  );
}

/** Has no children, so that a change in these hooks renders nothing else. */
function ServerSynchronization(): null {
  const authStatus = useAppSelector(selectAuthStatus);

  api.useGetMeQuery(undefined, { skip: authStatus !== 'signedIn' });
  useAppLifecycle();
  useConnectivityMonitor();
  useRealtimeUpdates();
  return null;
}
