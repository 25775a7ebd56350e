import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { likeMutually } from '../notifications/support.js';
import { addMessage, getMatches, getMessagePage } from '../support/chat.js';
import { getAccount } from '../support/clients.js';
import { createMan, createWoman, signInMember } from '../support/factories.js';
import {
  connectGuardian,
  createFamily,
  createSharedChat,
  getSharedChats,
  getSharedTexts,
  inviteGuardian,
  recordEvents,
  shareChat,
  unshareChat,
} from '../support/guardian.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

describe('PUT /matches/:id/guardian', () => {
  it("sends the other member the relationship, but not the guardian's name", async () => {
    const { woman, man, matchId } = await createFamily(server);
    const { takeEvents } = await recordEvents(server, man);

    await shareChat(woman, matchId);

    const events = Object.fromEntries(await takeEvents());
    assert.deepEqual(events['match:updated'].match.guardians, [
      { memberId: woman.userId, relationship: 'father', firstSequence: 1 },
    ]);
    assert.equal(events['message:new'].type, 'guardian_added');
    assert.doesNotMatch(JSON.stringify(events), /Ahmed/);
  });

  it("writes the notice in the other member's language", async () => {
    const man = await createMan(server, { user: { locale: 'fr' } });

    await createSharedChat(server, { man });

    const [{ lastMessage }] = await getMatches(man);
    assert.equal(lastMessage.body, 'À partir d’ici, mon père peut lire cette discussion.');
  });

  it('writes one notice for two simultaneous requests', async () => {
    const { woman, matchId } = await createFamily(server);

    await Promise.all([shareChat(woman, matchId), shareChat(woman, matchId)]);

    assert.equal((await getMessagePage(woman, matchId)).messages.length, 1);
  });

  it('is ordered with simultaneous messages', async () => {
    const { woman, man, guardian, matchId } = await createFamily(server);
    const sendMessages = bodies => bodies.map(body => addMessage(server, woman, matchId, body));

    await Promise.all([shareChat(woman, matchId), ...sendMessages([...'abcdefghijklmnopqrst'])]);

    const { messages } = await getMessagePage(man, matchId);
    const noticeIndex = messages.findIndex(({ type }) => type === 'guardian_added');
    const expectedTexts = messages.slice(noticeIndex + 1).map(({ body }) => body);
    assert.deepEqual(await getSharedTexts(guardian, matchId), expectedTexts);
  });

  it("shares none of the other member's simultaneous messages", async () => {
    const { woman, man, guardian, matchId } = await createFamily(server);
    let isAdded = false;
    async function sendUntilAdded() {
      while (!isAdded) {
        await addMessage(server, man, matchId);
      }
    }

    await Promise.all([
      sendUntilAdded(),
      shareChat(woman, matchId).finally(() => (isAdded = true)),
    ]);

    assert.deepEqual(await getSharedTexts(guardian, matchId), []);
  });

  it('is a 409 when the guardian is the other member', async () => {
    const man = await createMan(server);
    const { woman, matchId } = await createFamily(server, { man, guardian: man });

    assert.equal((await shareChat(woman, matchId)).data.error.code, 'guardian_in_match');
  });

  it("cannot be undone by the other member's DELETE", async () => {
    const { man, guardian, matchId } = await createSharedChat(server);

    await unshareChat(man, matchId);

    assert.equal((await getSharedChats(guardian)).length, 1);
  });
});

describe('a message in a chat whose guardian was removed', () => {
  it('takes one database connection, as in any other chat', async t => {
    const { woman, matchId } = await createSharedChat(server);
    await unshareChat(woman, matchId);
    const connect = t.mock.method(server.database.pool, 'connect');

    await addMessage(server, woman, matchId);

    assert.equal(connect.mock.callCount(), 1);
  });
});

describe('isAddedToNewMatches', () => {
  async function createMemberWithGuardian(guardian) {
    const woman = await createWoman(server);
    await connectGuardian(woman, guardian, { isAddedToNewMatches: true });
    return woman;
  }

  async function isGuardianInvolved({ userId }) {
    const viewer = await createMan(server);
    return (await viewer.http.get(`/profiles/${userId}`)).data.isGuardianInvolved;
  }

  it('puts the notice and the guardian in match:new', async () => {
    const woman = await createMemberWithGuardian(await signInMember(server));
    const man = await createMan(server);
    const { takeEvents } = await recordEvents(server, man);

    await likeMutually(woman, man);

    const { match } = Object.fromEntries(await takeEvents())['match:new'];
    assert.deepEqual([match.lastMessage.type, match.guardians.length], ['guardian_added', 1]);
  });

  it('skips a match with the guardian himself', async () => {
    const man = await createMan(server);

    await likeMutually(await createMemberWithGuardian(man), man);

    assert.deepEqual((await getMatches(man))[0].guardians, []);
  });

  it('sets isGuardianInvolved with a confirmed guardian', async () => {
    const woman = await createMemberWithGuardian(await signInMember(server));

    assert.equal(await isGuardianInvolved(woman), true);
  });

  it('does not pass from a guardian who has left to the next one', async () => {
    const guardian = await signInMember(server);
    const woman = await createMemberWithGuardian(guardian);
    await guardian.http.delete('/me');

    await connectGuardian(woman, await signInMember(server));

    assert.equal((await getAccount(woman)).guardian.isAddedToNewMatches, false);
  });

  it('does not set isGuardianInvolved before the confirmation', async () => {
    const woman = await createWoman(server);

    await inviteGuardian(woman, { isAddedToNewMatches: true });

    assert.equal(await isGuardianInvolved(woman), false);
  });
});
