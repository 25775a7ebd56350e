import { createQuota } from '../../../test/fixtures/discovery.js';
import { addQuotaUsage, findQuotaErrorCode } from './quota.js';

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
    expect(addQuotaUsage(createQuota(), 'superlike', 1)).toMatchObject({
      discoveriesRemaining: 24,
      superLikesRemaining: 0,
    });
  });

  it('keeps unlimited discoveries unlimited', () => {
    const quota = addQuotaUsage(createQuota({ discoveriesRemaining: null }), 'like', 1);

    expect(findQuotaErrorCode(quota, 'like')).toBeNull();
  });
});
