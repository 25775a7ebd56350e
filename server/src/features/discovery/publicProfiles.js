import { createProfilePreview } from '@wiama/common/profilePreview.js';
import { ApiError } from '../../http/ApiError.js';
import { formatLocalDate } from '../../time.js';
import { formatPhoto } from '../photos/formatPhoto.js';
import { findAccessLevel, findProfiles } from './queries.js';

const DISTANCE_STEP_KM = 5;
const MAX_POINTS_BY_PART = {
  practice: 35,
  priorities: 20,
  timeline: 15,
  prayer: 10,
  diet: 5,
  preferences: 15,
};

function roundUpDistance(distanceMeters) {
  const stepCount = Math.ceil(distanceMeters / (DISTANCE_STEP_KM * 1000));
  return Math.max(1, stepCount) * DISTANCE_STEP_KM;
}

function formatProfile({ distanceMeters, sixtiethsByPart, photoIds, isClear, ...fields }) {
  return {
    distanceKm: roundUpDistance(distanceMeters),
    scoreBreakdown: Object.entries(MAX_POINTS_BY_PART).map(([part, maxPoints]) => ({
      part,
      points: sixtiethsByPart[part] / 60,
      maxPoints,
    })),
    photos: photoIds.map(id => formatPhoto({ id, isClear })),
    ...fields,
  };
}

/** Resolves to the profiles of `userIds` as `user` sees them. The caller has checked visibility. */
export async function getPublicProfiles({ clock, database }, user, userIds) {
  const today = formatLocalDate(clock.now(), user.timeZone);
  const rows = await findProfiles(database, { viewerId: user.id, userIds, today });
  return rows.map(formatProfile);
}

/** Resolves to the profile of `userId`, or throws `not_found` if `user` may not see it. */
export async function getVisibleProfile(context, user, userId) {
  const accessLevel = await findAccessLevel(context.database, { viewerId: user.id, userId });
  if (accessLevel === null || (user.status === 'onboarding' && accessLevel !== 'guardian')) {
    throw new ApiError('not_found', `Profile ${userId} does not exist`);
  }
  const [profile] = await getPublicProfiles(context, user, [userId]);
  return ['owner', 'guardian'].includes(accessLevel) ? createProfilePreview(profile) : profile;
}
