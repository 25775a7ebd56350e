import { screenPhoto } from './screenPhoto.js';

export const photoJobs = [{ name: 'screen-photo', handleJob: screenPhoto }];
