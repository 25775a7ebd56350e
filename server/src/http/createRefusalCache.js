import { RateLimitError } from './ApiError.js';

// The shortest Retry-After, so a client that obeys that header is never refused from the cache.
const ENTRY_LIFETIME_MS = 1000;

function getRequestKey({ method, path, headers }) {
  return `${method} ${path} ${headers.authorization}`;
}

/**
 * Creates the cache that repeats a 429 to the same access token, method and path. The requests of a
 * flood then skip the logger, the token check and the routers.
 */
export function createRefusalCache() {
  const errorsByKey = new Map();

  return {
    /** Express middleware. */
    sendCachedRefusal(request, response, next) {
      const error = errorsByKey.get(getRequestKey(request));
      if (!error) {
        next();
        return;
      }
      response.statusCode = error.status;
      response.setHeader('Content-Type', 'application/json');
      response.setHeader('Retry-After', error.retryAfterSeconds);
      response.end(JSON.stringify({ error }));
    },
    /** Express error middleware. It must receive only the errors of requests with a token. */
    cacheRefusal(error, request, _response, next) {
      if (error instanceof RateLimitError) {
        const key = getRequestKey(request);
        errorsByKey.set(key, error);
        setTimeout(() => errorsByKey.delete(key), ENTRY_LIFETIME_MS).unref();
      }
      next(error);
    },
  };
}
