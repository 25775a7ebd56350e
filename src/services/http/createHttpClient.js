import axios from 'axios';
import { isAccessTokenExpired } from '../session/tokenExpiry.js';
import { createRequestHeaders } from './createRequestHeaders.js';
import { convertAxiosError, SignedOutError } from './RequestError.js';
import { APP_VERSION_HEADER } from '@wiama/common/appVersion.js';

export const REQUEST_TIMEOUT_MS = 15_000;

function createAxiosInstance(apiUrl) {
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Creates the client of the routes that take no access token. It rejects with a RequestError. */
export function createAnonymousHttpClient(apiUrl, appVersion) {
  const client = createAxiosInstance(apiUrl);
  client.defaults.headers.common[APP_VERSION_HEADER] = appVersion;
  client.interceptors.response.use(null, error => Promise.reject(convertAxiosError(error)));
  return client;
}

/**
 * Creates the client of the account that is signed in to `session`. It refreshes the tokens before
 * a request once they have expired, and after a 401, when it also repeats the request once. At
 * sign-out it aborts its requests and refuses later ones, so none is sent with the next member's
 * token. It rejects with a RequestError.
 * @param {object} [refreshOptions] The options of `session.refreshCredentials`.
 */
export function createHttpClient(apiUrl, session, refreshOptions) {
  const client = createAxiosInstance(apiUrl);
  const signOutSignal = session.getSignOutSignal();

  function throwIfSignedOut() {
    if (signOutSignal.aborted) {
      throw new SignedOutError();
    }
  }

  function refreshCredentials(staleCredentials) {
    return session.refreshCredentials(staleCredentials, refreshOptions).finally(throwIfSignedOut);
  }

  client.interceptors.request.use(async request => {
    throwIfSignedOut();
    if (isAccessTokenExpired(session.getCredentials())) {
      await refreshCredentials(session.getCredentials());
    }
    // An upload has its own signal, which its screen aborts on unmount.
    request.signal ??= signOutSignal;
    request.sentCredentials = session.getCredentials();
    request.headers.set(createRequestHeaders(session));
    return request;
  });

  client.interceptors.response.use(null, async error => {
    throwIfSignedOut();
    const { config: request, response } = error;
    if (response?.status === 426) {
      session.setUpdateRequired(true);
    }
    if (response?.status !== 401 || request.isRetry) {
      throw convertAxiosError(error);
    }
    await refreshCredentials(request.sentCredentials);
    return client.request({ ...request, isRetry: true });
  });

  return client;
}
