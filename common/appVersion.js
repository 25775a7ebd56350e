export const APP_VERSION_HEADER = 'X-App-Version';
