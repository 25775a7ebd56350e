import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import {
  createMan,
  createMatchedPair,
  createModerator,
  createWoman,
  FIXTURE_RENDITIONS,
} from '../support/factories.js';
import {
  getQueueItems,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

async function getReportItem(target) {
  return (await getQueueItems(moderator, 'reports', target))[0];
}

async function getReportedBodies(target) {
  return (await getReportItem(target)).snapshot.messages.map(message => message.body);
}

/** The man sends the odd numbers from 1 to `messageCount`, and the woman the even ones. */
async function createNumberedChat(messageCount) {
  const { woman, man, matchId } = await createMatchedPair(server);
  const messages = Array.from({ length: messageCount }, (_value, index) => [
    index % 2 === 0 ? man : woman,
    String(index + 1),
  ]);
  return { woman, man, matchId, messageIds: await sendConversation(server, matchId, messages) };
}

describe('POST /reports', () => {
  it('queues an open report', async () => {
    const { woman, man } = await createMatchedPair(server);

    const response = await postReport(woman, man, { note: 'Photos volées' });

    const { id, status, reason, note } = await getReportItem(man);
    assert.deepEqual(
      [id, status, reason, note],
      [response.data.id, 'open', 'fake', 'Photos volées'],
    );
  });

  it('does not name the reporter to the moderator', async () => {
    const { woman, man } = await createNumberedChat(2);

    await postReport(woman, man);

    assert.doesNotMatch(
      JSON.stringify(await getReportItem(man)),
      new RegExp(`${woman.userId}|Salma`),
    );
  });

  it('queues one report when the request is repeated', async () => {
    const { woman, man } = await createMatchedPair(server);

    await Promise.all([postReport(woman, man), postReport(woman, man)]);

    assert.equal((await getQueueItems(moderator, 'reports', man)).length, 1);
  });

  for (const context of ['photo', 'message']) {
    it(`queues a ${context} report without refId with the photos and the chat`, async () => {
      const { woman, man } = await createNumberedChat(2);

      await postReport(woman, man, { context });

      const { photos, messages } = (await getReportItem(man)).snapshot;
      assert.deepEqual([photos.length, messages.length], [1, 2]);
    });
  }

  it("returns 404 for a message of another member's chat", async () => {
    const { man, messageIds } = await createNumberedChat(1);
    const unmatchedMember = await createWoman(server);

    const response = await postReport(unmatchedMember, man, {
      context: 'message',
      refId: messageIds[0],
    });

    assert.equal(response.status, 404);
  });

  it("returns 404 for the reporter's own message", async () => {
    const { woman, man, messageIds } = await createNumberedChat(2);

    const response = await postReport(woman, man, { context: 'message', refId: messageIds[1] });

    assert.equal(response.status, 404);
  });

  it('returns 404 for a photo that is still pending', async () => {
    const woman = await createWoman(server);
    const man = await createMan(server, { photos: [{}, { moderation: 'pending' }] });

    const response = await postReport(woman, man, { context: 'photo', refId: man.photoIds[1] });

    assert.equal(response.status, 404);
  });

  it('keeps the match when the report is refused', async () => {
    const { woman, man } = await createMatchedPair(server);

    await postReport(woman, man, { context: 'photo', refId: woman.photoIds[0] });

    assert.equal((await woman.http.get('/matches')).data.matches.length, 1);
  });
});

describe('PATCH /reports/:id', () => {
  it('adds the note', async () => {
    const { woman, man } = await createMatchedPair(server);
    const { id } = (await postReport(woman, man)).data;

    await woman.http.patch(`/reports/${id}`, { note: ' Il insiste. ' });

    assert.equal((await getReportItem(man)).note, 'Il insiste.');
  });

  it('returns 404 to anyone but the reporter', async () => {
    const { woman, man } = await createMatchedPair(server);
    const { id } = (await postReport(woman, man)).data;

    assert.equal((await man.http.patch(`/reports/${id}`, { note: 'Faux' })).status, 404);
  });
});

describe("a report's snapshot", () => {
  it('shows five messages on each side of the reported one', async () => {
    const { woman, man, messageIds } = await createNumberedChat(13);

    await postReport(woman, man, { context: 'message', refId: messageIds[6] });

    assert.equal((await getReportedBodies(man)).join(' '), '2 3 4 5 6 7 8 9 10 11 12');
  });

  it('shows the last 20 messages of a past match', async () => {
    const { woman, man, matchId } = await createNumberedChat(22);
    await man.http.delete(`/matches/${matchId}`);

    await postReport(woman, man);

    const bodies = await getReportedBodies(man);
    assert.deepEqual([bodies.length, bodies[0], bodies.at(-1)], [20, '3', '22']);
  });

  it('keeps the bio after an approved edit', async () => {
    const woman = await createWoman(server);
    const man = await createMan(server, { profile: { bio: 'Texte signalé' } });
    await postReport(woman, man);

    await man.http.patch('/me/profile', { bio: 'Texte corrigé' });
    const [revision] = await getQueueItems(moderator, 'profiles', man);
    await postDecision(moderator, 'profiles', revision.id);

    assert.equal((await getReportItem(man)).snapshot.profile.bio, 'Texte signalé');
  });

  it('keeps the photo after its owner deletes it', async () => {
    const woman = await createWoman(server);
    const man = await createMan(server, { photos: [{}, {}] });
    await postReport(woman, man, { context: 'photo', refId: man.photoIds[1] });

    const deletion = await man.http.delete(`/me/photos/${man.photoIds[1]}`);

    const [photo] = (await getReportItem(man)).snapshot.photos;
    const response = await moderator.http.get(photo.url, { responseType: 'arraybuffer' });
    assert.equal(deletion.data.photos.length, 1);
    assert.deepEqual(response.data, FIXTURE_RENDITIONS.clear);
  });
});

describe('a flagged message', () => {
  async function createFlaggedChat() {
    const { woman, man, matchId } = await createMatchedPair(server);
    await sendConversation(server, matchId, [
      [woman, 'Salam'],
      [man, '06 39 98 12 34'],
      [woman, 'Merci'],
    ]);
    return { woman, man };
  }

  it('is queued as a system report with its labels', async () => {
    const { man } = await createFlaggedChat();

    const { source, context, labels } = await getReportItem(man);

    assert.deepEqual([source, context, labels], ['system', 'message', ['phone_number']]);
  });

  it('is shown with the messages before and after it', async () => {
    const { man } = await createFlaggedChat();

    assert.deepEqual(await getReportedBodies(man), ['Salam', '06 39 98 12 34', 'Merci']);
  });

  it('hides neither member', async () => {
    const { woman } = await createFlaggedChat();

    assert.equal((await woman.http.get('/matches')).data.matches.length, 1);
  });
});
