const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** The delay after `failureCount` consecutive failures: 1 s, doubling up to 30 s. */
export function computeBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
