import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { connectSocket, getAccount, waitForEvent } from '../support/clients.js';
import { createMan, createMatchedPair, createWoman, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

describe('DELETE /me', () => {
  it('hides the profile at once', async () => {
    const member = await createWoman(server);
    const viewer = await createMan(server);

    await member.http.delete('/me');

    assert.equal((await viewer.http.get(`/profiles/${member.userId}`)).status, 404);
  });

  it("ends the access token of the member's other phone", async () => {
    const member = await createWoman(server);
    const otherPhone = await signInMember(server, member.subject);

    await member.http.delete('/me');

    assert.equal((await otherPhone.http.get('/me')).status, 401);
  });

  it('ends the refresh token', async () => {
    const { http, refreshToken } = await createWoman(server);

    await http.delete('/me');

    assert.equal((await server.http.post('/auth/refresh', { refreshToken })).status, 401);
  });

  it('refuses a refresh with account_deleted, also after the access token expired', async () => {
    const { http, refreshToken, getAccessToken } = await createWoman(server);
    const accessToken = await getAccessToken();
    await http.delete('/me');
    server.clock.advanceTime({ days: 1 });

    const response = await server.http.post('/auth/refresh', { refreshToken, accessToken });

    assert.equal(response.data.error.code, 'account_deleted');
  });

  for (const [description, changeToken] of [
    ['no access token', () => undefined],
    ['an access token with a wrong signature', token => token.replace(/[^.]+$/, 'AAAA')],
  ]) {
    it(`does not reveal the deletion to a refresh with ${description}`, async () => {
      const { http, refreshToken, getAccessToken } = await createWoman(server);
      const accessToken = changeToken(await getAccessToken());
      await http.delete('/me');

      const response = await server.http.post('/auth/refresh', { refreshToken, accessToken });

      assert.equal(response.data.error.code, 'refresh_token_invalid');
    });
  }

  it('is not reported for an account that has only signed out', async () => {
    const { refreshToken, getAccessToken } = await createWoman(server);
    const accessToken = await getAccessToken();
    await server.http.delete('/auth/session', { data: { refreshToken } });

    const response = await server.http.post('/auth/refresh', { refreshToken, accessToken });

    assert.equal(response.data.error.code, 'refresh_token_invalid');
  });

  it("closes the member's socket", async () => {
    const member = await createWoman(server);
    const disconnection = waitForEvent(await connectSocket(server, member), 'disconnect');

    await member.http.delete('/me');

    assert.equal(await disconnection, 'io server disconnect');
  });

  it("ends the match on the partner's phone", async () => {
    const { woman, man, matchId } = await createMatchedPair(server);
    const matchEnded = waitForEvent(await connectSocket(server, man), 'match:ended');

    await woman.http.delete('/me');

    assert.deepEqual(await matchEnded, { matchId, userId: woman.userId });
  });

  it('accepts the deletions of both members of a match in parallel', async () => {
    const { woman, man } = await createMatchedPair(server);

    const responses = await Promise.all([woman.http.delete('/me'), man.http.delete('/me')]);

    assert.deepEqual(
      responses.map(response => response.status),
      [204, 204],
    );
  });

  for (const status of ['onboarding', 'suspended']) {
    it(`returns 204 to a member whose status is ${status}`, async () => {
      const member = await createMan(server, { user: { status } });

      assert.equal((await member.http.delete('/me')).status, 204);
    });
  }

  it('lets the same subject start an empty account', async () => {
    const member = await createWoman(server);
    await member.http.delete('/me');

    const newMember = await signInMember(server, member.subject);

    const { user, profile, photos } = await getAccount(newMember);
    assert.deepEqual([user.status, profile.firstName, photos], ['onboarding', null, []]);
  });
});
