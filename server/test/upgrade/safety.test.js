import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { createMan } from '../support/factories.js';
import { getQueueItems } from '../support/moderation.js';
import { RELEASE_MANIFEST, startUpgradedServer } from '../support/startUpgradedServer.js';

const { matchId, members } = RELEASE_MANIFEST;
const { bilal, hamza, idris, karim, samir, yusuf } = members;
const salmaId = members.salma.userId;
const newHamzaId = randomUUID();

// The rows that 1.0.0 wrote in situations that its fixture lacks.
const STATEMENTS = [
  'SET search_path = public',
  // Salma blocked Idris, who had liked her. She blocked Samir after passing on him.
  `INSERT INTO blocks VALUES ('${salmaId}', '${idris.userId}', '2027-01-08 03:12:45.100Z'),
                             ('${salmaId}', '${samir.userId}', '2027-01-08 03:12:45.200Z')`,
  `INSERT INTO swipes VALUES ('${salmaId}', '${idris.userId}', 'pass', '2027-01-08 03:12:45.103Z')`,
  // Hamza returned after his deletion, and Salma blocked both of his accounts.
  `INSERT INTO users (id, auth_subject, subject_hash, created_at)
   SELECT '${newHamzaId}', auth_subject, subject_hash, deleted_at FROM users
   WHERE id = '${hamza.userId}'`,
  `INSERT INTO profiles (user_id) VALUES ('${newHamzaId}')`,
  `INSERT INTO blocks SELECT '${salmaId}', id, created_at FROM users
   WHERE auth_subject = '${hamza.subject}'`,
  // Yusuf sent a second flagged message.
  `WITH message AS (
     INSERT INTO messages (match_id, sender_id, client_id, sequence, version, body, labels, created_at)
     VALUES ('${matchId}', '${yusuf.userId}', 'insult', 4, 6, 'fdp', '{blocklisted_term}', now())
     RETURNING *
   )
   INSERT INTO reports (source, target_user_id, match_id, context, ref_id, reason, labels, snapshot,
                        created_at)
   SELECT 'system', sender_id, match_id, 'message', id, 'inappropriate', labels,
          '{"profile": {"firstName": "Yusuf"}, "messages": []}', created_at
   FROM message`,
  // Karim's reported chat has expired.
  `DELETE FROM matches WHERE '${karim.userId}' IN (user_a, user_b)`,
];

const server = await startUpgradedServer({ statements: STATEMENTS });
const salma = await server.resumeSession('salma');
const moderator = await server.resumeSession('khadija');
after(() => server.close());

async function getSwipeAfterUnblock({ userId }) {
  await salma.http.delete(`/blocks/${userId}`);
  return (await salma.http.get(`/profiles/${userId}`)).data.viewerAction;
}

describe('blocks and reports from 1.0.0', () => {
  it('lose the pass that a block stored', async () => {
    assert.equal(await getSwipeAfterUnblock(idris), null);
  });

  it('keep a pass that the member made', async () => {
    assert.equal(await getSwipeAfterUnblock(samir), 'pass');
  });

  it('list the current one of two blocked accounts of a subject', async () => {
    const { blocks } = (await salma.http.get('/blocks')).data;

    assert.ok(blocks.some(block => block.blockedId === newHamzaId));
  });

  it("hide the reporter from the target's next account", async () => {
    await salma.http.delete(`/blocks/${bilal.userId}`);
    await (await server.resumeSession('bilal')).http.delete('/me');

    const newBilal = await createMan(server, { subject: bilal.subject });

    assert.equal((await newBilal.http.get(`/profiles/${salmaId}`)).status, 404);
  });

  it("merge a sender's system reports into one item", async () => {
    const items = await getQueueItems(moderator, 'reports', yusuf);

    assert.deepEqual(
      items.map(item => [item.reportedMessageCount, item.reason, item.labels]),
      [[2, 'inappropriate', ['blocklisted_term', 'phone_number']]],
    );
  });

  it('show the reported message of a deleted chat', async () => {
    const [{ snapshot }] = await getQueueItems(moderator, 'reports', karim);

    assert.deepEqual(
      snapshot.messages.map(message => [message.body, message.isReported]),
      [['Peux-tu m’avancer le loyer ?', true]],
    );
  });
});
