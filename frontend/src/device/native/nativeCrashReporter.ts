import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../crashReporter';

/** Keeps the error's name and stack frames. Its message can quote insight text or coordinates. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

/** Call only in a build that has the Firebase files: without them the module throws. */
export function createCrashlyticsReporter(): CrashReporter {
  const { getCrashlytics, recordError } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import would load Firebase in every build.
    require('@react-native-firebase/crashlytics') as typeof CrashlyticsModule;

  // getCrashlytics installs a global handler, which must also receive redacted errors.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(redactError(error), isFatal),
  );

  return {
    reportError: (error) => recordError(crashlytics, redactError(error)),
  };
}
