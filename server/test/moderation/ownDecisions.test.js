import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { getAllPages } from '../support/clients.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import {
  createMan,
  createMatchedPair,
  createModerator,
  createWoman,
  signInMember,
} from '../support/factories.js';
import {
  getQueueItems,
  insertSelfie,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const REJECTION = { decision: 'reject', reason: 'inappropriate', note: 'Voir la charte' };

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

async function createOpenReport() {
  const member = await createWoman(server);
  return { member, itemId: (await postReport(await createMan(server), member)).data.id };
}

describe('GET /me/moderation-decisions', () => {
  const getDecisions = member => getAllPages(member, '/me/moderation-decisions', 'decisions');

  async function createRemovedMessage() {
    const { man, matchId } = await createMatchedPair(server);
    await sendConversation(server, matchId, [[man, 'fdp']]);
    const [report] = await getQueueItems(moderator, 'reports', man);
    await postDecision(moderator, 'reports', report.id, REJECTION);
    return man;
  }

  it('returns the note on a removed message, and nothing on the moderator or the report', async () => {
    const member = await createRemovedMessage();

    const [{ id, createdAt, ...fields }] = await getDecisions(member);

    assert.deepEqual(fields, { ...REJECTION, contentType: 'message', rejectedFields: [] });
  });

  it('lists approvals and rejections, the newest first', async () => {
    const member = await createWoman(server, { photos: [{}, { moderation: 'pending' }] });
    const itemId = member.photoIds[1];
    await postDecision(moderator, 'photos', itemId, REJECTION);
    await member.http.delete(`/me/photos/${itemId}`);
    await postDecision(moderator, 'selfies', await insertSelfie(server, member));

    const decisions = await getDecisions(member);

    assert.deepEqual(
      decisions.map(({ decision, contentType }) => `${decision} ${contentType}`),
      ['approve selfie', 'reject photo'],
    );
  });

  it('omits a dismissed report', async () => {
    const { member, itemId } = await createOpenReport();

    await postDecision(moderator, 'reports', itemId);

    assert.deepEqual(await getDecisions(member), []);
  });

  it('keeps the note of a suspension after reinstatement', async () => {
    const { member, itemId } = await createOpenReport();
    await postDecision(moderator, 'reports', itemId, { ...REJECTION, decision: 'suspend' });
    await moderator.http.delete(`/moderation/suspensions/${member.userId}`);

    const decisions = await getDecisions(await signInMember(server, member.subject));

    assert.deepEqual(
      decisions.map(({ decision, contentType, note }) => [decision, contentType, note]),
      [
        ['reinstate', 'account', null],
        ['suspend', 'account', 'Voir la charte'],
      ],
    );
  });

  it('pages through decisions that share one time', async () => {
    const member = await createWoman(server);
    await server.database.executeStatement(
      `INSERT INTO moderation_decisions (user_id, decision, queue, content_type, created_at)
       SELECT $1, 'approve', 'photos', 'photo', $2 FROM generate_series(1, 51)`,
      [member.userId, server.clock.now()],
    );

    assert.equal(new Set((await getDecisions(member)).map(({ id }) => id)).size, 51);
  });

  it("equals the export's list", async () => {
    const member = await createRemovedMessage();

    await createReadyExport(server, member);

    const entries = await downloadExportEntries(member);
    assert.deepEqual(entries['moderation-decisions.json'], await getDecisions(member));
  });
});
