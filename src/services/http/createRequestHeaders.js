import { APP_VERSION_HEADER } from '@wiama/common/appVersion.js';

/** Returns the headers of an authenticated request, including an image or a file download. */
export function createRequestHeaders(session, credentials = session.getCredentials()) {
  return {
    Authorization: `Bearer ${credentials?.accessToken}`,
    [APP_VERSION_HEADER]: session.appVersion,
  };
}
