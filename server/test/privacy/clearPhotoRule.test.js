import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { getMatches } from '../support/chat.js';
import { postSwipe } from '../support/discoveryRequests.js';
import {
  createMan,
  createMatchedPair,
  createSwipe,
  createWoman,
  FIXTURE_RENDITIONS,
} from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const { database } = server;
after(() => server.close());

/** Makes the SQL function `functionName` return the SQL literal `result` until `test` ends. */
async function stubSqlFunction(test, functionName, result) {
  const { original, stub } = await database.queryRow(
    `SELECT pg_get_functiondef(oid) AS original,
            format('CREATE OR REPLACE FUNCTION %I(%s) RETURNS %s LANGUAGE sql AS %L', proname,
                   pg_get_function_arguments(oid), pg_get_function_result(oid), $2::text) AS stub
     FROM pg_proc
     WHERE proname = $1`,
    [functionName, `SELECT ${result}`],
  );
  await database.executeStatement(stub);
  test.after(() => database.executeStatement(original));
}

async function fetchPhoto(viewer, owner, params) {
  const path = `/photos/${owner.photoIds[0]}`;
  return (await viewer.http.get(path, { params, responseType: 'arraybuffer' })).data;
}

async function postMutualLike(woman) {
  const man = await createMan(server);
  await createSwipe(server, woman, man);
  return (await postSwipe(man, woman)).data;
}

describe('GET /photos/:id', () => {
  it('returns the blurred rendition to a match who requests it', async () => {
    const { man, woman } = await createMatchedPair(server);

    const content = await fetchPhoto(man, woman, { rendition: 'blurred' });

    assert.deepEqual(content, FIXTURE_RENDITIONS.blurred);
  });

  it('sends a clear photo with Cache-Control: no-store', async () => {
    const { man, woman } = await createMatchedPair(server);

    const response = await man.http.get(`/photos/${woman.photoIds[0]}`);

    assert.equal(response.headers['cache-control'], 'no-store');
  });
});

describe('the photos of POST /swipes', () => {
  it('are the approved ones, clear, after a match', async () => {
    const woman = await createWoman(server, { photos: [{ moderation: 'pending' }, {}] });

    const { photos } = await postMutualLike(woman);

    const id = woman.photoIds[1];
    assert.deepEqual(photos, [{ id, url: `/photos/${id}`, isClear: true }]);
  });

  it('are not clear without a match', async () => {
    const { data } = await postSwipe(await createMan(server), await createWoman(server));

    assert.equal(data.photos[0].isClear, false);
  });
});

describe('a new access level', () => {
  it('receives the blurred rendition', async test => {
    await stubSqlFunction(test, 'get_access_level', "'new_level'");

    const content = await fetchPhoto(await createMan(server), await createWoman(server));

    assert.deepEqual(content, FIXTURE_RENDITIONS.blurred);
  });

  it('receives 404 from POST /swipes', async test => {
    await stubSqlFunction(test, 'get_access_level', "'new_level'");

    const response = await postSwipe(await createMan(server), await createWoman(server));

    assert.equal(response.status, 404);
  });
});

describe('a match for whom can_view_clear_photo is false', () => {
  it('receives the blurred rendition', async test => {
    await stubSqlFunction(test, 'can_view_clear_photo', 'false');
    const { man, woman } = await createMatchedPair(server);

    assert.deepEqual(await fetchPhoto(man, woman), FIXTURE_RENDITIONS.blurred);
  });

  it('receives isClear false from GET /profiles/:userId', async test => {
    await stubSqlFunction(test, 'can_view_clear_photo', 'false');
    const { man, woman } = await createMatchedPair(server);

    const { data } = await man.http.get(`/profiles/${woman.userId}`);

    assert.equal(data.photos[0].isClear, false);
  });

  it('receives isClear false from GET /matches', async test => {
    await stubSqlFunction(test, 'can_view_clear_photo', 'false');
    const { man } = await createMatchedPair(server);

    const [match] = await getMatches(man);

    assert.equal(match.member.photo.isClear, false);
  });

  it('receives isClear false from POST /swipes', async test => {
    await stubSqlFunction(test, 'can_view_clear_photo', 'false');

    const { photos } = await postMutualLike(await createWoman(server));

    assert.equal(photos[0].isClear, false);
  });
});
