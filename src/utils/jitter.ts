/** Returns 50% to 100% of delayMs, so that clients do not reach the server together. */
export function applyJitter(delayMs: number): number {
  return delayMs * (0.5 + Math.random() / 2);
}
