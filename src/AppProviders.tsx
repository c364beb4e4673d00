import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { DeviceProvider } from './device/DeviceContext';
import type { DeviceAdapters } from './device/types';
import { ApiUrlContext } from './hooks/useMediaUrl';
import { useAppSelector } from './hooks/useStore';
import { i18n } from './locales/i18n';
import type { AppStore } from './store/createStore';
import { selectThemePreference } from './store/ui/appearanceSlice';
import { ThemeProvider } from './theme/ThemeProvider';

export interface AppProvidersProps extends PropsWithChildren {
  store: AppStore;
  device: DeviceAdapters;
  apiUrl: string;
  /** Supplies the safe-area insets. */
  InsetsProvider?: ComponentType<PropsWithChildren>;
}

export function AppProviders({
  store,
  device,
  apiUrl,
  InsetsProvider = SafeAreaProvider,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <StoreProvider store={store}>
      <DeviceProvider device={device}>
        <ApiUrlContext value={apiUrl}>
          <I18nextProvider i18n={i18n}>
            <PreferredThemeProvider>
              <GestureHandlerRootView>
                <InsetsProvider>{children}</InsetsProvider>
              </GestureHandlerRootView>
            </PreferredThemeProvider>
          </I18nextProvider>
        </ApiUrlContext>
      </DeviceProvider>
    </StoreProvider>
  );
}

function PreferredThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useAppSelector(selectThemePreference);
  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}
