import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, screen } from '@testing-library/react-native';

import { useQueryFreshness } from '../../../src/hooks/queries/useQueryFreshness';
import { api } from '../../../src/services/api';
import { renderWithProviders } from '../../support/renderWithProviders';
import { advanceTime, flushUpdates } from '../../support/timers';

const Tab = createBottomTabNavigator();

function QueryScreen() {
  useQueryFreshness(api.useGetWalletQuery());
  return null;
}

it.each([
  { unfocusedMs: 1_000, requestCount: 1 },
  { unfocusedMs: 10_000, requestCount: 2 },
])(
  'has sent $requestCount requests when focus returns after $unfocusedMs ms',
  async ({ unfocusedMs, requestCount }) => {
    const { fakeApi } = renderWithProviders(
      <Tab.Navigator screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Query" component={QueryScreen} />
        <Tab.Screen name="Other">{() => null}</Tab.Screen>
      </Tab.Navigator>,
    );
    fireEvent.press(screen.getByText('Other'));
    await advanceTime(unfocusedMs);

    fireEvent.press(screen.getByText('Query'));
    await flushUpdates();

    expect(fakeApi.getRequests('GET /wallet')).toHaveLength(requestCount);
  },
);
