import { act } from '@testing-library/react-native';

/** The time at which every rendered test starts: 4:00 pm IST. */
export const TEST_TIME = '2027-01-09T10:30:00.000Z';

/** Long enough for a render, a request, its response and RTK Query's batched update. */
const FLUSH_STEP_COUNT = 3;
const FLUSH_STEP_MS = 20;

export function installFakeTimers(): void {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
}

/** Returns the ISO time that is offsetSeconds after TEST_TIME. */
export function getTestTime(offsetSeconds: number): string {
  return new Date(Date.parse(TEST_TIME) + offsetSeconds * 1000).toISOString();
}

export async function flushUpdates(): Promise<void> {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}

/** Runs the polls, countdowns and timeouts that are due within durationMs. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}
