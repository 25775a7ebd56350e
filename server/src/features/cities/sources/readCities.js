import { addFrenchMunicipalities } from './addFrenchMunicipalities.js';
import { listRecentCities } from './listRecentCities.js';
import { readGeoNamesCities } from './readGeoNamesCities.js';

// Above every GeoNames id.
const FIRST_GENERATED_ID = 1_000_000_000;

/** Resolves to the places of the three sources. */
export async function readCities() {
  const geoNamesCities = await readGeoNamesCities();
  const cities = [...geoNamesCities, ...listRecentCities(geoNamesCities)];
  addFrenchMunicipalities(cities);
  return cities.map((city, index) =>
    city.id ? city : { ...city, id: FIRST_GENERATED_ID + index },
  );
}
