import { waitUntil } from './clients.js';

/** Resolves once `count` actions are counted under `key`, which is `<limit name>:<user id>`. */
export function waitForRateLimitCount({ database }, key, count) {
  return waitUntil(() =>
    database.queryRow('SELECT FROM rate_limits WHERE key = $1 AND points = $2', [key, count]),
  );
}
