import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { lockTable } from '../operations/support/lockTable.js';
import { connectSocket, getAllPages, waitForEvent } from '../support/clients.js';
import { createMan, createModerator, createWoman, signInMember } from '../support/factories.js';
import { postDecision, postReport } from '../support/moderation.js';
import { reinstateMember, suspendMember, SUSPENSION } from '../support/safety.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

async function createSuspendedMan() {
  const man = await createMan(server);
  await suspendMember(server, moderator, man);
  return man;
}

async function getAccountAfterSignIn({ subject }) {
  return (await (await signInMember(server, subject)).http.get('/me')).data;
}

describe('suspension', () => {
  it('ends the access and refresh tokens', async () => {
    const man = await createSuspendedMan();

    const account = await man.http.get('/me');
    const refresh = await server.http.post('/auth/refresh', { refreshToken: man.refreshToken });

    assert.deepEqual([account.status, refresh.status], [401, 401]);
  });

  it('closes an open socket', async () => {
    const man = await createMan(server);
    const disconnection = waitForEvent(await connectSocket(server, man), 'disconnect');

    await suspendMember(server, moderator, man);

    assert.equal(await disconnection, 'io server disconnect');
  });

  it('succeeds when the files that the report kept cannot be deleted', async t => {
    const man = await createMan(server, { photos: [{}, {}] });
    const report = await postReport(await createWoman(server), man);
    await man.http.delete(`/me/photos/${man.photoIds[0]}`);
    t.mock.method(server.context.storage, 'deletePrefix', async () => {
      throw new Error('Simulated storage failure');
    });

    const response = await postDecision(moderator, 'reports', report.data.id, SUSPENSION);

    assert.equal(response.status, 200);
  });

  it('hides the profile', async () => {
    const man = await createSuspendedMan();

    assert.equal((await moderator.http.get(`/profiles/${man.userId}`)).status, 404);
  });

  it('returns the reason and the note after a new sign-in', async () => {
    const { user } = await getAccountAfterSignIn(await createSuspendedMan());

    assert.deepEqual(
      [user.status, user.suspensionReason, user.suspensionNote],
      ['suspended', 'scam', 'Demandes d’argent'],
    );
  });

  it('rejects the photo that it was decided on', async () => {
    const man = await createMan(server, { photos: [{ moderation: 'pending' }] });

    await postDecision(moderator, 'photos', man.photoIds[0], { decision: 'suspend' });

    const [photo] = (await getAccountAfterSignIn(man)).photos;
    assert.deepEqual([photo.moderation, photo.rejectReason], ['rejected', 'other']);
  });

  it('applies to an account that the subject creates later', async () => {
    const man = await createMan(server);
    await man.http.delete('/me');

    await suspendMember(server, moderator, man);

    assert.equal((await getAccountAfterSignIn(man)).user.status, 'suspended');
  });

  it('applies to the account that replaced a deleted one', async () => {
    const man = await createMan(server);
    await man.http.delete('/me');
    const newAccount = await signInMember(server, man.subject);

    await suspendMember(server, moderator, man);

    assert.equal((await newAccount.http.get('/me')).status, 401);
    assert.equal((await getAccountAfterSignIn(man)).user.status, 'suspended');
  });

  it('applies to an account that the subject creates before the suspension commits', async () => {
    const man = await createMan(server);
    await man.http.delete('/me');
    const lock = await lockTable(server, 'moderation_decisions');
    const suspension = suspendMember(server, moderator, man);
    await lock.waitForBlockedStatement('moderation_decisions');

    const signIn = signInMember(server, man.subject);
    await Promise.race([signIn, lock.waitForBlockedStatement('subject_hash')]);
    await Promise.all([lock.releaseLock(), suspension, signIn]);

    assert.equal((await getAccountAfterSignIn(man)).user.status, 'suspended');
  });

  it('adds the member to the list of suspensions', async () => {
    const man = await createSuspendedMan();

    const suspensions = await getAllPages(moderator, '/moderation/suspensions', 'suspensions');

    const [{ userId, firstName, reason }] = suspensions;
    assert.deepEqual([userId, firstName, reason], [man.userId, 'Yusuf', 'scam']);
  });

  it('lists a member who deletes the account and returns once, with the same details', async () => {
    const man = await createSuspendedMan();
    const listSuspensions = () => getAllPages(moderator, '/moderation/suspensions', 'suspensions');
    const [ownRow, ...otherRows] = await listSuspensions();
    await (await signInMember(server, man.subject)).http.delete('/me');

    const { userId } = await signInMember(server, man.subject);

    assert.deepEqual(await listSuspensions(), [{ ...ownRow, userId }, ...otherRows]);
  });
});

describe('reinstatement', () => {
  it('shows the profile again', async () => {
    const man = await createSuspendedMan();

    await reinstateMember(moderator, man);

    assert.equal((await moderator.http.get(`/profiles/${man.userId}`)).status, 200);
  });

  it("of a deleted account lets the subject's new account start onboarding", async () => {
    const man = await createMan(server);
    await man.http.delete('/me');
    await suspendMember(server, moderator, man);
    await signInMember(server, man.subject);

    await reinstateMember(moderator, man);

    assert.equal((await getAccountAfterSignIn(man)).user.status, 'onboarding');
  });

  it('follows the suspension in the audit log', async () => {
    const man = await createSuspendedMan();

    await reinstateMember(moderator, man);

    const entries = await server.database.queryRows(
      'SELECT decision FROM moderation_decisions WHERE user_id = $1 ORDER BY created_at',
      [man.userId],
    );
    assert.deepEqual(entries, [{ decision: 'suspend' }, { decision: 'reinstate' }]);
  });

  it('returns 404 for a member who is not suspended', async () => {
    assert.equal((await reinstateMember(moderator, await createMan(server))).status, 404);
  });
});
