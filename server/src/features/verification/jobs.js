export const verificationJobs = [];
