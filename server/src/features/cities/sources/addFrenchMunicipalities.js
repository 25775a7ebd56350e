import { createSearchKey } from '@wiama/common/text.js';
import { readPackageData } from './readPackageData.js';
import { getDepartmentRegionCode } from './regions.js';

function readMunicipalities() {
  return readPackageData('@etalab/decoupage-administratif/data/communes.json')
    .filter(commune => commune.type === 'commune-actuelle')
    .map(commune => ({
      code: commune.code,
      name: commune.nom,
      regionCode: getDepartmentRegionCode(commune.departement),
      postcodes: commune.codesPostaux ?? [],
      population: commune.population ?? 0,
    }));
}

function getNameKey({ regionCode, name }) {
  return `${regionCode} ${createSearchKey(name)}`;
}

// A Map keeps the last value of a key, which in this order is the most populous place.
function sortByPopulation(places) {
  return places.toSorted((first, second) => first.population - second.population);
}

/**
 * Adds postcodes to the `alternateNames` of the French `cities`, and appends the municipalities that
 * they lack. This source has no coordinates, so a municipality takes those of the place that it
 * absorbed, or else of the largest place with its postcode.
 */
export function addFrenchMunicipalities(cities) {
  const frenchCities = sortByPopulation(cities.filter(city => city.regionCode.startsWith('FR.')));
  const citiesByName = new Map(frenchCities.map(city => [getNameKey(city), city]));
  const citiesByCode = new Map(frenchCities.map(city => [city.municipalityCode, city]));
  const citiesByPostcode = new Map();
  const missingMunicipalities = [];

  for (const municipality of sortByPopulation(readMunicipalities())) {
    const namesake = citiesByName.get(getNameKey(municipality));
    if (namesake) {
      namesake.alternateNames.push(...municipality.postcodes);
    } else {
      missingMunicipalities.push(municipality);
    }
    const city = namesake ?? citiesByCode.get(municipality.code);
    if (city) {
      municipality.postcodes.forEach(postcode => citiesByPostcode.set(postcode, city));
    }
  }

  // Equal weights are ordered by id, so the most populous come first.
  for (const { code, name, regionCode, postcodes } of missingMunicipalities.reverse()) {
    const neighbor = citiesByCode.get(code) ?? citiesByPostcode.get(postcodes[0]);
    if (neighbor) {
      const { countryCode, lat, lng } = neighbor;
      // With no population, a borrowed position never becomes a shown town.
      cities.push({
        name,
        alternateNames: postcodes,
        countryCode,
        regionCode,
        lat,
        lng,
        population: 0,
      });
    }
  }
}
