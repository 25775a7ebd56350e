import axios from 'axios';
import { createRequestHeaders } from './createRequestHeaders.js';
import { convertAxiosError } from './RequestError.js';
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
 * Creates the client that sends the access token of `session`. After a 401 it refreshes the tokens
 * and repeats the request once. It rejects with a RequestError.
 */
export function createHttpClient(apiUrl, session) {
  const client = createAxiosInstance(apiUrl);

  client.interceptors.request.use(request => {
    request.sentCredentials = session.getCredentials();
    request.headers.set(createRequestHeaders(session));
    return request;
  });

  client.interceptors.response.use(null, async error => {
    const { config: request, response } = error;
    if (response?.status === 426) {
      session.setUpdateRequired(true);
    }
    if (response?.status !== 401 || request.isRetry) {
      throw convertAxiosError(error);
    }
    await session.refreshCredentials(request.sentCredentials);
    return client.request({ ...request, isRetry: true });
  });

  return client;
}
