import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { accountChangesSchema } from '@wiama/common/schemas/account.js';
import fc from 'fast-check';
import { connectSocket, getAccount, waitForEvent } from '../support/clients.js';
import { createWoman, signInMember } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { startUpgradedServer } from '../support/startUpgradedServer.js';

const server = await startTestServer();
after(() => server.close());

describe('PATCH /me', () => {
  it('stores the locale and the time zone', async () => {
    const member = await createWoman(server);

    await member.http.patch('/me', { locale: 'fr', timeZone: 'America/Toronto' });

    const { user } = await getAccount(member);
    assert.deepEqual([user.locale, user.timeZone], ['fr', 'America/Toronto']);
  });

  it('stores a time zone in its standard letter case', async () => {
    const member = await createWoman(server);

    const response = await member.http.patch('/me', { timeZone: 'aFRICA/algiers' });

    assert.equal(response.data.user.timeZone, 'Africa/Algiers');
  });

  it('keeps the notification switch that the request omits', async () => {
    const member = await createWoman(server, { user: { notifiesMatches: false } });

    const response = await member.http.patch('/me', { notifications: { messages: false } });

    assert.deepEqual(response.data.user.notifications, {
      matches: false,
      messages: false,
      likes: true,
    });
  });

  it('reads a JSON body with another Content-Type', async () => {
    const member = await createWoman(server);

    const response = await member.http.patch('/me', '{"isIncognito": true}', {
      headers: { 'Content-Type': 'text/plain' },
    });

    assert.equal(response.data.user.isIncognito, true);
  });

  it('returns 400 for a form body', async () => {
    const member = await createWoman(server);

    const response = await member.http.patch('/me', new URLSearchParams({ isIncognito: true }));

    assert.deepEqual([response.status, response.data.error?.code], [400, 'malformed_request']);
  });

  it('returns 400 naming an unknown time zone', async () => {
    const member = await createWoman(server);

    const response = await member.http.patch('/me', { timeZone: 'Europe/Atlantis' });

    assert.equal(response.status, 400);
    assert.deepEqual(response.data.error.fields, { timeZone: 'invalid' });
  });

  it('ignores role, status and isPremium', async () => {
    const member = await signInMember(server);

    const response = await member.http.patch('/me', {
      role: 'moderator',
      status: 'active',
      isPremium: true,
    });

    const { role, status, isPremium } = response.data.user;
    assert.deepEqual([role, status, isPremium], ['member', 'onboarding', false]);
  });

  it("emits account:changed to the member's other phone", async () => {
    const member = await createWoman(server);
    const otherSocket = await connectSocket(server, await signInMember(server, member.subject));
    const accountChanged = waitForEvent(otherSocket, 'account:changed');

    await member.http.patch('/me', { isPaused: true });

    assert.deepEqual(await accountChanged, {});
  });
});

describe('timeZone', () => {
  // Intl knows the last five under other names, which phones and the cities table do not use.
  const timeZones = [
    'UTC',
    'Africa/Dar_es_Salaam',
    'America/Port-au-Prince',
    'Etc/GMT+5',
    'GMT',
    'Europe/Kyiv',
    'Asia/Kolkata',
    'Asia/Ho_Chi_Minh',
    'America/Argentina/Buenos_Aires',
  ];

  it('has one spelling in any letter case', () => {
    const spellings = fc
      .constantFrom(...timeZones)
      .chain(timeZone => fc.tuple(fc.constant(timeZone), fc.mixedCase(fc.constant(timeZone))));
    const property = fc.property(spellings, ([expectedTimeZone, timeZone]) => {
      assert.equal(accountChangesSchema.validateSync({ timeZone }).timeZone, expectedTimeZone);
    });

    fc.assert(property, { seed: 1 });
  });

  it('gets its standard letter case in the upgrade from 1.0.0', async test => {
    const statements = ["UPDATE public.users SET time_zone = 'eUROPE/paris'"];
    const upgradedServer = await startUpgradedServer({ statements });
    test.after(() => upgradedServer.close());

    const { user } = await getAccount(await upgradedServer.resumeSession('salma'));

    assert.equal(user.timeZone, 'Europe/Paris');
  });

  it('cannot be an offset, which newer Node versions accept in many spellings', () => {
    assert.equal(accountChangesSchema.isValidSync({ timeZone: '+01:00' }), false);
  });
});
