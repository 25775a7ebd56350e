import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createMan, createModerator, createWoman } from '../support/factories.js';
import { createSharedChat } from '../support/guardian.js';
import { getQueueItems, postReport, sendConversation } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const moderator = await createModerator(server);

async function reportFromNewMember(target, reason) {
  await postReport(await createWoman(server), target, { reason });
}

async function getQueuedReasons(member) {
  return (await getQueueItems(moderator, 'reports', member)).map(item => item.reason);
}

describe('a report with the reason underage', () => {
  it('is queued before an older harassment report', async () => {
    const man = await createMan(server);
    await reportFromNewMember(man, 'harassment');

    await reportFromNewMember(man, 'underage');

    assert.deepEqual(await getQueuedReasons(man), ['underage', 'harassment']);
  });

  it("is not merged into the reporter's open report with another reason", async () => {
    const { guardian, man, matchId } = await createSharedChat(server);
    const messageIds = await sendConversation(server, matchId, [
      [man, 'Salam'],
      [man, 'I am still at school'],
    ]);
    await postReport(guardian, man, { context: 'message', refId: messageIds[0], reason: 'other' });

    await postReport(guardian, man, {
      context: 'message',
      refId: messageIds[1],
      reason: 'underage',
    });

    assert.deepEqual(await getQueuedReasons(man), ['underage', 'other']);
  });

  it('gives a valid cursor when it is the last item of a page', async () => {
    const man = await createMan(server);

    await Promise.all(Array.from({ length: 21 }, () => reportFromNewMember(man, 'underage')));

    assert.equal((await getQueuedReasons(man)).length, 21);
  });
});
