import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { runWithUserLocks } from '../../src/database/runWithUserLocks.js';
import * as matchService from '../../src/features/matches/service.js';
import { addMessage, createConnectedPair, getMatches, getMessagePage } from '../support/chat.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createMan, createMatch, createMatchedPair, createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitForBlockedStatement } from '../support/waitForBlockedStatement.js';

const server = await startTestServer();
const { context, database } = server;
after(() => server.close());

describe('GET /matches', () => {
  async function getMatchWithWoman(attributes) {
    const woman = await createWoman(server, attributes);
    const man = await createMan(server);
    await createMatch(server, man, woman);
    return { woman, match: (await getMatches(man))[0] };
  }

  it('shows the other member with her first approved photo, clear', async () => {
    const { woman, match } = await getMatchWithWoman({ photos: [{ moderation: 'pending' }, {}] });

    const photoId = woman.photoIds[1];
    assert.deepEqual(match.member, {
      userId: woman.userId,
      firstName: 'Salma',
      gender: 'female',
      photo: { id: photoId, url: `/photos/${photoId}`, isClear: true },
    });
  });

  it('has a null photo when none is approved', async () => {
    const { match } = await getMatchWithWoman({ photos: [{ moderation: 'rejected' }] });

    assert.equal(match.member.photo, null);
  });

  it('lists the priorities that both members chose', async () => {
    const { match } = await getMatchWithWoman({ profile: { priorities: ['travel', 'family'] } });

    assert.deepEqual(match.sharedPriorities, ['family']);
  });

  it('includes the last message', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await addMessage(server, woman, matchId, 'First');
    await addMessage(server, man, matchId, 'Second');

    const [match] = await getMatches(woman);

    assert.equal(match.lastMessage.body, 'Second');
  });

  it('puts readSequence just before the first unread message', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    for (const sender of [woman, woman, man, woman, man]) {
      await addMessage(server, sender, matchId);
    }

    const [match] = await getMatches(woman);

    assert.equal(match.readSequence, 2);
  });

  it('pages 51 matches without losing one that gets a message between the pages', async () => {
    const man = await createMan(server);
    const matchIds = await Promise.all(
      Array.from({ length: 51 }, async () =>
        createMatch(server, man, await createWoman(server, { photos: [] })),
      ),
    );
    const { data: firstPage } = await man.http.get('/matches');
    const remainingId = matchIds.find(id => !firstPage.matches.some(match => match.id === id));
    await addMessage(server, man, remainingId);

    const { data } = await man.http.get('/matches', { params: { cursor: firstPage.nextCursor } });

    assert.deepEqual(
      { ids: data.matches.map(match => match.id), nextCursor: data.nextCursor },
      { ids: [remainingId], nextCursor: null },
    );
  });
});

describe('createMatch', () => {
  it('sends each member the match with the other as its member', async () => {
    const members = [await createWoman(server), await createMan(server)];
    const sockets = await Promise.all(members.map(member => connectSocket(server, member)));
    const events = Promise.all(sockets.map(socket => waitForEvent(socket, 'match:new')));
    const [userId, otherUserId] = members.map(member => member.userId);

    await runWithUserLocks(database, [userId, otherUserId], transaction =>
      matchService.createMatch(context, transaction, { userId, otherUserId }),
    );

    const names = (await events).map(({ match }) => match.member.firstName);
    assert.deepEqual(names, ['Yusuf', 'Salma']);
  });
});

describe('PUT /matches/:id/opened', () => {
  it('marks the match as opened for the caller alone', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);

    await woman.http.put(`/matches/${matchId}/opened`);

    const [[ownMatch], [otherMatch]] = [await getMatches(woman), await getMatches(man)];
    assert.deepEqual([ownMatch.isOpened, otherMatch.isOpened], [true, false]);
  });

  it("returns 404 for other members' match", async () => {
    const { matchId } = await createMatchedPair(server);
    const otherMan = await createMan(server);

    const response = await otherMan.http.put(`/matches/${matchId}/opened`);

    assert.equal(response.status, 404);
  });
});

describe('DELETE /matches/:id', () => {
  it('removes the match for both members', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);

    await woman.http.delete(`/matches/${matchId}`);

    assert.deepEqual([await getMatches(woman), await getMatches(man)], [[], []]);
  });

  it("sends each member match:ended with the other's id", async () => {
    const { woman, man, womanSocket, manSocket, matchId } = await createConnectedPair(server);
    const events = [womanSocket, manSocket].map(socket => waitForEvent(socket, 'match:ended'));

    await woman.http.delete(`/matches/${matchId}`);

    assert.deepEqual(await Promise.all(events), [
      { matchId, userId: man.userId },
      { matchId, userId: woman.userId },
    ]);
  });

  it('makes the messages inaccessible', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);

    await woman.http.delete(`/matches/${matchId}`);

    assert.equal((await getMessagePage(man, matchId)).error.code, 'not_found');
  });

  it('succeeds when it is repeated', async () => {
    const { woman, matchId } = await createMatchedPair(server);
    await woman.http.delete(`/matches/${matchId}`);

    const response = await woman.http.delete(`/matches/${matchId}`);

    assert.equal(response.status, 204);
  });

  it('acks already_sent for a resent message that was stored before', async () => {
    const { woman, manSocket, matchId } = await createConnectedPair(server);
    const payload = { matchId, body: 'Salam', clientId: 'a' };
    await manSocket.emitWithAck('message:send', payload);
    await woman.http.delete(`/matches/${matchId}`);

    const { error } = await manSocket.emitWithAck('message:send', payload);

    assert.deepEqual([error.code, error.fields], ['not_found', { clientId: 'already_sent' }]);
  });

  it('refuses a message that waits for the lock of the ending match', async () => {
    const { woman, man, manSocket, matchId } = await createConnectedPair(server);
    const pair = { userId: woman.userId, otherUserId: man.userId };
    let ack;

    await runWithUserLocks(database, Object.values(pair), async transaction => {
      await matchService.endMatch(context, transaction, { ...pair, status: 'blocked' });
      ack = manSocket.emitWithAck('message:send', { matchId, body: 'Salam', clientId: 'a' });
      await waitForBlockedStatement(database);
    });

    assert.equal((await ack).error.code, 'not_found');
  });
});

describe("another pair's match", () => {
  it('cannot be read', async () => {
    const { matchId } = await createMatchedPair(server);
    const unmatchedMember = await createMan(server);

    const response = await unmatchedMember.http.get(`/matches/${matchId}/messages`);

    assert.equal(response.status, 404);
  });

  it('cannot be ended', async () => {
    const { matchId } = await createMatchedPair(server);
    const unmatchedMember = await createMan(server);

    const response = await unmatchedMember.http.delete(`/matches/${matchId}`);

    assert.equal(response.status, 404);
  });
});

it('endAllMatches emits match:ended to the partner, and leaves the match unmatched', async () => {
  const { man, womanSocket } = await createConnectedPair(server);
  const event = waitForEvent(womanSocket, 'match:ended');

  await runWithUserLocks(database, [man.userId], transaction =>
    matchService.endAllMatches(context, transaction, man.userId),
  );

  const { matchId } = await event;
  const match = await database.queryRow('SELECT status FROM matches WHERE id = $1', [matchId]);
  assert.equal(match.status, 'unmatched');
});
