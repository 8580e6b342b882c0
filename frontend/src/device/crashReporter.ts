export interface CrashReporter {
  reportError: (error: Error) => void;
}

/** For builds without Crashlytics: writes to the device log. */
export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.error(error),
};
