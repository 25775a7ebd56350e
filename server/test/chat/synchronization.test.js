import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { computeChecksum } from '@wiama/common/checksums.js';
import { addMessage } from '../support/chat.js';
import { connectSocket, getAccount, waitUntil } from '../support/clients.js';
import {
  createMan,
  createMatch,
  createMatchedPair,
  createModerator,
  createWoman,
} from '../support/factories.js';
import { createSharedChat } from '../support/guardian.js';
import { suspendMember } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';
import { startUnreliableChatClient } from '../support/startUnreliableChatClient.js';

const server = await startTestServer();
after(() => server.close());

/** A second check starts only after the first, and whatever that fetched, has finished. */
async function waitForCompleteCheck(phone) {
  const eventNames = [];
  phone.getSocket().onAnyOutgoing(eventName => eventNames.push(eventName));
  await waitUntil(() => eventNames.filter(eventName => eventName === 'checksum:get').length >= 2);
}

async function startPhone(testContext, member, injectFault = () => false) {
  const phone = await startUnreliableChatClient(server, member, injectFault);
  testContext.after(phone.stopApp);
  await waitForCompleteCheck(phone);
  return phone;
}

describe('the periodic check', () => {
  it('sends no request after the launch while nothing changes', async testContext => {
    const { man, matchId } = await createMatchedPair(server);
    await addMessage(server, man, matchId);
    await createMatch(server, man, await createWoman(server));

    const phone = await startPhone(testContext, man);

    assert.deepEqual(phone.requestedPaths, ['/matches']);
  });

  it('sends no request for changes whose events arrived', async testContext => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const phone = await startPhone(testContext, man);
    // A check that overlaps a change can see it before its event is stored.
    phone.getClient().synchronizer.task.stopTask();
    await phone.waitForLatestAck();
    await addMessage(server, woman, matchId);
    await woman.http.put(`/matches/${matchId}/photo-access`, { isGranted: false });
    await waitUntil(async () => {
      const [chat] = await phone.fetchRecords('chats');
      return chat.unreadCount === 1 && !chat.member.photo.isClear;
    });

    phone.getClient().synchronizer.task.startTask();
    await waitForCompleteCheck(phone);

    assert.deepEqual(phone.requestedPaths, ['/matches']);
  });

  const MISSED_CHANGES = {
    'a message': {
      makeChange: ({ woman, matchId }) => addMessage(server, woman, matchId),
      isApplied: ([chat]) => chat.unreadCount === 1,
    },
    'a new match': {
      makeChange: async ({ man }) => createMatch(server, man, await createWoman(server)),
      isApplied: chats => chats.length === 2,
    },
    'an unmatch': {
      makeChange: ({ woman, matchId }) => woman.http.delete(`/matches/${matchId}`),
      isApplied: chats => chats.length === 0,
    },
    'hidden photos': {
      makeChange: ({ woman, matchId }) =>
        woman.http.put(`/matches/${matchId}/photo-access`, { isGranted: false }),
      isApplied: ([chat]) => !chat.member.photo.isClear,
    },
    'own photos hidden on another phone': {
      makeChange: ({ man, matchId }) =>
        man.http.put(`/matches/${matchId}/photo-access`, { isGranted: false }),
      isApplied: ([chat]) => chat.hidesOwnPhotos,
    },
    'a match opened on another phone': {
      makeChange: ({ man, matchId }) => man.http.put(`/matches/${matchId}/opened`),
      isApplied: ([chat]) => !chat.isNew,
    },
    'a suspension': {
      makeChange: async ({ woman }) => suspendMember(server, await createModerator(server), woman),
      isApplied: ([chat]) => chat.isUnavailable,
    },
  };
  for (const [description, { makeChange, isApplied }] of Object.entries(MISSED_CHANGES)) {
    it(`finds ${description} without an event`, async testContext => {
      const pair = await createMatchedPair(server);
      const phone = await startPhone(testContext, pair.man, faultName => faultName === 'lostEvent');

      await makeChange(pair);
      await waitForCompleteCheck(phone);

      assert.equal(isApplied(await phone.fetchRecords('chats')), true);
    });
  }
});

describe('checksum:get', () => {
  async function getChecksum(member, resource) {
    const socket = await connectSocket(server, member);
    return (await socket.emitWithAck('checksum:get', { resource })).checksum;
  }

  it('returns the checksum of the body of GET /me', async () => {
    const member = await createWoman(server);

    assert.equal(await getChecksum(member, 'account'), computeChecksum(await getAccount(member)));
  });

  it('returns the checksum of the chats of GET /guardian/chats', async () => {
    const { guardian } = await createSharedChat(server);
    const { data } = await guardian.http.get('/guardian/chats');

    assert.equal(await getChecksum(guardian, 'sharedChats'), computeChecksum(data.chats));
  });
});

describe('GET /matches', () => {
  async function createManWithThreeMatches() {
    const man = await createMan(server);
    await Promise.all(
      [1, 2, 3].map(async () => createMatch(server, man, await createWoman(server))),
    );
    return man;
  }

  it('returns at most `limit` matches', async () => {
    const man = await createManWithThreeMatches();

    const { data } = await man.http.get('/matches?limit=2');

    assert.equal(data.matches.length, 2);
  });

  it('returns 400 for a limit over 500', async () => {
    const { data } = await (await createMan(server)).http.get('/matches?limit=501');

    assert.deepEqual(data.error.fields, { limit: 'out_of_range' });
  });

  it('compresses its response', async () => {
    const man = await createManWithThreeMatches();

    const { headers } = await man.http.get('/matches', {
      headers: { 'Accept-Encoding': 'gzip' },
      decompress: false,
    });

    assert.equal(headers['content-encoding'], 'gzip');
  });
});
