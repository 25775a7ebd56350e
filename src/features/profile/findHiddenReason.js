import { areAllPhotosRejected, findMainPhoto } from '../photos/photoRules.js';

/**
 * Returns why other members cannot find the owner of `account`, or null if they can. Reasons that
 * the member can act on come before those that only need a moderator.
 */
export function findHiddenReason({ user, profile, photos }) {
  // A selfie is compared with the photos, so they come first.
  if (areAllPhotosRejected(photos)) {
    return 'photosRejected';
  }
  if (profile.verification === 'none') {
    return 'selfieMissing';
  }
  if (profile.verification === 'rejected') {
    return 'selfieRejected';
  }
  if (profile.moderation === 'rejected') {
    return profile.isHiddenByModerator ? 'correctionNeeded' : 'profileRejected';
  }
  if (user.isPaused) {
    return 'paused';
  }
  if (profile.verification === 'pending') {
    return 'selfiePending';
  }
  if (profile.moderation === 'pending') {
    return profile.isHiddenByModerator ? 'correctionPending' : 'profilePending';
  }
  return findMainPhoto(photos) ? null : 'photosPending';
}
