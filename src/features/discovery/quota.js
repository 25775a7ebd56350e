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

/** Returns `quota` after one swipe for each of `actions`. */
export function addQuotaUsage(quota, actions) {
  const superLikeCount = actions.filter(action => action === 'superlike').length;
  return {
    ...quota,
    discoveriesUsed: quota.discoveriesUsed + actions.length,
    discoveriesRemaining:
      quota.discoveriesRemaining === null
        ? null
        : Math.max(0, quota.discoveriesRemaining - actions.length),
    superLikesUsed: quota.superLikesUsed + superLikeCount,
    superLikesRemaining: Math.max(0, quota.superLikesRemaining - superLikeCount),
  };
}

/** Responses can arrive out of order. Within a day, the later quota counts more swipes. */
export function selectLatestQuota(storedQuota, receivedQuota) {
  const isOutdated =
    receivedQuota.resetsAt === storedQuota.resetsAt &&
    receivedQuota.discoveriesUsed < storedQuota.discoveriesUsed;
  return isOutdated ? storedQuota : receivedQuota;
}
