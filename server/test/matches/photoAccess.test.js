import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addMessage, getMatches, getMessagePage } from '../support/chat.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import {
  createMan,
  createMatch,
  createMatchedPair,
  createModerator,
  FIXTURE_RENDITIONS,
  signInMember,
} from '../support/factories.js';
import { postReport } from '../support/moderation.js';
import {
  postBlock,
  reinstateMember,
  runScheduledJobsAfter,
  suspendMember,
} from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

function putPhotoAccess(member, matchId, isGranted) {
  return member.http.put(`/matches/${matchId}/photo-access`, { isGranted });
}

/** Resolves to 'clear', 'blurred', or the status of an error. */
async function fetchRendition(viewer, owner) {
  const path = `/photos/${owner.photoIds[0]}`;
  const { data, status } = await viewer.http.get(path, { responseType: 'arraybuffer' });
  return ['clear', 'blurred'].find(name => FIXTURE_RENDITIONS[name].equals(data)) ?? status;
}

/** Runs `action`, and resolves to the match of the match:updated event that `member` receives. */
async function receiveMatchUpdate(member, action) {
  const update = waitForEvent(await connectSocket(server, member), 'match:updated');
  await action();
  return (await update).match;
}

describe('PUT /matches/:id/photo-access', () => {
  it("blurs only the caller's photos, from either side of the match", async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const renditions = [];

    for (const member of [woman, man]) {
      await putPhotoAccess(member, matchId, false);
      renditions.push([await fetchRendition(man, woman), await fetchRendition(woman, man)]);
      await putPhotoAccess(member, matchId, true);
    }

    assert.deepEqual(renditions, [
      ['blurred', 'clear'],
      ['clear', 'blurred'],
    ]);
  });

  it("does not change the caller's other match", async () => {
    const { woman, matchId } = await createMatchedPair(server);
    const otherMan = await createMan(server);
    await createMatch(server, woman, otherMan);

    await putPhotoAccess(woman, matchId, false);

    assert.equal(await fetchRendition(otherMan, woman), 'clear');
  });

  it("returns the match that the caller's other phones receive", async () => {
    const { woman, matchId } = await createMatchedPair(server);
    const update = waitForEvent(await connectSocket(server, woman), 'match:updated');

    const { data } = await putPhotoAccess(woman, matchId, false);

    assert.equal(data.isPhotoAccessGranted, false);
    assert.deepEqual(await update, { match: data });
  });

  it('sends the other member a blurred photo and no message', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);

    const match = await receiveMatchUpdate(man, () => putPhotoAccess(woman, matchId, false));

    assert.deepEqual([match.member.photo.isClear, match.lastMessage], [false, null]);
  });

  it('returns 404 to a member who is not in the match', async () => {
    const { matchId } = await createMatchedPair(server);

    assert.equal((await putPhotoAccess(await createMan(server), matchId, false)).status, 404);
  });

  it('returns 404 for an ended match', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await man.http.delete(`/matches/${matchId}`);

    assert.equal((await putPhotoAccess(woman, matchId, true)).status, 404);
  });
});

/** The man sent one message, and was then suspended. */
async function createSuspendedMatch() {
  const { woman, man, matchId } = await createMatchedPair(server);
  const moderator = await createModerator(server);
  const { id: messageId } = await addMessage(server, man, matchId, 'Salam');
  await suspendMember(server, moderator, man);
  return { woman, man, moderator, matchId, messageId };
}

describe('the match of a suspended member', () => {
  it('is sent to the partner as unavailable, without a photo', async () => {
    const { woman, man } = await createMatchedPair(server);
    const moderator = await createModerator(server);

    const match = await receiveMatchUpdate(woman, () => suspendMember(server, moderator, man));

    assert.deepEqual([match.isAvailable, match.member.photo], [false, null]);
  });

  it("is among the partner's matches, and not the past ones", async () => {
    const { woman } = await createSuspendedMatch();

    const { pastMatches } = (await woman.http.get('/me/past-matches')).data;

    assert.deepEqual([(await getMatches(woman)).length, pastMatches], [1, []]);
  });

  it('can be read and marked as read', async () => {
    const { woman, matchId, messageId } = await createSuspendedMatch();
    const socket = await connectSocket(server, woman);

    await socket.emitWithAck('message:read', { matchId, upToId: messageId });

    const { messages, unreadCount } = await getMessagePage(woman, matchId);
    assert.deepEqual([messages[0].body, unreadCount], ['Salam', 0]);
  });

  for (const eventName of ['message:send', 'reaction:set']) {
    it(`refuses ${eventName}`, async () => {
      const { woman, matchId, messageId } = await createSuspendedMatch();
      const socket = await connectSocket(server, woman);

      const payload = { matchId, body: 'Salam', clientId: '1', messageId, emoji: '👍' };
      const ack = await socket.emitWithAck(eventName, payload);

      assert.equal(ack.error.code, 'not_found');
    });
  }

  for (const [cause, endMatch] of [
    ['an unmatch', ({ woman, matchId }) => woman.http.delete(`/matches/${matchId}`)],
    ['a block', ({ woman, man }) => postBlock(woman, man)],
    ['a report', ({ woman, man }) => postReport(woman, man)],
  ]) {
    it(`does not return after ${cause}`, async () => {
      const match = await createSuspendedMatch();
      await endMatch(match);

      await reinstateMember(match.moderator, match.man);

      assert.deepEqual(await getMatches(match.woman), []);
    });
  }

  it("returns at the reinstatement, with the partner's photos hidden", async () => {
    const { woman, man, moderator } = await createSuspendedMatch();

    const match = await receiveMatchUpdate(woman, () => reinstateMember(moderator, man));

    assert.deepEqual([match.isAvailable, match.isPhotoAccessGranted], [true, false]);
  });

  it('serves the reinstated member blurred photos until the partner reveals them', async () => {
    const { woman, man, moderator, matchId } = await createSuspendedMatch();
    await reinstateMember(moderator, man);
    const reinstatedMan = await signInMember(server, man.subject);
    assert.equal(await fetchRendition(reinstatedMan, woman), 'blurred');

    await putPhotoAccess(woman, matchId, true);

    assert.equal(await fetchRendition(reinstatedMan, woman), 'clear');
  });

  for (const [days, expectedCount] of [
    [29, 1],
    [30, 0],
  ]) {
    it(`leaves ${expectedCount} match and ${expectedCount} message after ${days} days`, async () => {
      const { woman, matchId } = await createSuspendedMatch();

      await runScheduledJobsAfter(server, { days, hours: 2 });

      const statement = 'SELECT FROM messages WHERE match_id = $1';
      const messages = await server.database.queryRows(statement, [matchId]);
      const matches = await getMatches(woman);
      assert.deepEqual([matches.length, messages.length], [expectedCount, expectedCount]);
    });
  }

  it('does not expire after a reinstatement', async () => {
    const { woman, man, moderator } = await createSuspendedMatch();
    await reinstateMember(moderator, man);

    await runScheduledJobsAfter(server, { days: 31 });

    assert.equal((await getMatches(woman)).length, 1);
  });
});
