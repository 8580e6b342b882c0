export interface SyncClock {
  getNow: () => Date;
  /** Returns the function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
  /** Returns a value in [0, 1), for jitter. */
  getRandomValue: () => number;
}

export const systemClock: SyncClock = {
  getNow: () => new Date(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  getRandomValue: () => Math.random(),
};
