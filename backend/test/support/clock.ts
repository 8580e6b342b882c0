import { onTestFinished, vi } from 'vitest';

/** Fixes `Date` for the test and the in-process server until the test ends. Timers stay real. */
export function setClock(time: string): void {
  vi.setSystemTime(time);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}
