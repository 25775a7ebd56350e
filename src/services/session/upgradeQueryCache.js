import { hashKey } from '@tanstack/react-query';
import { QUERY_KEYS } from '../queryKeys.js';

/**
 * Each field that GET /me has gained since 1.0.0, with the value that the server's migration gives
 * an existing member: `{user: {isExample: false}}`. The fields under `photos` apply to each photo.
 */
const ADDED_ACCOUNT_FIELDS = {
  guardian: null,
  guardianships: [],
  photos: { clientId: null },
  user: {
    supportId: null,
    isIncognito: false,
    photoAccessMode: 'on_match',
    isGuardian: false,
    notifications: { likes: true },
    requiresFemaleModerator: false,
  },
  preferences: { exclusionFilters: [] },
  profile: {
    prompts: [],
    marriagePlans: {},
    tradition: null,
    isConvert: null,
    headCovering: null,
    smoking: null,
    childrenStatus: null,
    heightCm: null,
    rejectedFields: [],
    isHiddenByModerator: false,
  },
};

/** Returns `storedValue` with the fields of `defaults` that it lacks, at any depth. */
export function addMissingFields(storedValue, defaults) {
  if (storedValue === undefined) {
    return defaults;
  }
  if (storedValue === null || typeof storedValue !== 'object' || defaults === null) {
    return storedValue;
  }
  if (Array.isArray(storedValue)) {
    return storedValue.map(item => addMissingFields(item, defaults));
  }
  const completedEntries = Object.entries(defaults).map(([name, defaultValue]) => [
    name,
    addMissingFields(storedValue[name], defaultValue),
  ]);
  return { ...storedValue, ...Object.fromEntries(completedEntries) };
}

function upgradeQuery(query) {
  if (query.queryHash !== hashKey(QUERY_KEYS.account)) {
    return query;
  }
  const account = addMissingFields(query.state.data, ADDED_ACCOUNT_FIELDS);
  return { ...query, state: { ...query.state, data: account } };
}

/** Converts the cache that any release persisted, so that an updated app still opens offline. */
export function upgradeQueryCache({ clientState, ...metadata }) {
  return {
    ...metadata,
    clientState: { ...clientState, queries: clientState.queries.map(upgradeQuery) },
  };
}
