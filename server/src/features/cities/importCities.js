import { createSearchKey } from './createSearchKey.js';
import {
  hasCities,
  insertCities,
  insertCityNames,
  lockCities,
  vacuumCities,
} from './importQueries.js';
import { readCityBatches } from './readCityBatches.js';

// GeoNames lists some villages with a population of 0.
const MIN_WEIGHT = 1000;
const MAIN_NAME_WEIGHT_FACTOR = 20;

function listCityNames({ id, name, alternateNames, countryCode, population }) {
  const weight = Math.max(population, MIN_WEIGHT);
  const mainKey = createSearchKey(name);
  const searchKeys = new Set([mainKey, ...alternateNames.map(createSearchKey)]);
  return [...searchKeys].map(searchKey => ({
    searchKey,
    cityId: id,
    countryCode,
    weight: searchKey === mainKey ? weight * MAIN_NAME_WEIGHT_FACTOR : weight,
  }));
}

/** Stores `cities`, as readCityBatches yields them, with the search keys of their names. */
export async function storeCities(client, cities) {
  await insertCities(client, cities);
  await insertCityNames(client, cities.flatMap(listCityNames));
}

/** Fills the city tables if they are empty. Concurrent callers wait for the first one. */
export async function importCities(database) {
  await database.runTransaction(async transaction => {
    await lockCities(transaction);
    if (await hasCities(transaction)) {
      return;
    }
    for await (const cities of readCityBatches()) {
      await storeCities(transaction, cities);
    }
    transaction.runAfterCommit(() => vacuumCities(database));
  });
}
