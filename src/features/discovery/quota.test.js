import { createQuota } from '../../../test/fixtures/discovery.js';
import { addQuotaUsage, findQuotaErrorCode, selectLatestQuota } from './quota.js';

describe('findQuotaErrorCode', () => {
  it('allows a swipe on a used quota whose reset time has passed', () => {
    const quota = createQuota({ discoveriesRemaining: 0, resetsAt: '2020-01-01T23:00:00.000Z' });

    expect(findQuotaErrorCode(quota, 'like')).toBeNull();
  });

  it('allows a like when only the Super Likes are used', () => {
    expect(findQuotaErrorCode(createQuota({ superLikesRemaining: 0 }), 'like')).toBeNull();
  });
});

describe('addQuotaUsage', () => {
  it('counts a Super Like against both limits', () => {
    expect(addQuotaUsage(createQuota(), ['superlike'])).toMatchObject({
      discoveriesRemaining: 24,
      superLikesRemaining: 0,
    });
  });

  it('keeps unlimited discoveries unlimited', () => {
    const quota = addQuotaUsage(createQuota({ discoveriesRemaining: null }), ['like']);

    expect(findQuotaErrorCode(quota, 'like')).toBeNull();
  });
});

describe('selectLatestQuota', () => {
  const storedQuota = createQuota({ discoveriesUsed: 2, resetsAt: '2027-03-11T23:00:00.000Z' });

  it('ignores a response of the same day that counts fewer swipes', () => {
    const receivedQuota = { ...storedQuota, discoveriesUsed: 1 };

    expect(selectLatestQuota(storedQuota, receivedQuota).discoveriesUsed).toBe(2);
  });

  it('accepts the first response of the next day', () => {
    const receivedQuota = createQuota({ discoveriesUsed: 1, resetsAt: '2027-03-12T23:00:00.000Z' });

    expect(selectLatestQuota(storedQuota, receivedQuota).discoveriesUsed).toBe(1);
  });
});
