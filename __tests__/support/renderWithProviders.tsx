import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  render,
  renderHook,
  type RenderHookResult,
} from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '../../src/AppProviders';
import {
  API_URL,
  createTestContext,
  type TestContext,
  type TestOptions,
} from './testContext';

const Stack = createNativeStackNavigator();

/** Renders element as the only screen, without the socket, toasts or offline banner. */
export function renderWithProviders(
  element: ReactElement,
  options?: TestOptions,
): TestContext {
  const context = createTestContext(options);
  render(element, { wrapper: createWrapper(context) });
  return context;
}

export function renderHookWithProviders<Result>(
  useHook: () => Result,
  options?: TestOptions,
): TestContext & RenderHookResult<Result, unknown> {
  const context = createTestContext(options);
  return {
    ...context,
    ...renderHook(useHook, { wrapper: createWrapper(context) }),
  };
}

function createWrapper({
  store,
  device,
}: TestContext): ComponentType<PropsWithChildren> {
  return function Wrapper({ children }) {
    return (
      <AppProviders store={store} device={device} apiUrl={API_URL}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  };
}
