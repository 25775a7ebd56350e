/** `profile` as it looks before a match, without what compares it with the viewer. */
export function createProfilePreview(profile) {
  const photos = profile.photos.map(photo => ({ ...photo, isClear: false }));
  return { ...profile, photos, distanceKm: null, score: null, scoreBreakdown: null };
}

/** True for a result of createProfilePreview: the viewer's own profile, or one shown to a guardian. */
export function isProfilePreview(profile) {
  return profile.scoreBreakdown === null;
}
