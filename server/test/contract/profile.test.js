import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { CITY_SEARCH_RESPONSE, createNewAccount } from '../../../test/fixtures/profile.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { signInMember } from '../support/factories.js';
import { insertTestCities } from '../support/insertTestCities.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const member = await signInMember(server);
after(() => server.close());

describe('profile fixtures', () => {
  it('match GET /cities', async () => {
    await insertTestCities(server);

    const response = await member.http.get('/cities?query=saint');

    assertSameShape(CITY_SEARCH_RESPONSE.cities[0], response.data.cities[0]);
  });

  it('match the profile of a new account', async () => {
    const response = await member.http.get('/me');

    assert.deepEqual(response.data.profile, createNewAccount({ userId: member.userId }).profile);
  });
});
