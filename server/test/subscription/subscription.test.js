import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { checkRenewals } from '../../src/features/subscription/renewals.js';
import { grantPremium } from '../../src/features/subscription/service.js';
import { unavailableReceiptVerifier } from '../../src/features/subscription/unavailableReceiptVerifier.js';
import { connectSocket, getAccount, waitForEvent } from '../support/clients.js';
import { createMan } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';
import { createManWithUsage, createReceipt, swipeOnNewWoman, uploadReceipt } from './support.js';

const server = await startTestServer();
const { receiptVerifier } = server.context;
after(() => server.close());

describe('PUT /me/subscription', () => {
  it("grants Premium until the verified receipt's expiry", async () => {
    const member = await createMan(server);

    const response = await uploadReceipt(member, createReceipt(member, '2099-05-01T10:00:00Z'));

    const { isPremium, premiumUntil } = response.data.user;
    assert.deepEqual([isPremium, premiumUntil], [true, '2099-05-01T10:00:00.000Z']);
  });

  it('removes the discovery limit for the rest of the day', async () => {
    const member = await createManWithUsage(server, { discoveriesUsed: 25 });
    await uploadReceipt(member, 'dev:premium');

    const response = await swipeOnNewWoman(server, member, 'like');

    assert.equal(response.data.quota.discoveriesUsed, 26);
  });

  it('returns 400 for a receipt that the verifier refuses', async () => {
    const member = await createMan(server);

    const response = await uploadReceipt(member, 'premium');

    assert.deepEqual([response.status, response.data.error.code], [400, 'receipt_invalid']);
  });

  it("refuses another account's receipt and grants neither account", async () => {
    const [buyer, otherMember] = [await createMan(server), await createMan(server)];

    const response = await uploadReceipt(otherMember, createReceipt(buyer, '2099-05-01'));

    assert.equal(response.data.error.code, 'receipt_invalid');
    assert.equal((await getAccount(otherMember)).user.isPremium, false);
    assert.equal((await getAccount(buyer)).user.isPremium, false);
  });

  it('revokes Premium and clears the filters for a lapsed receipt', async () => {
    const member = await createMan(server);
    await uploadReceipt(member, 'dev:premium');
    await member.http.patch('/me/preferences', { origins: ['SN'] });

    const { user, preferences } = (await uploadReceipt(member, 'dev:lapsed')).data;

    assert.deepEqual([user.isPremium, preferences.origins], [false, []]);
  });

  it('keeps Premium when the lapsed receipt is from a second store', async testContext => {
    const member = await createMan(server);
    await uploadReceipt(member, 'dev:premium');
    testContext.mock.method(receiptVerifier, 'verifyReceipt', async () => ({
      id: 'second-store-subscription',
      accountId: member.userId,
      expiresAt: new Date('2020-01-01'),
    }));

    const response = await uploadReceipt(member, 'second-store-receipt');

    assert.equal(response.data.user.isPremium, true);
  });

  it('emits account:changed', async () => {
    const member = await createMan(server);
    const accountChanged = waitForEvent(await connectSocket(server, member), 'account:changed');

    await uploadReceipt(member, 'dev:premium');

    assert.deepEqual(await accountChanged, {});
  });
});

describe('the production receipt verifier', () => {
  const receiptFactories = {
    'dev:premium': () => 'dev:premium',
    "the fake store's receipt": member => createReceipt(member, '2099-05-01'),
  };

  for (const [receiptName, createMemberReceipt] of Object.entries(receiptFactories)) {
    it(`refuses ${receiptName}`, async testContext => {
      const { verifyReceipt } = unavailableReceiptVerifier;
      testContext.mock.method(receiptVerifier, 'verifyReceipt', verifyReceipt);
      const member = await createMan(server);

      const response = await uploadReceipt(member, createMemberReceipt(member));

      assert.deepEqual([response.status, response.data.error.code], [503, 'billing_unavailable']);
      assert.equal((await getAccount(member)).user.isPremium, false);
    });
  }
});

describe('direct API calls by a free member', () => {
  const premiumFields = { isPremium: true, premiumUntil: '2099-01-01T00:00:00Z' };

  for (const route of ['/me', '/me/profile', '/me/preferences']) {
    it(`cannot set isPremium through PATCH ${route}`, async () => {
      const member = await createMan(server);

      const response = await member.http.patch(route, { ...premiumFields, user: premiumFields });

      assert.equal(response.data.user.isPremium, false);
    });
  }

  it('cannot set isPremium without a receipt', async () => {
    const member = await createMan(server);

    const response = await member.http.put('/me/subscription', premiumFields);

    assert.deepEqual(response.data.error.fields, { receipt: 'required' });
  });

  it('cannot exceed the discovery quota', async () => {
    const member = await createManWithUsage(server, { discoveriesUsed: 25 });

    const response = await swipeOnNewWoman(server, member, 'pass', premiumFields);

    assert.equal(response.data.error.code, 'discovery_quota_exceeded');
  });

  it('cannot exceed the Super Like quota', async () => {
    const member = await createManWithUsage(server, { discoveriesUsed: 1, superLikesUsed: 1 });

    const response = await swipeOnNewWoman(server, member, 'superlike', premiumFields);

    assert.equal(response.data.error.code, 'super_like_quota_exceeded');
  });
});

describe('grantPremium', () => {
  async function createGrantedMember(dayCount) {
    const member = await createManWithUsage(server, { discoveriesUsed: 25 });
    await grantPremium(server.context, member.userId, dayCount);
    await member.http.patch('/me/preferences', { origins: ['SN'] });
    return member;
  }

  async function getPremiumEndDate(member) {
    return (await getAccount(member)).user.premiumUntil?.slice(0, 10);
  }

  function removeBilling(testContext) {
    for (const [methodName, refuseRequest] of Object.entries(unavailableReceiptVerifier)) {
      testContext.mock.method(receiptVerifier, methodName, refuseRequest);
    }
  }

  it('removes the discovery limit without store billing', async testContext => {
    removeBilling(testContext);
    const member = await createGrantedMember(7);

    const response = await swipeOnNewWoman(server, member, 'like');

    assert.equal(response.data.quota.discoveriesUsed, 26);
  });

  it('ends after dayCount days, with no grace period', async testContext => {
    const member = await createGrantedMember(7);
    await uploadReceipt(member, 'dev:lapsed');
    removeBilling(testContext);
    server.clock.advanceTime({ days: 7, minutes: 1 });

    const { user, preferences } = await getAccount(member);

    assert.deepEqual([user.isPremium, preferences.origins], [false, []]);
  });

  it('survives the upload of a lapsed receipt, with the filters', async () => {
    const member = await createGrantedMember(7);

    const { user, preferences } = (await uploadReceipt(member, 'dev:lapsed')).data;

    assert.deepEqual([user.isPremium, preferences.origins], [true, ['SN']]);
  });

  it('survives the refund of a longer subscription', async () => {
    const member = await createGrantedMember(7);
    await uploadReceipt(member, 'dev:premium');

    await uploadReceipt(member, 'dev:lapsed');

    assert.equal(await getPremiumEndDate(member), '2030-03-19');
  });

  it('survives a store check that finds a lapse', async () => {
    const member = await createGrantedMember(7);
    await uploadReceipt(member, createReceipt(member, '2030-03-13'));
    server.clock.advanceTime({ days: 2 });

    await checkRenewals(server.context, member.userId);

    assert.equal(await getPremiumEndDate(member), '2030-03-19');
  });

  it('adds its days to an earlier grant', async () => {
    const member = await createGrantedMember(7);

    await grantPremium(server.context, member.userId, 3);

    assert.equal(await getPremiumEndDate(member), '2030-03-22');
  });

  it('adds its days to a paid period', async () => {
    const member = await createManWithUsage(server);
    await uploadReceipt(member, createReceipt(member, '2030-03-20T12:00:00Z'));

    await grantPremium(server.context, member.userId, 3);

    assert.equal(await getPremiumEndDate(member), '2030-03-23');
  });

  for (const dayCount of [0, 1.5, 3651, NaN]) {
    it(`refuses a dayCount of ${dayCount}`, async () => {
      const { userId } = await createMan(server);

      const grant = grantPremium(server.context, userId, dayCount);

      await assert.rejects(grant, { code: 'validation_failed' });
    });
  }

  it('refuses a deleted account', async () => {
    const member = await createMan(server);
    await member.http.delete('/me');

    await assert.rejects(grantPremium(server.context, member.userId, 7), { code: 'not_found' });
  });
});
