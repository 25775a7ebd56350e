import { SCREEN_PHOTO_JOB, screenPhoto } from './screenPhoto.js';

export const photoJobs = [{ name: SCREEN_PHOTO_JOB, handleJob: screenPhoto }];
