import { snapToGrid } from '@wiama/common/locationGrid.js';
import { MIN_CITY_QUERY_LENGTH } from '@wiama/common/schemas/profile.js';
import { ApiError } from '../../http/ApiError.js';
import { createSearchKey } from './createSearchKey.js';
import { findCitiesByPrefix, findCityLocation, findNearestTown } from './queries.js';

export async function searchCities({ database }, userId, query) {
  const searchKey = createSearchKey(query);
  if (searchKey.length < MIN_CITY_QUERY_LENGTH) {
    return [];
  }
  return findCitiesByPrefix(database, { searchKey, userId });
}

/**
 * Resolves a position or a `cityId` to the `{lat, lng, city, countryCode}` that a profile stores.
 * The town is derived from the snapped position, so its name reveals nothing finer than the grid.
 */
export async function resolveLocation({ database }, { lat, lng, cityId }) {
  if (cityId === undefined) {
    const position = snapToGrid({ lat, lng });
    return { ...position, ...(await findNearestTown(database, position)) };
  }
  const cityLocation = await findCityLocation(database, cityId);
  if (!cityLocation) {
    throw new ApiError('validation_failed', 'cityId matches no city', { cityId: 'invalid' });
  }
  return { ...cityLocation, ...snapToGrid(cityLocation) };
}
