import { calculateRetryDelayMs } from './retryPolicy';

it.each([
  [0, 7_500],
  [0.5, 10_000],
  [0.9, 12_000],
])(
  'applies jitter of randomValue %d to the second delay, giving %i ms',
  (randomValue, expectedMs) => {
    expect(calculateRetryDelayMs(2, 0, randomValue)).toBe(expectedMs);
  },
);

it('ignores a Retry-After that is shorter than the backoff', () => {
  expect(calculateRetryDelayMs(3, 5_000, 0.5)).toBe(60_000);
});
