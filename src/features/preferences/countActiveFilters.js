import { ADVANCED_FILTERS } from '@wiama/common/enums.js';

/** Counts the advanced filters that are set. Age and distance always apply, so neither counts. */
export function countActiveFilters(preferences) {
  return ADVANCED_FILTERS.filter(filterName => preferences[filterName].length > 0).length;
}
