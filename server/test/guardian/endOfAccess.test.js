import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addMessage, getMatches } from '../support/chat.js';
import { getAccount } from '../support/clients.js';
import { createMan, createModerator, signInMember } from '../support/factories.js';
import {
  connectGuardian,
  createSharedChat,
  getSharedChats,
  recordEvents,
  requestSharedMessages,
  shareChat,
  unshareChat,
} from '../support/guardian.js';
import { getQueueItems, postDecision, postReport } from '../support/moderation.js';
import { postBlock, reinstateMember, suspendMember, SUSPENSION } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

const removeFromChat = ({ woman, matchId }) => unshareChat(woman, matchId);
const unmatchPair = ({ man, matchId }) => man.http.delete(`/matches/${matchId}`);

async function leaveGuardianship({ guardian }) {
  const [{ id }] = (await getAccount(guardian)).guardianships;
  await guardian.http.delete(`/guardianships/${id}`);
}

function reportMessage(guardian, sender, message) {
  return postReport(guardian, sender, { context: 'message', refId: message.id, reason: 'scam' });
}

describe("the end of a guardian's access", () => {
  for (const [cause, endAccess] of [
    ['a removal from the chat', removeFromChat],
    ['DELETE /me/guardian', ({ woman }) => woman.http.delete('/me/guardian')],
    ['leaving', leaveGuardianship],
    ['an unmatch', unmatchPair],
    ['a block', ({ woman, man }) => postBlock(woman, man)],
    ["the member's suspension", ({ woman }) => suspendMember(server, moderator, woman)],
    ["the other member's suspension", ({ man }) => suspendMember(server, moderator, man)],
    ["the member's deletion", ({ woman }) => woman.http.delete('/me')],
    ["the other member's deletion", ({ man }) => man.http.delete('/me')],
  ]) {
    it(`gives the same event and responses after ${cause}`, async () => {
      const family = await createSharedChat(server);
      const { man, guardian, matchId } = family;
      const { takeEvents } = await recordEvents(server, guardian);

      await endAccess(family);

      assert.deepEqual(Object.fromEntries(await takeEvents())['guardian:changed'], { matchId });
      assert.deepEqual(await getSharedChats(guardian), []);
      assert.equal((await requestSharedMessages(guardian, matchId)).status, 404);
      assert.equal((await guardian.http.get(`/profiles/${man.userId}`)).status, 404);
    });
  }

  for (const [cause, endAccess] of [
    ['a removal', removeFromChat],
    ['leaving', leaveGuardianship],
    ['his deletion', ({ guardian }) => guardian.http.delete('/me')],
    [
      'his suspension',
      ({ guardian }) => postDecision(moderator, 'photos', guardian.photoIds[0], SUSPENSION),
    ],
  ]) {
    it(`writes a notice for the members after ${cause}`, async () => {
      const guardian = await createMan(server, { photos: [{ moderation: 'pending' }] });
      const family = await createSharedChat(server, { guardian });

      await endAccess(family);

      const [{ guardians, lastMessage }] = await getMatches(family.man);
      assert.deepEqual([guardians, lastMessage.type], [[], 'guardian_removed']);
    });
  }

  for (const [memberName, partnerName] of [
    ['woman', 'man'],
    ['man', 'woman'],
  ]) {
    it(`persists after the suspension of the ${memberName}, with a notice`, async () => {
      const family = await createSharedChat(server);
      await suspendMember(server, moderator, family[memberName]);

      await reinstateMember(moderator, family[memberName]);

      assert.deepEqual(await getSharedChats(family.guardian), []);
      const [{ lastMessage }] = await getMatches(family[partnerName]);
      assert.equal(lastMessage.type, 'guardian_removed');
    });
  }

  it("is emitted to the other member's guardian", async () => {
    const { woman, man, matchId } = await createSharedChat(server);
    const otherGuardian = await signInMember(server);
    await connectGuardian(man, otherGuardian);
    await shareChat(man, matchId);
    const { takeEvents } = await recordEvents(server, otherGuardian);

    await unshareChat(woman, matchId);

    assert.deepEqual(Object.fromEntries(await takeEvents())['guardian:changed'], { matchId });
  });
});

describe("a guardian's report", () => {
  it('is queued, and ends neither the match nor his access', async () => {
    const { man, guardian, matchId } = await createSharedChat(server);

    await reportMessage(guardian, man, await addMessage(server, man, matchId));

    assert.equal((await getQueueItems(moderator, 'reports', man)).length, 1);
    assert.equal((await getMatches(man)).length, 1);
    assert.notEqual((await getSharedChats(guardian))[0].otherMember.profile, null);
  });

  for (const [cause, endAccess] of [
    ['a removal', removeFromChat],
    ['an unmatch', unmatchPair],
  ]) {
    for (const [minutes, expectedStatus] of [
      [59, 201],
      [60, 404],
    ]) {
      it(`is a ${expectedStatus}, ${minutes} minutes after ${cause}`, async () => {
        const family = await createSharedChat(server);
        const { man, guardian, matchId } = family;
        const message = await addMessage(server, man, matchId);
        await endAccess(family);

        server.clock.advanceTime({ minutes });

        assert.equal((await reportMessage(guardian, man, message)).status, expectedStatus);
      });
    }
  }

  it('is separate for each chat of the same sender', async () => {
    const { man, guardian, matchId } = await createSharedChat(server);
    const secondChat = await createSharedChat(server, { man, guardian });
    const firstReport = await reportMessage(guardian, man, await addMessage(server, man, matchId));

    const message = await addMessage(server, man, secondChat.matchId);
    const secondReport = await reportMessage(guardian, man, message);

    assert.notEqual(secondReport.data.id, firstReport.data.id);
    assert.equal(secondReport.data.refId, message.id);
  });

  it('is a 404 for a message sent after his removal', async () => {
    const { woman, man, guardian, matchId } = await createSharedChat(server);
    await unshareChat(woman, matchId);

    const response = await reportMessage(guardian, man, await addMessage(server, man, matchId));

    assert.equal(response.status, 404);
  });
});
