import { Logger } from '@nestjs/common';
import { onTestFinished, vi } from 'vitest';

/** Collects the arguments of the server's log calls, instead of printing them, until the test ends. */
export function captureLogs(): unknown[][] {
  const entries: unknown[][] = [];
  for (const level of ['log', 'warn', 'error'] as const) {
    const spy = vi
      .spyOn(Logger.prototype, level)
      .mockImplementation((...entry: unknown[]) => {
        entries.push(entry);
      });
    onTestFinished(() => spy.mockRestore());
  }
  return entries;
}
