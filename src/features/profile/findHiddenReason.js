/**
 * Returns why other members cannot find the owner of `account`, or null if they can. Reasons that
 * the member can act on come before those that only need a moderator.
 */
export function findHiddenReason({ user, profile, photos }) {
  if (profile.verification === 'none') {
    return 'selfieMissing';
  }
  if (profile.verification === 'rejected') {
    return 'selfieRejected';
  }
  if (profile.moderation === 'rejected') {
    return 'profileRejected';
  }
  if (photos.every(photo => photo.moderation === 'rejected')) {
    return 'photosRejected';
  }
  if (user.isPaused) {
    return 'paused';
  }
  if (profile.verification === 'pending') {
    return 'selfiePending';
  }
  if (profile.moderation === 'pending') {
    return 'profilePending';
  }
  return photos.some(photo => photo.moderation === 'approved') ? null : 'photosPending';
}
