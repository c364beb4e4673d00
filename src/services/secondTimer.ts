import { getMonotonicTimeMs } from './serverTime';

const TICK_INTERVAL_MS = 1_000;

const listeners = new Set<() => void>();
let interval: ReturnType<typeof setInterval>;
let tickTimeMs = getMonotonicTimeMs();

/** One interval serves every listener, so that all countdowns change in one render. */
export function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    tickTimeMs = getMonotonicTimeMs();
    interval = setInterval(notifyListeners, TICK_INTERVAL_MS);
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(interval);
    }
  };
}

/** Returns a monotonic time that is under a second old and constant between ticks. */
export function getTickTimeMs(): number {
  const nowMs = getMonotonicTimeMs();
  if (Math.abs(nowMs - tickTimeMs) >= TICK_INTERVAL_MS) {
    tickTimeMs = nowMs;
  }
  return tickTimeMs;
}

function notifyListeners(): void {
  tickTimeMs = getMonotonicTimeMs();
  listeners.forEach(listener => listener());
}
