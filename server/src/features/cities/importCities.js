import { createSearchKey, listSuffixKeys } from '@wiama/common/text.js';
import {
  findCityTranslations,
  hasCities,
  insertCities,
  insertCityNames,
  lockCities,
  vacuumCities,
} from './importQueries.js';
import { ALIASES_BY_CITY } from './sources/cityAliases.js';
import { readCities } from './sources/readCities.js';

const BATCH_SIZE = 10_000;
// Some places have a population of 0.
const MIN_WEIGHT = 1000;
const MAIN_NAME_WEIGHT_FACTOR = 20;
// From this size, a later word of the name finds the city too: "Ascq", "Bel Abbès".
const MIN_SUFFIX_POPULATION = 20_000;
const ARTICLE_PATTERN = /^(?:(?:les?|la|the|el|al)[ -]|l['’]|ال)/i;

function getCityKey({ countryCode, name }) {
  return `${countryCode} ${name}`;
}

function listSearchKeys(names) {
  const spellings = new Set([...names, ...names.map(name => name.replace(ARTICLE_PATTERN, ''))]);
  return [...spellings].map(createSearchKey);
}

function listCityNames(city, translatedNames = []) {
  const { id, name, alternateNames, countryCode, regionCode, population } = city;
  const weight = Math.max(population, MIN_WEIGHT);
  const aliases = ALIASES_BY_CITY[getCityKey(city)] ?? [];
  const mainKeys = listSearchKeys([name, ...translatedNames, ...aliases]);
  const searchKeys = new Set([
    ...mainKeys,
    ...listSearchKeys(alternateNames.filter(alternateName => alternateName !== name)),
    ...(population >= MIN_SUFFIX_POPULATION ? listSuffixKeys(name) : []),
  ]);
  return [...searchKeys].map(searchKey => ({
    searchKey,
    cityId: id,
    countryCode,
    regionCode,
    weight: mainKeys.includes(searchKey) ? weight * MAIN_NAME_WEIGHT_FACTOR : weight,
  }));
}

/** Stores `cities`, as readCities returns them, with the search keys of their names. */
export async function storeCities(client, cities) {
  const translations = await findCityTranslations(client);
  const translatedNamesByKey = new Map(
    translations.map(row => [getCityKey(row), row.translatedNames]),
  );

  await insertCities(client, cities);
  await insertCityNames(
    client,
    cities.flatMap(city => listCityNames(city, translatedNamesByKey.get(getCityKey(city)))),
  );
}

/** Fills the city tables if they are empty. Concurrent callers wait for the first one. */
export async function importCities(database) {
  await database.runTransaction(async transaction => {
    await lockCities(transaction);
    if (await hasCities(transaction)) {
      return;
    }
    const cities = await readCities();
    for (let startIndex = 0; startIndex < cities.length; startIndex += BATCH_SIZE) {
      await storeCities(transaction, cities.slice(startIndex, startIndex + BATCH_SIZE));
    }
    transaction.runAfterCommit(() => vacuumCities(database));
  });
}
