import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

const IDENTIFIER_PATTERN = /^\w{1,64}$/;
const STACK_FRAME_PATTERN = /^ +at .+:\d+:\d+\)?$/;

/** Copies the name, code and stack frames of `error`. Its message can hold member text or ids. */
function redactError(error) {
  const { name, code, message = '', stack = '' } = error ?? {};
  const identifiers = [name, code].filter(value => value && IDENTIFIER_PATTERN.test(value));
  const stackFrames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));

  const redactedError = new Error(identifiers.join(' ') || 'UnknownError');
  redactedError.stack = [redactedError.toString(), ...stackFrames].join('\n');
  return redactedError;
}

/** Returns null in a debug build and in a build without the Firebase configuration file. */
function findEnabledCrashlytics() {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  return crashlytics?.isCrashlyticsCollectionEnabled ? crashlytics : null;
}

/** Reports uncaught errors from now on, redacted like those passed to `recordError`. */
export function reportUncaughtErrors() {
  // The first getCrashlytics() call installs the library's handler, which sends the whole message.
  if (findEnabledCrashlytics()) {
    const { ErrorUtils } = globalThis;
    const handleError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
  }
}

export const crashReporter = {
  /** Reports a handled error, unless it is a transient request failure. Never throws. */
  recordError(error) {
    try {
      const crashlytics = findEnabledCrashlytics();
      if (crashlytics && !error?.isTransient) {
        recordError(crashlytics, redactError(error));
      }
    } catch {
      // The caller is already handling an error, and there is nowhere else to report this one.
    }
  },
};
