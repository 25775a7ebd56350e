export const consoleCrashReporter = {
  recordError: error => console.warn('Crash report:', error),
};
