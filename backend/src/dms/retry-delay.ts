const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** The delay after `attemptCount` (at least 1) failed requests. */
export function calculateRetryDelayMs(attemptCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}
