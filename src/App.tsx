import { useState, type ReactElement } from 'react';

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
import type { ServiceOptions } from './services/serviceContext';
import { createStore } from './store/createStore';
import { selectAuthStatus } from './store/session/authSlice';

type AppProps = ServiceOptions & Pick<AppProvidersProps, 'InsetsProvider'>;

export function App({ InsetsProvider, ...options }: AppProps): ReactElement {
  const [store] = useState(() => createStore(options));

  return (
    <AppProviders
      store={store}
      device={options.device}
      apiUrl={options.apiUrl}
      InsetsProvider={InsetsProvider}
    >
      <AppContent />
    </AppProviders>
  );
}

export function AppContent(): ReactElement {
  return (
    <ErrorBoundary>
      <ThemedStatusBar />
      <ServerSynchronization />
      <OfflineBannerHost>
        <AppNavigation />
      </OfflineBannerHost>
    </ErrorBoundary>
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
