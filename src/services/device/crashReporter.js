export const crashReporter = {};
