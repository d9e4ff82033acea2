const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each failure. Half of the delay is random, so that devices do not retry in step. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}
