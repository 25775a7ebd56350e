import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { getAccount } from '../support/clients.js';
import { createMembers, createQuotaUsage, postSwipe } from '../support/discoveryRequests.js';
import { createMan, createWoman, PREMIUM_USER } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
beforeEach(() => server.clock.setTime('2027-03-10T18:00:00Z'));
after(() => server.close());

const women = await createMembers(server, createWoman, 60);

async function createManWithUsage(usage, user) {
  const man = await createMan(server, { user });
  await createQuotaUsage(server, man, usage);
  return man;
}

/** Swipes on each of `candidates` until one is refused, and resolves to the accepted count. */
async function countAcceptedSwipes(man, candidates, action) {
  let acceptedCount = 0;
  for (const candidate of candidates) {
    if ((await postSwipe(man, candidate, action)).status !== 200) {
      break;
    }
    acceptedCount += 1;
  }
  return acceptedCount;
}

describe('discovery quota', () => {
  for (const action of ['like', 'pass', 'superlike']) {
    it(`counts a ${action} as one discovery`, async () => {
      const response = await postSwipe(await createMan(server), women[0], action);

      assert.equal(response.data.quota.discoveriesRemaining, 24);
    });
  }

  it('accepts the 25th swipe', async () => {
    const man = await createManWithUsage({ discoveriesUsed: 24 });

    const response = await postSwipe(man, women[0]);

    assert.deepEqual([response.status, response.data.quota.discoveriesRemaining], [200, 0]);
  });

  it('returns 429 for the 26th swipe', async () => {
    const man = await createManWithUsage({ discoveriesUsed: 25 });

    const { status, data } = await postSwipe(man, women[0]);

    assert.deepEqual([status, data.error.code], [429, 'discovery_quota_exceeded']);
  });

  it('does not store a refused swipe', async () => {
    const man = await createManWithUsage({ discoveriesUsed: 25 });

    await postSwipe(man, women[0]);

    const { data: profile } = await man.http.get(`/profiles/${women[0].userId}`);
    assert.equal(profile.viewerAction, null);
  });

  it('accepts a repeat of the 25th swipe without counting it', async () => {
    const man = await createManWithUsage({ discoveriesUsed: 24 });
    await postSwipe(man, women[0]);

    const response = await postSwipe(man, women[0]);

    assert.deepEqual([response.status, response.data.quota.discoveriesUsed], [200, 25]);
  });

  it('is unlimited with Premium', async () => {
    const man = await createManWithUsage({ discoveriesUsed: 500 }, PREMIUM_USER);

    const response = await postSwipe(man, women[0]);

    assert.deepEqual([response.status, response.data.quota.discoveriesRemaining], [200, null]);
  });

  it('applies again when Premium lapses in the middle of a day', async () => {
    const man = await createManWithUsage(
      { discoveriesUsed: 40 },
      { isPremium: true, premiumUntil: '2027-03-10T19:00:00Z' },
    );
    server.clock.advanceTime({ hours: 2 });

    const response = await postSwipe(man, women[0]);

    assert.equal(response.data.error?.code, 'discovery_quota_exceeded');
  });
});

describe('Super Like quota', () => {
  it('is 1 a day for a free member', async () => {
    const man = await createMan(server);

    assert.equal(await countAcceptedSwipes(man, women, 'superlike'), 1);
  });

  it('is 5 a day with Premium', async () => {
    const man = await createMan(server, { user: PREMIUM_USER });

    assert.equal(await countAcceptedSwipes(man, women, 'superlike'), 5);
  });

  it('refuses a Super Like without using a discovery', async () => {
    const man = await createManWithUsage({ discoveriesUsed: 1, superLikesUsed: 1 });

    const response = await postSwipe(man, women[0], 'superlike');

    assert.equal(response.data.error.code, 'super_like_quota_exceeded');
    assert.equal((await getAccount(man)).quota.discoveriesUsed, 1);
  });
});

describe('quota reset', () => {
  for (const [description, timeZone, dateLocal, midnight] of [
    ['in Paris', 'Europe/Paris', '2027-03-10', '2027-03-10T23:00:00.000Z'],
    ['in Toronto', 'America/Toronto', '2027-03-10', '2027-03-11T05:00:00.000Z'],
    ['in Jakarta', 'Asia/Jakarta', '2027-03-10', '2027-03-10T17:00:00.000Z'],
    ['after a 23-hour day', 'Europe/Paris', '2027-03-28', '2027-03-28T22:00:00.000Z'],
    ['after a 25-hour day', 'America/Toronto', '2027-11-07', '2027-11-08T05:00:00.000Z'],
    ['when the clocks skip midnight', 'Asia/Beirut', '2027-03-27', '2027-03-27T22:00:00.000Z'],
  ]) {
    const usage = { dateLocal, discoveriesUsed: 25, superLikesUsed: 1 };

    it(`has a resetsAt of local midnight ${description}`, async () => {
      const man = await createManWithUsage(usage, { timeZone });
      server.clock.setTime(new Date(midnight) - 60_000);

      const { quota } = await getAccount(man);

      assert.equal(quota.resetsAt, midnight);
    });

    it(`does not happen a minute before local midnight ${description}`, async () => {
      const man = await createManWithUsage(usage, { timeZone });
      server.clock.setTime(new Date(midnight) - 60_000);

      const response = await postSwipe(man, women[0], 'superlike');

      assert.equal(response.status, 429);
    });

    it(`happens at local midnight ${description}`, async () => {
      const man = await createManWithUsage(usage, { timeZone });
      server.clock.setTime(midnight);

      const response = await postSwipe(man, women[0], 'superlike');

      assert.equal(response.status, 200);
    });
  }

  it('has a resetsAt 23 hours ahead at the start of a 23-hour day', async () => {
    server.clock.setTime('2027-03-27T23:00:00Z');
    const man = await createMan(server);

    const { quota } = (await man.http.get('/discovery')).data;

    assert.equal(quota.resetsAt, '2027-03-28T22:00:00.000Z');
  });
});

describe('change of time zone', () => {
  it('keeps the usage when the date is the same', async () => {
    const man = await createManWithUsage({ discoveriesUsed: 25 });

    await man.http.patch('/me', { timeZone: 'America/Toronto' });

    assert.equal((await postSwipe(man, women[0])).status, 429);
  });

  it('keeps the later date after a return to the earlier zone', async () => {
    const man = await createManWithUsage({ discoveriesUsed: 25 });
    await man.http.patch('/me', { timeZone: 'Asia/Jakarta' });
    await postSwipe(man, women[0]);

    const { quota } = (await man.http.patch('/me', { timeZone: 'Europe/Paris' })).data;

    assert.deepEqual([quota.discoveriesUsed, quota.resetsAt], [1, '2027-03-11T23:00:00.000Z']);
  });

  it('does not open an earlier date after the quota is used', async () => {
    server.clock.setTime('2027-03-10T10:30:00Z');
    const man = await createManWithUsage({ discoveriesUsed: 25 });

    await man.http.patch('/me', { timeZone: 'Pacific/Pago_Pago' });

    assert.equal((await postSwipe(man, women[0])).status, 429);
  });

  it('does not open an earlier date before the first swipe of the day', async () => {
    server.clock.setTime('2027-03-10T10:30:00Z');
    const man = await createMan(server);
    await man.http.patch('/me', { timeZone: 'Pacific/Pago_Pago' });
    await postSwipe(man, women[0]);

    const { data } = await man.http.patch('/me', { timeZone: 'Europe/Paris' });

    assert.equal(data.quota.discoveriesRemaining, 24);
  });

  it('has a resetsAt at the end of the kept date in the new zone', async () => {
    server.clock.setTime('2027-03-10T02:00:00Z');
    const man = await createMan(server);

    const { data } = await man.http.patch('/me', { timeZone: 'America/Toronto' });

    assert.equal(data.quota.resetsAt, '2027-03-11T05:00:00.000Z');
  });

  it('does not keep the date of the default zone during onboarding', async () => {
    server.clock.setTime('2027-03-10T02:00:00Z');
    const man = await createMan(server, { user: { status: 'onboarding', timeZone: 'UTC' } });

    const { data } = await man.http.patch('/me', { timeZone: 'America/Toronto' });

    assert.equal(data.quota.resetsAt, '2027-03-10T05:00:00.000Z');
  });

  it('counts a swipe on the later date in a zone that is a day ahead', async () => {
    const man = await createMan(server, { user: { timeZone: 'Asia/Jakarta' } });
    await postSwipe(man, women[0]);
    await man.http.patch('/me', { timeZone: 'Europe/Paris' });

    server.clock.advanceTime({ days: 1 });

    assert.equal((await getAccount(man)).quota.discoveriesRemaining, 24);
  });

  it('allows 25 swipes for each date, for any number of time zone changes', async () => {
    const man = await createMan(server);
    const timeZones = ['Europe/Paris', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Jakarta'];
    const candidates = [...women];
    const acceptedCounts = [];

    for (const timeZone of timeZones) {
      await man.http.patch('/me', { timeZone });
      acceptedCounts.push(await countAcceptedSwipes(man, candidates));
      candidates.splice(0, acceptedCounts.at(-1));
    }

    assert.deepEqual(acceptedCounts, [25, 25, 0, 0]);
  });
});
