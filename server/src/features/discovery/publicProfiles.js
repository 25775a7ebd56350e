import { createProfilePreview } from '@wiama/common/profilePreview.js';
import { ApiError } from '../../http/ApiError.js';
import { formatLocalDate } from '../../time.js';
import { formatPhoto } from '../photos/formatPhoto.js';
import { findAccessLevel, findProfiles } from './queries.js';

const DISTANCE_STEP_KM = 5;
const SCORE_PARTS = [
  { part: 'practice', maxPoints: 35 },
  { part: 'priorities', maxPoints: 20 },
  { part: 'timeline', maxPoints: 15 },
  { part: 'prayer', maxPoints: 10 },
  { part: 'diet', maxPoints: 5 },
  { part: 'preferences', maxPoints: 15 },
];

function roundUpDistance(distanceMeters) {
  const stepCount = Math.ceil(distanceMeters / (DISTANCE_STEP_KM * 1000));
  return Math.max(1, stepCount) * DISTANCE_STEP_KM;
}

/** The allow-list of what a viewer receives. `row` also holds the exact distance. */
function formatProfile(row) {
  return {
    userId: row.userId,
    firstName: row.firstName,
    gender: row.gender,
    age: row.age,
    city: row.city,
    profession: row.profession,
    bio: row.bio,
    education: row.education,
    languages: row.languages,
    origins: row.origins,
    familyStatus: row.familyStatus,
    practiceLevel: row.practiceLevel,
    prayer: row.prayer,
    diet: row.diet,
    marriageTimeline: row.marriageTimeline,
    priorities: row.priorities,
    prompts: row.prompts,
    marriagePlans: row.marriagePlans,
    tradition: row.tradition,
    isConvert: row.isConvert,
    smoking: row.smoking,
    childrenStatus: row.childrenStatus,
    heightCm: row.heightCm,
    headCovering: row.headCovering,
    isVerified: row.isVerified,
    isGuardianInvolved: row.isGuardianInvolved,
    hasSuperLikedViewer: row.hasSuperLikedViewer,
    viewerAction: row.viewerAction,
    matchId: row.matchId,
    score: row.score,
    scoreBreakdown: SCORE_PARTS.map(({ part, maxPoints }) => ({
      part,
      points: row.sixtiethsByPart[part] / 60,
      maxPoints,
    })),
    distanceKm: roundUpDistance(row.distanceMeters),
    photos: row.photoIds.map(id => formatPhoto({ id, isClear: row.isClear })),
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
