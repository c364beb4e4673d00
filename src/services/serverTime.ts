declare const performance: { now(): number };

export interface ClockSample {
  /** Server time minus monotonic time. */
  serverOffsetMs: number;
  /** The largest possible error of serverOffsetMs: half the round trip. */
  uncertaintyMs: number;
}

/** Unlike Date.now(), this is unaffected by a change to the device clock. */
export function getMonotonicTimeMs(): number {
  return performance.now();
}

export function getDeviceClockOffsetMs(): number {
  return Date.now() - getMonotonicTimeMs();
}

/** Returns null when responseBody has no serverTime. sentAtMs is monotonic. */
export function createClockSample(
  responseBody: unknown,
  sentAtMs: number,
): ClockSample | null {
  const serverTime = getServerTimeField(responseBody);
  if (serverTime === null) {
    return null;
  }
  const receivedAtMs = getMonotonicTimeMs();
  const halfRoundTripMs = (receivedAtMs - sentAtMs) / 2;
  return {
    serverOffsetMs: Date.parse(serverTime) + halfRoundTripMs - receivedAtMs,
    uncertaintyMs: halfRoundTripMs,
  };
}

export function getServerTimeField(responseBody: unknown): string | null {
  const hasField =
    typeof responseBody === 'object' &&
    responseBody !== null &&
    'serverTime' in responseBody;
  return hasField ? String(responseBody.serverTime) : null;
}
