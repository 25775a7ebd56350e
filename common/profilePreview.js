/** `profile` as it looks before a match, without what compares it with the viewer. */
export function createProfilePreview(profile) {
  const photos = profile.photos.map(photo => ({ ...photo, isClear: false }));
  return { ...profile, photos, distanceKm: null, score: null, scoreBreakdown: null };
}
