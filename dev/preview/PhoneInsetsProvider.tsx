import type { PropsWithChildren, ReactElement } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

/** Heights of the status bar and home indicator that PreviewPage.css draws over the app. */
const PHONE_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };

export function PhoneInsetsProvider({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
