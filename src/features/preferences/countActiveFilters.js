import { listEffectiveFilters } from './exclusionFilters.js';
import { ADVANCED_FILTERS } from '@wiama/common/enums.js';

/** Counts the advanced filters that are set. Only they affect the score. */
export function countAdvancedFilters({ preferences }) {
  return ADVANCED_FILTERS.filter(filterName => preferences[filterName].length > 0).length;
}

/** Counts the advanced filters and deal-breakers. Age and distance always apply, so neither counts. */
export function countActiveFilters({ preferences, profile }) {
  const exclusionFilters = listEffectiveFilters(
    preferences.exclusionFilters,
    profile.marriagePlans,
  );
  return countAdvancedFilters({ preferences }) + exclusionFilters.length;
}
