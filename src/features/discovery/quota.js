/**
 * Returns the error code that the server would give for `action`, or null if `quota` allows it.
 * A quota that is past its reset time allows everything, and leaves the decision to the server.
 */
export function findQuotaErrorCode(quota, action) {
  if (Date.now() >= Date.parse(quota.resetsAt)) {
    return null;
  }
  if (quota.discoveriesRemaining !== null && quota.discoveriesRemaining <= 0) {
    return 'discovery_quota_exceeded';
  }
  if (action === 'superlike' && quota.superLikesRemaining <= 0) {
    return 'super_like_quota_exceeded';
  }
  return null;
}

/** Returns `quota` after `swipeCount` swipes of `action`. A count of -1 undoes one. */
export function addQuotaUsage(quota, action, swipeCount) {
  const superLikeCount = action === 'superlike' ? swipeCount : 0;
  return {
    ...quota,
    discoveriesUsed: quota.discoveriesUsed + swipeCount,
    discoveriesRemaining:
      quota.discoveriesRemaining === null ? null : quota.discoveriesRemaining - swipeCount,
    superLikesUsed: quota.superLikesUsed + superLikeCount,
    superLikesRemaining: quota.superLikesRemaining - superLikeCount,
  };
}
