export const MAX_ATTEMPT_COUNT = 5;

const RETRY_DELAYS_MS = [2_000, 10_000, 60_000];
const MAX_RETRY_DELAY_MS = 300_000;
const JITTER_RATIO = 0.25;

/** `attemptCount` is the number of failed attempts so far; `randomValue` is in [0, 1). */
export function calculateRetryDelayMs(
  attemptCount: number,
  retryAfterMs: number,
  randomValue: number,
): number {
  const delayMs = RETRY_DELAYS_MS[attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
  const jitterMs = delayMs * JITTER_RATIO * (2 * randomValue - 1);
  return Math.max(delayMs + jitterMs, retryAfterMs);
}
