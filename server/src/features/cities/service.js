import { snapToGrid } from '@wiama/common/locationGrid.js';
import { ApiError } from '../../http/ApiError.js';
import { parseCityQuery } from './parseCityQuery.js';
import { findCities, findCityLocation, findNearbyTowns } from './queries.js';

export function searchCities({ database }, userId, query) {
  return findCities(database, { interpretations: parseCityQuery(query), userId });
}

/** Resolves to the nearest town on the same side of a border as `position`, or else the nearest. */
async function findNearestTown(database, position) {
  // Indexing the borders takes 0.1 s, which start-up and worker processes need not spend.
  const { iso1A2Code } = await import('@rapideditor/country-coder');
  const getTerritory = ({ lat, lng }) => iso1A2Code([lng, lat], { level: 'territory' });
  const territory = getTerritory(position);
  const towns = await findNearbyTowns(database, position);
  // The town's own countryCode is not compared, because the two sources differ on disputed areas.
  return towns.find(town => getTerritory(town) === territory) ?? towns[0];
}

/**
 * Resolves a position or a `cityId` to the `{lat, lng, city, countryCode}` that a profile stores.
 * The town is derived from the snapped position, so its name reveals nothing finer than the grid.
 */
export async function resolveLocation({ database }, { lat, lng, cityId }) {
  if (cityId === undefined) {
    const position = snapToGrid({ lat, lng });
    const town = await findNearestTown(database, position);
    return { ...position, city: town?.name, countryCode: town?.countryCode };
  }
  const cityLocation = await findCityLocation(database, cityId);
  if (!cityLocation) {
    throw new ApiError('validation_failed', 'cityId matches no city', { cityId: 'invalid' });
  }
  return { ...cityLocation, ...snapToGrid(cityLocation) };
}
