import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { getMatches } from '../support/chat.js';
import { getAccount } from '../support/clients.js';
import { postSwipe } from '../support/discoveryRequests.js';
import {
  createMan,
  createMatchedPair,
  createModerator,
  createWoman,
} from '../support/factories.js';
import {
  getQueueItems,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const REJECTION = { decision: 'reject', reason: 'inappropriate' };

const server = await startTestServer();
const moderator = await createModerator(server);
const viewer = await createMan(server);
after(() => server.close());

const getProfile = member => viewer.http.get(`/profiles/${member.userId}`);

async function decideNewReport(member, decision, reportFields) {
  const report = await postReport(await createMan(server), member, reportFields);
  await postDecision(moderator, 'reports', report.data.id, decision);
}

describe('a decision on a report', () => {
  it('keeps the profile visible on approve', async () => {
    const member = await createWoman(server);

    await decideNewReport(member, { decision: 'approve' });

    assert.equal((await getProfile(member)).status, 200);
  });

  it('rejects the reported photo with the reason', async () => {
    const { woman, man } = await createMatchedPair(server);
    const report = await postReport(woman, man, { context: 'photo', refId: man.photoIds[0] });

    await postDecision(moderator, 'reports', report.data.id, REJECTION);

    const [{ moderation, rejectReason }] = (await getAccount(man)).photos;
    assert.deepEqual([moderation, rejectReason], ['rejected', 'inappropriate']);
  });

  it('removes the reported message from the chat', async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    await sendConversation(server, matchId, [[man, 'fdp']]);
    const [report] = await getQueueItems(moderator, 'reports', man);

    await postDecision(moderator, 'reports', report.id, REJECTION);

    const [{ body, isRemoved }] = (await woman.http.get(`/matches/${matchId}/messages`)).data
      .messages;
    assert.deepEqual([body, isRemoved], ['', true]);
  });

  it('applies to the profile when the report has no refId', async () => {
    const member = await createWoman(server);

    await decideNewReport(member, REJECTION, { context: 'photo' });

    assert.equal((await getProfile(member)).status, 404);
  });

  it('is refused to the moderator who filed it', async () => {
    const report = await postReport(moderator, await createMan(server));

    const response = await postDecision(moderator, 'reports', report.data.id);

    assert.equal(response.data.error.code, 'self_review_forbidden');
  });
});

describe('a profile that is rejected after a report', () => {
  async function createHiddenMember() {
    const member = await createWoman(server);
    await decideNewReport(member, REJECTION);
    return member;
  }

  async function createHiddenMatch() {
    const { woman, man, matchId } = await createMatchedPair(server);
    await decideNewReport(woman, REJECTION);
    return { woman, man, matchId };
  }

  it('returns 404 to an unmatched member', async () => {
    assert.equal((await getProfile(await createHiddenMember())).status, 404);
  });

  it('returns 404 to a match', async () => {
    const { woman, man } = await createHiddenMatch();

    assert.equal((await man.http.get(`/profiles/${woman.userId}`)).status, 404);
  });

  it('serves no photo to a match', async () => {
    const { woman, man } = await createHiddenMatch();

    assert.equal((await man.http.get(`/photos/${woman.photoIds[0]}`)).status, 404);
  });

  it("stays in a match's chat list, without a photo", async () => {
    const { man, matchId } = await createHiddenMatch();

    const [{ id, member }] = await getMatches(man);

    assert.deepEqual([id, member.photo], [matchId, null]);
  });

  it('gets no match from a like that it received earlier', async () => {
    const member = await createWoman(server);
    await postSwipe(viewer, member);
    await decideNewReport(member, REJECTION);

    const response = await postSwipe(member, viewer);

    assert.equal(response.data.match, null);
  });

  it('can still be blocked by an unmatched member', async () => {
    const member = await createHiddenMember();

    assert.equal((await viewer.http.post('/blocks', { blockedId: member.userId })).status, 201);
  });

  it('is shown again once its correction is approved', async () => {
    const member = await createHiddenMember();
    await member.http.patch('/me/profile', { bio: 'Corrected' });
    const [revision] = await getQueueItems(moderator, 'profiles', member);

    await postDecision(moderator, 'profiles', revision.id);

    assert.equal((await getProfile(member)).data.bio, 'Corrected');
  });
});
