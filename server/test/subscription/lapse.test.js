import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { unavailableReceiptVerifier } from '../../src/features/subscription/unavailableReceiptVerifier.js';
import { getAccount } from '../support/clients.js';
import { createSwipe, createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { createManWithUsage, createReceipt, swipeOnNewWoman, uploadReceipt } from './support.js';

const server = await startTestServer();
const { receiptVerifier } = server.context;
after(() => server.close());

/** Creates a member whose Premium, with advanced filters, expired a minute ago at 12:00 UTC. */
async function createExpiredMember(usage) {
  const member = await createManWithUsage(server, usage);
  await uploadReceipt(member, createReceipt(member, '2030-03-12T12:00:00Z'));
  await member.http.patch('/me/preferences', {
    ageMin: 25,
    practiceLevels: [5],
    familyStatuses: ['widowed'],
    origins: ['SN'],
    languages: ['wo'],
    educations: ['doctorate'],
    useSoftFilters: true,
  });
  server.clock.setTime('2030-03-12T12:01:00Z');
  return member;
}

describe('a lapse in the middle of a day', () => {
  it('still allows swipe 31 a minute before the expiry', async () => {
    const member = await createExpiredMember({ discoveriesUsed: 30 });
    server.clock.setTime('2030-03-12T11:59:00Z');

    const response = await swipeOnNewWoman(server, member, 'like');

    assert.equal(response.data.quota.discoveriesUsed, 31);
  });

  it('refuses swipe 31 as the first action after the expiry', async () => {
    const member = await createExpiredMember({ discoveriesUsed: 30 });

    const response = await swipeOnNewWoman(server, member, 'like');

    assert.equal(response.data.error.code, 'discovery_quota_exceeded');
  });

  it("counts that day's Premium swipes against the free limits", async () => {
    const member = await createExpiredMember({ discoveriesUsed: 10, superLikesUsed: 3 });

    const { quota } = await getAccount(member);

    assert.deepEqual([quota.discoveriesRemaining, quota.superLikesRemaining], [15, 0]);
  });

  it('clears the advanced filters and keeps the free ones', async () => {
    const member = await createExpiredMember();

    const { preferences } = await getAccount(member);

    assert.deepEqual(preferences, {
      ageMin: 25,
      ageMax: 99,
      maxDistanceKm: 50,
      practiceLevels: [],
      familyStatuses: [],
      origins: [],
      languages: [],
      educations: [],
      useSoftFilters: false,
    });
  });

  it('hides the senders of likes', async () => {
    const member = await createExpiredMember();
    await createSwipe(server, await createWoman(server), member);

    const response = await member.http.get('/likes');

    assert.deepEqual([response.data.likeCount, response.data.profiles], [1, []]);
  });

  it('keeps Premium and the filters when the store reports a renewal', async testContext => {
    const member = await createExpiredMember();
    testContext.mock.method(receiptVerifier, 'fetchSubscription', async id => ({
      id,
      accountId: member.userId,
      expiresAt: new Date('2030-04-12T12:00:00Z'),
    }));

    const { user, preferences } = await getAccount(member);

    assert.equal(user.premiumUntil, '2030-04-12T12:00:00.000Z');
    assert.deepEqual(preferences.origins, ['SN']);
  });

  it('revokes Premium when the store cannot be reached', async testContext => {
    const member = await createExpiredMember();
    const { fetchSubscription } = unavailableReceiptVerifier;
    testContext.mock.method(receiptVerifier, 'fetchSubscription', fetchSubscription);

    const { user } = await getAccount(member);

    assert.equal(user.isPremium, false);
  });
});
