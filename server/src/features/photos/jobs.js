export const photoJobs = [];
