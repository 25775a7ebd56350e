import { COMPARE_SELFIE_JOB, compareSelfie } from './compareSelfie.js';

export const verificationJobs = [{ name: COMPARE_SELFIE_JOB, handleJob: compareSelfie }];
