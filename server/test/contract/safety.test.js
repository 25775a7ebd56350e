import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { MODERATION_QUEUES } from '@wiama/common/enums.js';
import {
  createEvidenceMessage,
  createQueueItem,
  HIDDEN_PROFILE,
  OWN_DECISION,
  QUEUE_COUNTS,
  SUSPENSION,
} from '../../../test/fixtures/moderation.js';
import { createBlock, createPastMatch, REPORT } from '../../../test/fixtures/safety.js';
import { assertSameShape } from '../support/assertSameShape.js';
import { createMan, createMatch, createModerator, createWoman } from '../support/factories.js';
import {
  claimItems,
  getQueueItems,
  insertSelfie,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

// The man has one item in each queue.
const moderator = await createModerator(server);
const woman = await createWoman(server);
const man = await createMan(server, { photos: [{}, { moderation: 'pending' }] });
await sendConversation(server, await createMatch(server, woman, man), [[man, 'Salam']]);
await man.http.patch('/me/profile', { bio: 'Nouvelle présentation' });
await insertSelfie(server, man, { status: 'verified' });
await insertSelfie(server, man, { faceMatchScore: 0.5, detectedPose: 'turn_left' });
const reportResponse = await postReport(woman, man);
await woman.http.post('/blocks', { blockedId: man.userId });
await createMan(server, {
  user: { status: 'suspended', suspendedAt: server.clock.now(), suspensionReason: 'scam' },
});

async function assertPageShape(member, path, listKey, fixture) {
  const { data } = await member.http.get(path);
  assert.equal(data[listKey].length, 1);
  assertSameShape({ [listKey]: [fixture], nextCursor: null }, data);
}

describe('safety fixtures', () => {
  it('match POST /reports', () => assertSameShape(REPORT, reportResponse.data));

  it('match GET /blocks', () => assertPageShape(woman, '/blocks', 'blocks', createBlock()));

  it('match GET /me/past-matches', () =>
    assertPageShape(woman, '/me/past-matches', 'pastMatches', createPastMatch()));
});

describe('moderation fixtures', () => {
  for (const queue of MODERATION_QUEUES) {
    it(`match GET /moderation/${queue}`, () =>
      assertPageShape(moderator, `/moderation/${queue}`, 'items', createQueueItem(queue)));
  }

  it('match POST /moderation/:queue/claim', async () => {
    assertSameShape([createQueueItem('photos')], await claimItems(moderator, 'photos'));
  });

  it('match GET /moderation/reports/:id/messages', () => {
    const path = `/moderation/reports/${reportResponse.data.id}/messages`;
    return assertPageShape(moderator, path, 'messages', createEvidenceMessage(1));
  });

  it('match GET /moderation/counts', async () => {
    assertSameShape(QUEUE_COUNTS, (await moderator.http.get('/moderation/counts')).data);
  });

  it('match GET /moderation/suspensions', () =>
    assertPageShape(moderator, '/moderation/suspensions', 'suspensions', SUSPENSION));
});

describe('hidden profile fixtures', () => {
  async function createHiddenMember() {
    const member = await createMan(server);
    await insertSelfie(server, member, { status: 'verified' });
    const report = await postReport(await createWoman(server), member);
    await postDecision(moderator, 'reports', report.data.id, OWN_DECISION);
    return member;
  }

  it('match GET /me/moderation-decisions', async () => {
    const member = await createHiddenMember();

    await assertPageShape(member, '/me/moderation-decisions', 'decisions', OWN_DECISION);
  });

  it('match the item of a correction', async () => {
    const member = await createHiddenMember();
    await member.http.patch('/me/profile', { bio: 'Corrigée' });

    const [{ hiddenProfile }] = await getQueueItems(moderator, 'profiles', member);

    assertSameShape(HIDDEN_PROFILE, hiddenProfile);
  });
});
