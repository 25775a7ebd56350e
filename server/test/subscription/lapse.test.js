import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { CHECK_RENEWALS_JOB } from '../../src/features/subscription/renewals.js';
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
    exclusionFilters: ['smoking'],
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

/** Returns a fetchSubscription that reports `expiresAt` for the subscription of `userId`. */
function createStoreAnswer({ userId }, expiresAt) {
  return async id => ({ id, accountId: userId, expiresAt: new Date(expiresAt) });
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
      exclusionFilters: ['smoking'],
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
    const fetchRenewal = createStoreAnswer(member, '2030-04-12T12:00:00Z');
    testContext.mock.method(receiptVerifier, 'fetchSubscription', fetchRenewal);

    const { user, preferences } = await getAccount(member);

    assert.equal(user.premiumUntil, '2030-04-12T12:00:00.000Z');
    assert.deepEqual(preferences.origins, ['SN']);
  });
});

describe('a store that does not respond at renewal', () => {
  const failRequest = unavailableReceiptVerifier.fetchSubscription;
  const runRetryJob = ({ userId }) => CHECK_RENEWALS_JOB.handleJob(server.context, { userId });

  /** Resolves to a member whose first check has failed, and to the mock of the store's request. */
  async function startGracePeriod(testContext) {
    const member = await createExpiredMember();
    const { mock } = testContext.mock.method(receiptVerifier, 'fetchSubscription', failRequest);
    await getAccount(member);
    return { member, storeMock: mock };
  }

  it('leaves Premium and the filters for 24 hours', async testContext => {
    const { member } = await startGracePeriod(testContext);
    server.clock.advanceTime({ hours: 23, minutes: 59 });

    const { user, preferences } = await getAccount(member);

    assert.deepEqual([user.isPremium, preferences.origins], [true, ['SN']]);
  });

  it('ends Premium after 24 hours', async testContext => {
    const { member } = await startGracePeriod(testContext);
    server.clock.advanceTime({ hours: 24, minutes: 1 });

    assert.equal((await getAccount(member)).user.isPremium, false);
  });

  it('leaves Premium to a member who returns a week after the expiry', async testContext => {
    const member = await createExpiredMember();
    testContext.mock.method(receiptVerifier, 'fetchSubscription', failRequest);
    server.clock.advanceTime({ days: 7 });

    assert.equal((await getAccount(member)).user.isPremium, true);
  });

  it('does not block Discover and Chats when it hangs', async testContext => {
    const { http, getAccessToken } = await createExpiredMember();
    await getAccessToken();
    testContext.mock.method(receiptVerifier, 'fetchSubscription', () => new Promise(() => {}));

    const [discovery, matches] = await Promise.all([http.get('/discovery'), http.get('/matches')]);

    assert.deepEqual([discovery.status, matches.status], [200, 200]);
  });

  it('is not asked again by later requests', async testContext => {
    const { member, storeMock } = await startGracePeriod(testContext);

    await member.http.get('/discovery');

    assert.equal(storeMock.callCount(), 1);
  });

  it('causes one retry job for parallel requests', async testContext => {
    const member = await createExpiredMember();
    await member.getAccessToken();
    testContext.mock.method(receiptVerifier, 'fetchSubscription', failRequest);

    await Promise.all([getAccount(member), getAccount(member), getAccount(member)]);

    const statement = `SELECT name, retry_delay, retry_backoff, retry_limit
                       FROM pgboss.job
                       WHERE data ->> 'userId' = $1`;
    const jobs = await server.database.queryRows(statement, [member.userId]);
    assert.deepEqual(jobs, [
      { name: 'check-renewals', retryDelay: 300, retryBackoff: false, retryLimit: 300 },
    ]);
  });

  it('fails the retry job, so that the queue runs it again', async testContext => {
    const { member } = await startGracePeriod(testContext);

    await assert.rejects(runRetryJob(member), /The store did not answer/);
  });

  it('extends Premium when the retry job finds a renewal', async testContext => {
    const { member, storeMock } = await startGracePeriod(testContext);
    storeMock.mockImplementation(createStoreAnswer(member, '2030-04-12T12:00:00Z'));

    await runRetryJob(member);

    assert.equal((await getAccount(member)).user.premiumUntil, '2030-04-12T12:00:00.000Z');
  });

  it('ends Premium when the retry job finds a lapse', async testContext => {
    const { member, storeMock } = await startGracePeriod(testContext);
    storeMock.mockImplementation(createStoreAnswer(member, '2030-03-12T12:00:00Z'));

    await runRetryJob(member);

    const { user, preferences } = await getAccount(member);
    assert.deepEqual([user.isPremium, preferences.origins], [false, []]);
  });

  it('ends Premium when the app uploads the lapsed receipt', async testContext => {
    const { member } = await startGracePeriod(testContext);

    const response = await uploadReceipt(member, createReceipt(member, '2030-03-12T12:00:00Z'));

    assert.equal(response.data.user.isPremium, false);
  });

  it('keeps a renewal that was uploaded during the check', async testContext => {
    const { member, storeMock } = await startGracePeriod(testContext);
    storeMock.mockImplementation(async () => {
      await uploadReceipt(member, createReceipt(member, '2030-04-12T12:00:00Z'));
      return null;
    });

    await runRetryJob(member);

    assert.equal((await getAccount(member)).user.premiumUntil, '2030-04-12T12:00:00.000Z');
  });
});
