import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { getMatches } from '../support/chat.js';
import { connectSocket, getAccount, waitForEvent } from '../support/clients.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import {
  createPair,
  deleteAllMembers,
  fetchAllProfiles,
  listUserIds,
  postSwipe,
  putSwipe,
} from '../support/discoveryRequests.js';
import { createMan, createMatchedPair, createWoman, signInMember } from '../support/factories.js';
import { postReport } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const INCOGNITO = { isIncognito: true };
const MANUAL = { photoAccessMode: 'manual' };

const server = await startTestServer();
beforeEach(() => deleteAllMembers(server));
after(() => server.close());

function pickControls({ isIncognito, photoAccessMode }) {
  return { isIncognito, photoAccessMode };
}

async function getPhotoAccess(member) {
  const [match] = await getMatches(member);
  return { isGranted: match.isPhotoAccessGranted, isClear: match.member.photo.isClear };
}

describe('the privacy controls', () => {
  it('start off', async () => {
    const { user } = await getAccount(await signInMember(server));

    assert.deepEqual(pickControls(user), { isIncognito: false, photoAccessMode: 'on_match' });
  });

  it('can be set during onboarding', async () => {
    const member = await signInMember(server);

    const { data } = await member.http.patch('/me', { ...INCOGNITO, ...MANUAL });

    assert.deepEqual(pickControls(data.user), { isIncognito: true, photoAccessMode: 'manual' });
  });

  it('are kept by a change of another field', async () => {
    const member = await createWoman(server, { user: { ...INCOGNITO, ...MANUAL } });

    const { data } = await member.http.patch('/me', { locale: 'en' });

    assert.deepEqual(pickControls(data.user), { isIncognito: true, photoAccessMode: 'manual' });
  });

  it('refuse an unknown photoAccessMode', async () => {
    const member = await createWoman(server);

    const { data } = await member.http.patch('/me', { photoAccessMode: 'never' });

    assert.deepEqual(data.error.fields, { photoAccessMode: 'invalid' });
  });

  it('are in the export', async () => {
    const member = await createWoman(server, { user: { ...INCOGNITO, ...MANUAL } });

    await createReadyExport(server, member);

    const account = (await downloadExportEntries(member))['account.json'];
    assert.deepEqual(pickControls(account), { isIncognito: true, photoAccessMode: 'manual' });
  });
});

describe('isIncognito', () => {
  it('removes the member from Discover at once', async () => {
    const { man, woman } = await createPair(server);

    await woman.http.patch('/me', INCOGNITO);

    assert.deepEqual(await fetchAllProfiles(man, '/discovery'), []);
  });

  it('returns the member to Discover when it is turned off', async () => {
    const [man, woman] = [await createMan(server), await createWoman(server, { user: INCOGNITO })];

    await woman.http.patch('/me', { isIncognito: false });

    assert.deepEqual(listUserIds(await fetchAllProfiles(man, '/discovery')), [woman.userId]);
  });

  it('changes nothing on her card', async () => {
    const { man, woman } = await createPair(server);
    const [expectedCard] = await fetchAllProfiles(man, '/discovery');
    await postSwipe(woman, man);

    await woman.http.patch('/me', INCOGNITO);

    assert.deepEqual(await fetchAllProfiles(man, '/discovery'), [expectedCard]);
  });

  it('hides two incognito members from each other', async () => {
    const man = await createMan(server, { user: INCOGNITO });
    const woman = await createWoman(server, { user: INCOGNITO });

    const responses = await Promise.all([postSwipe(man, woman), postSwipe(woman, man)]);

    assert.deepEqual(
      responses.map(response => response.status),
      [404, 404],
    );
  });

  it('lets her accept a like that she received earlier', async () => {
    const { man, woman } = await createPair(server);
    await postSwipe(man, woman);
    await woman.http.patch('/me', INCOGNITO);

    const { data } = await postSwipe(woman, man);

    assert.equal(data.match.member.userId, man.userId);
  });

  it('emits likes:changed to the recipient of a withdrawn like', async () => {
    const [man, woman] = [await createMan(server), await createWoman(server, { user: INCOGNITO })];
    await postSwipe(woman, man);
    const event = waitForEvent(await connectSocket(server, man), 'likes:changed');

    await putSwipe(woman, man, 'pass');

    assert.deepEqual(await event, {});
  });

  it('counts a like that was held before its recipient became incognito', async () => {
    const man = await createMan(server, { user: { isPaused: true } });
    const woman = await createWoman(server);
    await postSwipe(man, woman);
    await woman.http.patch('/me', INCOGNITO);

    await man.http.patch('/me', { isPaused: false });

    assert.equal((await woman.http.get('/likes')).data.likeCount, 1);
  });

  it('does not prevent a report by a member who saw her earlier', async () => {
    const { man, woman } = await createPair(server);
    await woman.http.patch('/me', INCOGNITO);

    assert.equal((await postReport(man, woman)).status, 201);
  });
});

describe('photoAccessMode', () => {
  for (const [ownMode, otherMode, expectedAccess] of [
    ['on_match', 'on_match', { isGranted: true, isClear: true }],
    ['on_match', 'manual', { isGranted: true, isClear: false }],
    ['manual', 'on_match', { isGranted: false, isClear: true }],
    ['manual', 'manual', { isGranted: false, isClear: false }],
  ]) {
    it(`sets each side of a new match between ${ownMode} and ${otherMode}`, async () => {
      const woman = await createWoman(server, { user: { photoAccessMode: ownMode } });
      const man = await createMan(server, { user: { photoAccessMode: otherMode } });

      await Promise.all([postSwipe(man, woman), postSwipe(woman, man)]);

      assert.deepEqual(await getPhotoAccess(woman), expectedAccess);
    });
  }

  it('applies to the match of a like that was sent before it changed', async () => {
    const { man, woman } = await createPair(server);
    await postSwipe(woman, man);
    await woman.http.patch('/me', MANUAL);

    await postSwipe(man, woman);

    assert.equal((await getPhotoAccess(man)).isClear, false);
  });

  it('leaves an existing grant when it becomes manual', async () => {
    const { man, woman } = await createMatchedPair(server);

    await woman.http.patch('/me', MANUAL);

    assert.equal((await getPhotoAccess(man)).isClear, true);
  });

  it('grants nothing in an existing match when it becomes on_match', async () => {
    const [man, woman] = [await createMan(server), await createWoman(server, { user: MANUAL })];
    await Promise.all([postSwipe(man, woman), postSwipe(woman, man)]);

    await woman.http.patch('/me', { photoAccessMode: 'on_match' });

    assert.equal((await getPhotoAccess(man)).isClear, false);
  });
});
