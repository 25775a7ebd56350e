export const settingsJobs = [];
