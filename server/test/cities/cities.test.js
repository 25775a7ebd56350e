import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createSearchKey } from '@wiama/common/text.js';
import { createProductionServer } from '../../src/createProductionServer.js';
import { ALIASES_BY_CITY } from '../../src/features/cities/sources/cityAliases.js';
import { readGeoNamesCities } from '../../src/features/cities/sources/readGeoNamesCities.js';
import { createMan, createMatch, createWoman } from '../support/factories.js';
import { startUpgradedServer } from '../support/startUpgradedServer.js';
import { SEARCH_CASES } from './searchCases.js';

// The database of 1.0.0 already holds cities, which the upgrade must replace.
const server = await startUpgradedServer();
after(() => server.close());
await Promise.all([runProductionStartup(), runProductionStartup()]);
const memberInFrance = await createWoman(server, { user: { locale: 'en' } });
const frenchSpeaker = await createMan(server, { user: { locale: 'fr' } });

async function runProductionStartup() {
  const productionServer = await createProductionServer(server.context.config);
  await productionServer.close();
}

async function searchCities(query, member = memberInFrance) {
  return (await member.http.get('/cities', { params: { query } })).data.cities;
}

async function saveLocation(location) {
  const member = await createWoman(server);
  return (await member.http.patch('/me/profile', location)).data.profile;
}

describe('importCities', () => {
  it('stores each city once when two servers start together', async () => {
    const { count } = await server.database.queryRow('SELECT count(*) FROM cities');

    assert.equal(count, 192_594);
  });
});

describe('GET /cities', () => {
  for (const [query, expectedName, expectedCountryCode] of SEARCH_CASES) {
    it(`lists ${expectedName} first for "${query}"`, async () => {
      const [city] = await searchCities(query);

      assert.deepEqual([city.name, city.countryCode], [expectedName, expectedCountryCode]);
    });
  }

  it('finds each city by each of its aliases', async () => {
    const rows = await server.database.queryRows(
      `SELECT city.country_code || ' ' || city.name AS city_key, search_key
       FROM city_names JOIN cities city ON city.id = city_id
       WHERE search_key = ANY ($1)`,
      [Object.values(ALIASES_BY_CITY).flat().map(createSearchKey)],
    );

    const missingAliases = Object.entries(ALIASES_BY_CITY).flatMap(([cityKey, aliases]) => {
      const searchKeys = rows.filter(row => row.cityKey === cityKey).map(row => row.searchKey);
      return aliases.filter(alias => !searchKeys.includes(createSearchKey(alias)));
    });

    assert.deepEqual(missingAliases, []);
  });

  it('lists only the cities of a named country', async () => {
    const cities = await searchCities('Saint, Belgique');

    assert.deepEqual([...new Set(cities.map(city => city.countryCode))], ['BE']);
  });

  it('lists a city that two sources share once', async () => {
    const cities = await searchCities('Roubaix');

    assert.deepEqual(
      cities.map(city => city.id),
      [2982681],
    );
  });

  it("prefers the country of the member's time zone before a location is saved", async () => {
    const member = await createWoman(server, {
      user: { timeZone: 'America/Toronto' },
      profile: { countryCode: null },
    });

    const [city] = await searchCities('London', member);

    assert.equal(city.countryCode, 'CA');
  });

  it('returns the state of a town in the United States', async () => {
    const [city] = await searchCities('Dearborn');

    assert.equal(city.stateCode, 'MI');
  });

  it('returns the town that others would see instead of a village', async () => {
    const [city] = await searchCities('Saint-Galmier');

    assert.equal(city.shownTown, 'Saint-Étienne');
  });

  for (const query of ['%%', '__', '\\', 'l', '🌙🌙', 'zzzzzz', 'Villen zzz', 'Roubaix, Maroc']) {
    it(`returns no city for "${query}"`, async () => {
      assert.deepEqual(await searchCities(query), []);
    });
  }

  for (const path of [
    '/cities',
    '/cities?query=%20',
    '/cities?query=ly%00on',
    '/cities?query=a&query=b',
  ]) {
    it(`returns 400 for ${path}`, async () => {
      assert.equal((await memberInFrance.http.get(path)).status, 400);
    });
  }
});

describe('the location of a profile', () => {
  it('is snapped to the grid', async () => {
    const { lat, lng } = await saveLocation({ lat: 45.757812, lng: 4.832011 });

    assert.deepEqual([lat, lng], [45.765, 4.838]);
  });

  for (const [description, lat, lng, expectedCity] of [
    ['northern Paris', 48.892, 2.344, 'Paris'],
    ['a large suburb of Paris', 48.936, 2.357, 'Saint-Denis'],
    ['the village of Saint-Galmier', 45.598, 4.311, 'Saint-Étienne'],
    ['an island across the antimeridian', -16.8, -179.98, 'Labasa'],
  ]) {
    it(`shows ${expectedCity} for a position in ${description}`, async () => {
      assert.equal((await saveLocation({ lat, lng })).city, expectedCity);
    });
  }

  for (const [country, lat, lng, expectedCity] of [
    ['Canada', 42.3149, -83.0364, 'Windsor'],
    ['the United States', 42.34, -83.05, 'Detroit'],
    ['France', 46.333, 6.058, 'Annemasse'],
    ['Algeria', 35.082, -2.204, 'Nedroma'],
    ['Germany', 48.573, 7.815, 'Kehl'],
    ['Morocco', 35.87, -5.36, 'Fnideq'],
  ]) {
    it(`shows a town in ${country} for a position on its side of a border`, async () => {
      assert.equal((await saveLocation({ lat, lng })).city, expectedCity);
    });
  }

  it('shows a town of the same country for a chosen village by a border', async () => {
    const [village] = await searchCities('Ferney-Voltaire');

    assert.equal((await saveLocation({ cityId: village.id })).city, 'Annemasse');
  });

  it('shows a town abroad for a country that has none', async () => {
    assert.equal((await saveLocation({ lat: 47.141, lng: 9.521 })).city, 'Feldkirch');
  });

  it('accepts a city id of 1.0.0', async () => {
    assert.equal((await saveLocation({ cityId: 2980916 })).city, 'Saint-Denis');
  });

  it("takes a chosen village's snapped coordinates and the nearest town's name", async () => {
    const [village] = await searchCities('Saint-Galmier');

    const { lat, lng, city } = await saveLocation({ cityId: village.id });

    assert.deepEqual([lat, lng, city], [45.603, 4.3096, 'Saint-Étienne']);
  });

  it('keeps the name of a chosen town beside a larger one', async () => {
    const [town] = await searchCities('Saint-Ouen');

    assert.equal((await saveLocation({ cityId: town.id })).city, 'Saint-Ouen');
  });
});

describe('the name of a town', () => {
  const brussels = { city: 'Brussels', countryCode: 'BE' };

  for (const name of ['Bruxelles', 'Londres', 'Alger', 'La Mecque', 'Anvers']) {
    it(`is ${name} in a French speaker's search`, async () => {
      const [city] = await searchCities(name, frenchSpeaker);

      assert.deepEqual([city.name, city.shownTown], [name, name]);
    });
  }

  it("is English in an English speaker's search", async () => {
    const [city] = await searchCities('Genève');

    assert.equal(city.name, 'Geneva');
  });

  it("follows the reader's language on a stored profile", async () => {
    const member = await createWoman(server, { user: { locale: 'en' }, profile: brussels });
    await createMatch(server, member, frenchSpeaker);

    const { data: profile } = await frenchSpeaker.http.get(`/profiles/${member.userId}`);

    assert.equal(profile.city, 'Bruxelles');
  });

  it("follows a change of language on the member's own profile", async () => {
    const member = await createWoman(server, { user: { locale: 'en' }, profile: brussels });

    const { data: account } = await member.http.patch('/me', { locale: 'fr' });

    assert.equal(account.profile.city, 'Bruxelles');
  });

  it("is translated only to one of GeoNames' spellings of that town", async () => {
    const cities = (await readGeoNamesCities()).filter(city => city.population >= 20_000);
    const translations = await server.database.queryRows('TABLE city_translations');

    const unknownNames = translations.flatMap(({ countryCode, name, frenchName, englishName }) => {
      const knownKeys = cities
        .filter(city => city.name === name && city.countryCode === countryCode)
        .flatMap(city => [name, ...city.alternateNames].map(createSearchKey));
      return [frenchName, englishName].filter(text => !knownKeys.includes(createSearchKey(text)));
    });

    assert.deepEqual(unknownNames, []);
  });
});
