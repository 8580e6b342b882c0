import { expect, it } from 'vitest';
import { calculateRetryDelayMs } from './retry-delay.js';

it.each([
  [1, 1000],
  [2, 2000],
  [10, 512_000],
  [11, 900_000],
  [5000, 900_000],
])(
  'after %i failed requests the delay is %i ms',
  (attemptCount, expectedDelayMs) => {
    expect(calculateRetryDelayMs(attemptCount)).toBe(expectedDelayMs);
  },
);
