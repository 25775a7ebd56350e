import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { getMatches } from '../support/chat.js';
import { createMan, createMatch, createModerator, createWoman } from '../support/factories.js';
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

const getReportItems = target => getQueueItems(moderator, 'reports', target);

/** The man has two photos, and sent the first and the third message. */
async function createChat() {
  const woman = await createWoman(server);
  const man = await createMan(server, { photos: [{}, {}] });
  const messageIds = await sendConversation(server, await createMatch(server, woman, man), [
    [man, 'Salam'],
    [woman, 'Wa alaykoum salam'],
    [man, 'Ça va ?'],
  ]);
  return { woman, man, messageIds };
}

describe('POST /reports', () => {
  it('queues an open report', async () => {
    const { woman, man } = await createChat();

    const response = await postReport(woman, man, { note: 'Photos volées' });

    const [{ id, status, note }] = await getReportItems(man);
    assert.deepEqual([id, status, note], [response.data.id, 'open', 'Photos volées']);
  });

  it('does not name the reporter to the moderator', async () => {
    const { woman, man } = await createChat();

    await postReport(woman, man);

    const content = JSON.stringify(await getReportItems(man));
    assert.doesNotMatch(content, new RegExp(`${woman.userId}|Salma`));
  });

  it('queues one report when the request is repeated', async () => {
    const { woman, man } = await createChat();

    await Promise.all([postReport(woman, man), postReport(woman, man)]);

    assert.equal((await getReportItems(man)).length, 1);
  });

  it("adds a second message to the reporter's open report", async () => {
    const { woman, man, messageIds } = await createChat();
    await postReport(woman, man, { context: 'message', refId: messageIds[0] });

    await postReport(woman, man, { context: 'message', refId: messageIds[2] });

    const counts = (await getReportItems(man)).map(item => item.reportedMessageCount);
    assert.deepEqual(counts, [2]);
  });

  for (const context of ['photo', 'message']) {
    it(`queues one profile report for ${context}s that no longer exist`, async () => {
      const { woman, man } = await createChat();

      await postReport(woman, man, { context, refId: randomUUID() });
      await postReport(woman, man, { context, refId: randomUUID() });

      const snapshots = (await getReportItems(man)).map(item => item.snapshot);
      const sizes = snapshots.map(({ photos, messages }) => [photos.length, messages.length]);
      assert.deepEqual(sizes, [[2, 3]]);
    });
  }

  const failStorageCall = () => Promise.reject(new Error('Simulated storage failure'));
  for (const [fault, causeFault] of Object.entries({
    'the photo was just deleted': man => man.http.delete(`/me/photos/${man.photoIds[0]}`),
    "the photo's files are missing": man => server.context.storage.deletePrefix(`${man.userId}/`),
    'storage is full': (_man, t) =>
      t.mock.method(server.context.storage, 'writeFile', failStorageCall),
  })) {
    it(`stores the report and ends the match when ${fault}`, async t => {
      const { woman, man } = await createChat();
      await causeFault(man, t);

      const { status } = await postReport(woman, man, { context: 'photo', refId: man.photoIds[0] });

      const itemCount = (await getReportItems(man)).length;
      assert.deepEqual([status, itemCount, await getMatches(man)], [201, 1, []]);
    });
  }

  it('accepts a photo that a moderator has just rejected', async () => {
    const man = await createMan(server, { photos: [{}, { moderation: 'rejected' }] });
    const fields = { context: 'photo', refId: man.photoIds[1] };

    assert.equal((await postReport(await createWoman(server), man, fields)).status, 201);
  });

  it('returns 404 for a photo that is still pending', async () => {
    const man = await createMan(server, { photos: [{}, { moderation: 'pending' }] });
    const fields = { context: 'photo', refId: man.photoIds[1] };

    assert.equal((await postReport(await createWoman(server), man, fields)).status, 404);
  });

  it("returns 404 for a message of another member's chat", async () => {
    const { man, messageIds } = await createChat();
    const fields = { context: 'message', refId: messageIds[0] };

    assert.equal((await postReport(await createWoman(server), man, fields)).status, 404);
  });

  it("returns 404 for the reporter's own message", async () => {
    const { woman, man, messageIds } = await createChat();

    const response = await postReport(woman, man, { context: 'message', refId: messageIds[1] });

    assert.equal(response.status, 404);
  });

  it('keeps the match when the report is refused', async () => {
    const { woman, man } = await createChat();

    await postReport(woman, man, { context: 'photo', refId: woman.photoIds[0] });

    assert.equal((await getMatches(woman)).length, 1);
  });
});

describe('PATCH /reports/:id', () => {
  async function createOpenReport() {
    const { woman, man } = await createChat();
    const { id } = (await postReport(woman, man)).data;
    return {
      woman,
      man,
      id,
      addNote: (note = 'Il insiste.') => woman.http.patch(`/reports/${id}`, { note }),
      decideReport: fields => postDecision(moderator, 'reports', id, fields),
    };
  }

  async function listQueuedNotes(target) {
    return (await getReportItems(target)).map(item => item.note);
  }

  it('adds the note', async () => {
    const { man, addNote } = await createOpenReport();

    await addNote(' Il insiste. ');

    assert.deepEqual(await listQueuedNotes(man), ['Il insiste.']);
  });

  it('returns 404 to anyone but the reporter', async () => {
    const { man, id } = await createOpenReport();

    assert.equal((await man.http.patch(`/reports/${id}`, { note: 'Faux' })).status, 404);
  });

  it('has the same effect as a repeated POST with a note', async () => {
    const { woman, man } = await createOpenReport();

    await postReport(woman, man, { note: 'Il insiste.' });

    assert.deepEqual(await listQueuedNotes(man), ['Il insiste.']);
  });

  it('is covered by the decision of a moderator who received the note', async () => {
    const { man, addNote, decideReport } = await createOpenReport();
    await addNote();
    await getReportItems(man);

    await decideReport();

    assert.deepEqual(await listQueuedNotes(man), []);
  });

  it('keeps the report open when only another moderator received the note', async () => {
    const { man, addNote, decideReport } = await createOpenReport();
    await getReportItems(man);
    await addNote();
    await getQueueItems(await createModerator(server), 'reports', man);

    await decideReport();

    assert.deepEqual(await listQueuedNotes(man), ['Il insiste.']);
  });

  it('does not let a repeated decision close the report', async () => {
    const { man, addNote, decideReport } = await createOpenReport();
    await getReportItems(man);
    await addNote();
    await decideReport();

    assert.equal((await decideReport()).data.error.code, 'already_decided');
  });

  for (const [decision, expectedOutcome] of [
    ['approve', 'dismissed'],
    ['reject', 'upheld'],
  ]) {
    it(`reopens a report that was ${expectedOutcome}, with its evidence`, async () => {
      const { man, addNote, decideReport } = await createOpenReport();
      await decideReport({ decision, reason: 'harassment' });

      await addNote();

      const [{ earlierOutcome, snapshot }] = await getReportItems(man);
      const { profile, photos, messages } = snapshot;
      assert.deepEqual(
        [earlierOutcome, profile.firstName, photos.length, messages.length],
        [expectedOutcome, 'Yusuf', 2, 3],
      );
    });
  }

  it('reopens nothing when a decided note is sent again', async () => {
    const { man, addNote, decideReport } = await createOpenReport();
    await addNote();
    await getReportItems(man);
    await decideReport();

    const response = await addNote();

    assert.deepEqual([response.status, await listQueuedNotes(man)], [200, []]);
  });
});
