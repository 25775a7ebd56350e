import { storeCities } from '../../src/features/cities/importCities.js';

const TEST_CITIES = [
  { id: 2996944, name: 'Lyon', lat: 45.74846, lng: 4.84671, population: 472_317 },
  { id: 2988507, name: 'Paris', lat: 48.85341, lng: 2.3488, population: 2_138_551 },
  { id: 2980291, name: 'Saint-Étienne', lat: 45.43389, lng: 4.39, population: 176_280 },
  { id: 2980916, name: 'Saint-Denis', lat: 48.93564, lng: 2.35387, population: 96_128 },
  { id: 2980052, name: 'Saint-Galmier', lat: 45.59787, lng: 4.31086, population: 5485 },
];

/** Stores five French cities, for a test that does not need the seconds that importCities takes. */
export function insertTestCities({ database }) {
  return storeCities(
    database,
    TEST_CITIES.map(city => ({
      alternateNames: [],
      countryCode: 'FR',
      stateCode: null,
      timeZone: 'Europe/Paris',
      ...city,
    })),
  );
}
