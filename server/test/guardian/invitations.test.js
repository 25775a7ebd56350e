import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { getAccount } from '../support/clients.js';
import { findColumnsContaining, listAllColumns } from '../support/databaseCatalogue.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import { createMatchedPair, createWoman, signInMember } from '../support/factories.js';
import {
  connectGuardian,
  createSharedChat,
  getSharedChats,
  inviteGuardian,
  postGuardianship,
  recordEvents,
  shareChat,
  unshareChat,
} from '../support/guardian.js';
import { startTestServer } from '../support/startTestServer.js';

const INVALID_CODE_BODY = {
  error: { code: 'invitation_invalid', message: 'code is wrong, used or expired' },
};

const server = await startTestServer();
after(() => server.close());

async function createInvitation() {
  const [member, guardian] = await Promise.all([createWoman(server), signInMember(server)]);
  return { member, guardian, code: await inviteGuardian(member) };
}

async function createPendingRequest() {
  const invitation = await createInvitation();
  await postGuardianship(invitation.guardian, invitation.code);
  return invitation;
}

describe('POST /me/guardian/invitation', () => {
  it('returns ten unambiguous characters', async () => {
    assert.match((await createInvitation()).code, /^[2-9A-HJKMNP-Z]{10}$/);
  });

  it('stores the code in no column', async () => {
    const { code } = await createPendingRequest();

    const columns = await listAllColumns(server.database);

    assert.deepEqual(await findColumnsContaining(server.database, columns, [code]), []);
  });

  it('is a 409 before a relationship is saved', async () => {
    const response = await (await createWoman(server)).http.post('/me/guardian/invitation');

    assert.deepEqual([response.status, response.data.error.code], [409, 'guardian_required']);
  });

  it('is a 409 while a guardian is confirmed', async () => {
    const { woman } = await createSharedChat(server);

    const { status, data } = await woman.http.post('/me/guardian/invitation');

    assert.deepEqual([status, data.error.code], [409, 'guardian_already_confirmed']);
  });

  it("gives the next guardian none of the previous one's chats", async () => {
    const { woman } = await createSharedChat(server);
    const nextGuardian = await signInMember(server);
    await woman.http.delete('/me/guardian');

    await connectGuardian(woman, nextGuardian);

    assert.deepEqual(await getSharedChats(nextGuardian), []);
  });
});

describe('POST /guardianships', () => {
  it('ignores case, spaces and hyphens', async () => {
    const { guardian, code } = await createInvitation();
    const typedCode = ` ${code.slice(0, 3)} ${code.slice(3, 5)}\u2011${code.slice(5)}-`;

    assert.equal((await postGuardianship(guardian, typedCode.toLowerCase())).status, 201);
  });

  for (const [title, invalidateCode] of [
    ['used', async ({ code }) => postGuardianship(await signInMember(server), code)],
    ['48 hours old', () => server.clock.advanceTime({ hours: 48 })],
    ['replaced', ({ member }) => member.http.post('/me/guardian/invitation')],
    ['cancelled', ({ member }) => member.http.delete('/me/guardian/invitation')],
    ['of removed details', ({ member }) => member.http.delete('/me/guardian')],
    ['of a deleted account', ({ member }) => member.http.delete('/me')],
  ]) {
    it(`refuses a code that is ${title}`, async () => {
      const invitation = await createInvitation();
      await invalidateCode(invitation);

      const response = await postGuardianship(invitation.guardian, invitation.code);

      assert.deepEqual(response.data, INVALID_CODE_BODY);
    });
  }

  it("refuses the member's own code", async () => {
    const { member, code } = await createInvitation();

    assert.deepEqual((await postGuardianship(member, code)).data, INVALID_CODE_BODY);
  });

  it('refuses even the right code after ten wrong ones in a minute', async () => {
    const { guardian, code } = await createInvitation();
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
      assert.deepEqual((await postGuardianship(guardian, 'ABCDE23456')).data, INVALID_CODE_BODY);
    }

    assert.equal((await postGuardianship(guardian, code)).status, 429);
  });

  it('requires the terms', async () => {
    const { guardian, code } = await createInvitation();

    const response = await postGuardianship(guardian, code, { hasAcceptedTerms: false });

    assert.deepEqual(response.data.error.fields, { hasAcceptedTerms: 'must_accept' });
  });

  it('accepts one of two accounts that send the code at once', async () => {
    const { guardian, code } = await createInvitation();
    const accounts = [guardian, await signInMember(server)];

    const responses = await Promise.all(accounts.map(account => postGuardianship(account, code)));

    assert.deepEqual(responses.map(response => response.status).sort(), [201, 400]);
  });

  it('succeeds again when its response was lost', async () => {
    const { guardian, code } = await createPendingRequest();

    const response = await postGuardianship(guardian, code);

    assert.deepEqual([response.status, response.data.guardianships.length], [201, 1]);
  });

  it('notifies the member', async () => {
    const { member, guardian, code } = await createInvitation();
    const { takeEvents } = await recordEvents(server, member);

    await postGuardianship(guardian, code);

    const { 'notification:new': notification } = Object.fromEntries(await takeEvents());
    assert.equal(notification.type, 'guardian_request');
  });
});

describe('an unconfirmed guardian', () => {
  it("does not get the member's name", async () => {
    const { guardian } = await createPendingRequest();

    assert.equal((await getAccount(guardian)).guardianships[0].member, null);
  });

  it('cannot be added to a chat', async () => {
    const { woman, matchId } = await createMatchedPair(server);
    await postGuardianship(await signInMember(server), await inviteGuardian(woman));

    assert.equal((await shareChat(woman, matchId)).data.error.code, 'guardian_required');
  });

  it('is declined by DELETE /me/guardian/invitation', async () => {
    const { member, guardian } = await createPendingRequest();

    await member.http.delete('/me/guardian/invitation');

    assert.deepEqual((await getAccount(guardian)).guardianships, []);
  });

  it("gets the member's name once confirmed", async () => {
    const { member, guardian } = await createPendingRequest();

    await member.http.post('/me/guardian/confirmation');

    const [guardianship] = (await getAccount(guardian)).guardianships;
    assert.deepEqual(guardianship.member, { userId: member.userId, firstName: 'Salma' });
  });

  it('is not confirmed by the id of an earlier request', async () => {
    const { member } = await createPendingRequest();
    const guardianshipId = (await getAccount(member)).guardian.guardianship.id;
    await postGuardianship(await signInMember(server), await inviteGuardian(member));

    const response = await member.http.post('/me/guardian/confirmation', { guardianshipId });

    assert.equal(response.status, 404);
  });
});

describe('the export', () => {
  async function exportAccount(account) {
    await createReadyExport(server, account);
    return downloadExportEntries(account);
  }

  it("has the member's guardian and shared chats", async () => {
    const { woman, matchId } = await createSharedChat(server);

    const { firstName, phoneNumber, sharedChats } = (await exportAccount(woman))['guardian.json'];

    assert.deepEqual(
      [firstName, phoneNumber, sharedChats[0].matchId],
      ['Ahmed', '+33 6 39 98 12 34', matchId],
    );
  });

  it('has the time at which the guardian was removed from a chat', async () => {
    const { woman, matchId } = await createSharedChat(server);
    await unshareChat(woman, matchId);

    const [{ createdAt, endedAt }] = (await exportAccount(woman))['guardian.json'].sharedChats;

    assert.ok(endedAt >= createdAt, `endedAt must follow ${createdAt}, received ${endedAt}`);
  });

  it("has the guardian's own name, and nothing of the chat", async () => {
    const { guardian, matchId } = await createSharedChat(server);

    const entries = await exportAccount(guardian);

    assert.equal(entries['guardianships.json'][0].firstName, 'Ahmed');
    assert.doesNotMatch(JSON.stringify(entries), new RegExp(`${matchId}|Yusuf`));
  });
});
