import { act } from '@testing-library/react-native';

import { useCountdown } from '../../../src/hooks/time/useCountdown';
import { useServerTimeSelector } from '../../../src/hooks/time/useServerTime';
import { probeServer } from '../../../src/store/network/networkThunks';
import { appBackgrounded } from '../../../src/store/ui/appStateSlice';
import { renderHookWithProviders } from '../../support/renderWithProviders';
import type { TestContext } from '../../support/testContext';
import { advanceTime, flushUpdates, getTestTime } from '../../support/timers';

const END_TIME = getTestTime(120);

function renderRemainingSeconds() {
  return renderHookWithProviders(() =>
    Math.round(useCountdown(END_TIME) / 1000),
  );
}

async function synchronizeClock(
  { store, fakeApi }: TestContext,
  serverTime: string,
  roundTripMs = 0,
): Promise<void> {
  const response = fakeApi.deferResponse('GET /health');
  store.dispatch(probeServer());
  await advanceTime(roundTripMs);
  response.resolve({ serverTime });
  await flushUpdates();
}

it('counts down each second', async () => {
  const { result } = renderRemainingSeconds();

  await advanceTime(3_000);

  expect(result.current).toBe(117);
});

it('stops at zero', async () => {
  const { result } = renderRemainingSeconds();

  await advanceTime(125_000);

  expect(result.current).toBe(0);
});

it('follows the server when the device is 10 s slow and then jumps an hour', async () => {
  const context = renderRemainingSeconds();
  await synchronizeClock(context, getTestTime(10));

  jest.setSystemTime(Date.now() + 3_600_000);
  await advanceTime(5_000);

  expect(context.result.current).toBe(105);
});

it('adds half the round trip to the server time', async () => {
  const context = renderRemainingSeconds();

  await synchronizeClock(context, getTestTime(60), 4_000);

  expect(context.result.current).toBe(58);
});

it('is not moved by a slow response that agrees with the clock', async () => {
  const context = renderRemainingSeconds();

  await synchronizeClock(context, getTestTime(1), 10_000);

  expect(context.result.current).toBe(110);
});

it('does not tick in the background', async () => {
  const { result, store } = renderRemainingSeconds();

  act(() => {
    store.dispatch(appBackgrounded());
  });
  await advanceTime(5_000);

  expect(result.current).toBe(120);
});

it('does not render a component whose selected value is unchanged', async () => {
  const useHasEnded = jest.fn(() =>
    useServerTimeSelector(timeMs => timeMs >= Date.parse(END_TIME)),
  );
  renderHookWithProviders(useHasEnded);

  await advanceTime(5_000);

  expect(useHasEnded).toHaveBeenCalledTimes(1);
});
