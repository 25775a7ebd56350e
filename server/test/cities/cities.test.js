import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { importCities } from '../../src/features/cities/importCities.js';
import { createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());
await Promise.all([importCities(server.database), importCities(server.database)]);
const memberInFrance = await createWoman(server);

async function searchCities(query, member = memberInFrance) {
  return (await member.http.get('/cities', { params: { query } })).data.cities;
}

async function saveLocation(location) {
  const member = await createWoman(server);
  return (await member.http.patch('/me/profile', location)).data.profile;
}

describe('importCities', () => {
  it('stores each city once for two concurrent callers', async () => {
    const { count } = await server.database.queryRow('SELECT count(*) FROM cities');

    assert.equal(count, 130_362);
  });
});

describe('GET /cities', () => {
  for (const [query, expectedName, expectedCountryCode] of [
    ['saint etienne', 'Saint-Étienne', 'FR'],
    ['FES', 'Fès', 'MA'],
    ['St-Denis', 'Saint-Denis', 'FR'],
    ['Londres', 'London', 'GB'],
    ['Alger', 'Algiers', 'DZ'],
    ['الدار البيضاء', 'Casablanca', 'MA'],
    ['villeneuve d’ascq', "Villeneuve-d'Ascq", 'FR'],
    ['Ste Foy les Lyon', 'Sainte-Foy-lès-Lyon', 'FR'],
    ['İstanbul', 'Istanbul', 'TR'],
    ['stras', 'Strasbourg', 'FR'],
  ]) {
    it(`lists ${expectedName} first for "${query}"`, async () => {
      const [city] = await searchCities(query);

      assert.deepEqual([city.name, city.countryCode], [expectedName, expectedCountryCode]);
    });
  }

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

  for (const query of ['%%', '__', '\\', 'l', '🌙🌙', 'zzzzzz']) {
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
