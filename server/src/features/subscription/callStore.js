import { once } from 'node:events';
import { ApiError } from '../../http/ApiError.js';

const STORE_TIMEOUT_MS = 10_000;

/**
 * Resolves to the result of `sendRequest(signal)`. After `timeoutMs` it aborts `signal` and throws
 * `billing_unavailable`, whether or not the request observes the signal.
 */
export function callStore(sendRequest, timeoutMs = STORE_TIMEOUT_MS) {
  const signal = AbortSignal.timeout(timeoutMs);
  const timeout = once(signal, 'abort').then(() => {
    throw new ApiError('billing_unavailable', `The store did not answer within ${timeoutMs} ms`);
  });
  return Promise.race([timeout, Promise.resolve(signal).then(sendRequest)]);
}
