import { CommonActions } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { RootStackParamList } from '../../src/navigation/types';
import {
  API_URL,
  createTestContext,
  type TestContext,
  type TestOptions,
} from './testContext';
import { flushUpdates } from './timers';

/** Renders the whole app and waits until its first screen has loaded. */
export async function renderApp(options?: TestOptions): Promise<TestContext> {
  const context = createTestContext(options);

  render(
    <App store={context.store} device={context.device} apiUrl={API_URL} />,
  );
  await flushUpdates();
  return context;
}

export async function navigateTo<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  act(() =>
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true })),
  );
  await flushUpdates();
}

export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
