import { useCallback, useEffect, useMemo, useState } from 'react';
import { useIsOnline } from '../services/deviceStatus.js';
import { createRequestHeaders } from '../services/http/createRequestHeaders.js';
import { useServices } from '../services/ServicesProvider.jsx';

const MAX_RETRY_DELAY_MS = 30_000;

function getRetryDelayMs(failureCount) {
  return Math.min((2 ** (failureCount - 1) - 1) * 1000, MAX_RETRY_DELAY_MS);
}

/** Returns the authenticated image source of the photo at `path`, and reloads it after a failure. */
export function usePhotoSource(path) {
  const { config, httpClient, session } = useServices();
  const isOnline = useIsOnline();
  const [attempt, setAttempt] = useState({ key: 0, credentials: session.getCredentials() });
  const [failureCount, setFailureCount] = useState(0);

  const handleError = useCallback(() => setFailureCount(count => count + 1), []);
  const handleLoad = useCallback(() => setFailureCount(0), []);

  useEffect(() => {
    if (failureCount === 0 || !isOnline) {
      return undefined;
    }
    // Image requests bypass the HTTP client and report no status. Repeating one through the client
    // refreshes an expired token, and distinguishes a transient failure from a deleted photo.
    const timer = setTimeout(() => {
      httpClient.head(path).then(
        () => setAttempt(({ key }) => ({ key: key + 1, credentials: session.getCredentials() })),
        error => error.isTransient && handleError(),
      );
    }, getRetryDelayMs(failureCount));
    return () => clearTimeout(timer);
  }, [failureCount, handleError, httpClient, isOnline, path, session]);

  const source = useMemo(
    () => ({
      uri: config.apiUrl + path,
      headers: createRequestHeaders(session, attempt.credentials),
      // iOS ignores headers in its cache keys, so the key names the viewer and the rendition.
      cacheKey: `${attempt.credentials?.userId}:${path}`,
    }),
    [attempt, config.apiUrl, path, session],
  );

  return { source, attemptKey: attempt.key, handleError, handleLoad };
}
