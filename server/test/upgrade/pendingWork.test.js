import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { connectSocket, waitForEvent, waitUntil } from '../support/clients.js';
import { downloadExportEntries } from '../support/dataExports.js';
import { postSwipe } from '../support/discoveryRequests.js';
import { signInMember } from '../support/factories.js';
import { getQueueItems, postDecision } from '../support/moderation.js';
import {
  RELEASE_MANIFEST,
  RELEASE_RESPONSES,
  startUpgradedServer,
} from '../support/startUpgradedServer.js';

const JOB_TIMEOUT_MS = 120_000;

const { matchId } = RELEASE_MANIFEST;
const server = await startUpgradedServer();
const salma = await server.resumeSession('salma');
const yusuf = await server.resumeSession('yusuf');
const moderator = await server.resumeSession('khadija');
after(() => server.close());

describe('after an upgrade from 1.0.0', () => {
  it('signs a member in to the same account', async () => {
    assert.equal((await signInMember(server, salma.subject)).userId, salma.userId);
  });

  it("continues a chat's sequence", async () => {
    const socket = await connectSocket(server, salma);
    const delivery = waitForEvent(await connectSocket(server, yusuf), 'message:new');

    await socket.emitWithAck('message:send', { matchId, body: 'Salam', clientId: 'new' });

    assert.equal((await delivery).sequence, 4);
  });

  it('recognises a repeated message whose ack was lost before the upgrade', async () => {
    const { messages } = RELEASE_RESPONSES.salma[`/matches/${matchId}/messages`];
    const { id, body, clientId } = messages[0];
    const socket = await connectSocket(server, salma);

    const ack = await socket.emitWithAck('message:send', { matchId, body, clientId });

    assert.equal(ack.id, id);
  });

  it('turns an earlier like into a match', async () => {
    const { data } = await postSwipe(salma, RELEASE_MANIFEST.members.idris);

    assert.equal(data.match.member.firstName, 'Idris');
  });

  it('publishes a pending revision when it is approved', async () => {
    const [revision] = await getQueueItems(moderator, 'profiles', salma);

    await postDecision(moderator, 'profiles', revision.id);

    assert.equal((await yusuf.http.get(`/profiles/${salma.userId}`)).data.profession, 'Pédiatre');
  });

  it('completes the jobs that 1.0.0 queued', async () => {
    const queuedJobs = await server.database.queryRows('SELECT id FROM pgboss.job');
    const findUnfinishedJob = () =>
      server.database.queryRow(
        `SELECT name FROM pgboss.job WHERE id = ANY ($1) AND state <> 'completed'`,
        [queuedJobs.map(job => job.id)],
      );

    await server.context.jobQueue.startWorkers(server.context);
    await waitUntil(async () => !(await findUnfinishedJob()), JOB_TIMEOUT_MS);

    assert.equal((await downloadExportEntries(yusuf))['profile.json'].firstName, 'Yusuf');
  });
});
