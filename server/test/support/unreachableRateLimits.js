import { readDevelopmentConfig } from '../../../dev/createDevelopmentServer.js';

/** Rate limits under which every action is still counted, and none is refused. */
export const UNREACHABLE_RATE_LIMITS = Object.fromEntries(
  Object.keys(readDevelopmentConfig({}).rateLimits).map(limitName => [limitName, 1_000_000_000]),
);
