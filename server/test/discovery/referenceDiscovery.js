// A reference implementation of the specification, which shares no code with the server.

const EARTH_RADIUS_METERS = 6_371_000;
const TIMELINES = ['under_1y', '1_to_2y', 'over_2y'];
const FLOATING_POINT_TOLERANCE = 1e-9;

function computeAge({ birthDate }, today) {
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (hasHadBirthday ? 0 : 1);
}

function computeHaversineMeters(first, second) {
  const convertToRadians = degrees => (degrees * Math.PI) / 180;
  const computeHaversine = degrees => Math.sin(convertToRadians(degrees) / 2) ** 2;
  const haversine =
    computeHaversine(second.lat - first.lat) +
    Math.cos(convertToRadians(first.lat)) *
      Math.cos(convertToRadians(second.lat)) *
      computeHaversine(second.lng - first.lng);
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine)));
}

/** Returns one boolean for each advanced filter that is set: whether `profile` satisfies it. */
function evaluateFilters(preferences, profile) {
  return [
    [preferences.practiceLevels, [profile.practiceLevel]],
    [preferences.familyStatuses, [profile.familyStatus]],
    [preferences.educations, [profile.education]],
    [preferences.origins, profile.origins],
    [preferences.languages, profile.languages],
  ]
    .filter(([acceptedValues]) => acceptedValues.length > 0)
    .map(([acceptedValues, values]) => values.some(value => acceptedValues.includes(value)));
}

function computeScore({ profile: own, preferences }, other) {
  const sharedCount = own.priorities.filter(value => other.priorities.includes(value)).length;
  const unionCount = new Set([...own.priorities, ...other.priorities]).size;
  const timelineGap = Math.abs(
    TIMELINES.indexOf(own.marriageTimeline) - TIMELINES.indexOf(other.marriageTimeline),
  );
  const filterResults = evaluateFilters(preferences, other);
  const preferenceFit =
    filterResults.length === 0 ? 1 : filterResults.filter(Boolean).length / filterResults.length;
  const total =
    35 * (1 - Math.abs(own.practiceLevel - other.practiceLevel) / 4) +
    20 * (sharedCount / unionCount) +
    [15, 7, 0][timelineGap] +
    (own.prayer === other.prayer ? 10 : 0) +
    (own.diet === other.diet ? 5 : 0) +
    15 * preferenceFit;
  return Math.round(total + FLOATING_POINT_TOLERANCE);
}

function isSeeking(seeker, other, today) {
  const age = computeAge(other.profile, today);
  return (
    seeker.profile.seekingGender === other.profile.gender &&
    age >= seeker.preferences.ageMin &&
    age <= seeker.preferences.ageMax
  );
}

function isDiscoverable({ user, profile, photos }) {
  return (
    user.status === 'active' &&
    !user.isPaused &&
    profile.verification === 'verified' &&
    profile.moderation === 'approved' &&
    photos.some(photo => photo.moderation === 'approved')
  );
}

function violatesExclusionFilter({ profile: own, preferences }, other) {
  return preferences.exclusionFilters.some(name => {
    if (name === 'smoking') {
      return ['sometimes', 'regularly'].includes(other.smoking);
    }
    const answers = [own.marriagePlans[name], other.marriagePlans[name]];
    return answers.every(answer => answer && answer !== 'either') && answers[0] !== answers[1];
  });
}

function isCandidate(viewer, member, { relations, today }) {
  const hasRelation = (type, from, to) =>
    relations.some(
      relation => relation.type === type && relation.from === from && relation.to === to,
    );
  const { preferences } = viewer;
  return (
    member !== viewer &&
    isDiscoverable(member) &&
    (!member.user.isIncognito || hasRelation('like', member, viewer)) &&
    isSeeking(viewer, member, today) &&
    isSeeking(member, viewer, today) &&
    computeHaversineMeters(viewer.profile, member.profile) <= preferences.maxDistanceKm * 1000 &&
    (preferences.useSoftFilters || evaluateFilters(preferences, member.profile).every(Boolean)) &&
    !violatesExclusionFilter(viewer, member.profile) &&
    !hasRelation('like', viewer, member) &&
    !hasRelation('block', viewer, member) &&
    !hasRelation('block', member, viewer)
  );
}

/**
 * Returns `{userId, age, distanceKm, score}` for each candidate of `viewer`, in order.
 * Each of `relations` is `{type: 'like' | 'block', from, to}`, between two of `members`.
 */
export function listExpectedCandidates(viewer, { members, relations, today }) {
  return members
    .filter(member => isCandidate(viewer, member, { relations, today }))
    .map(({ userId, profile }) => ({
      userId,
      age: computeAge(profile, today),
      score: computeScore(viewer, profile),
      distanceMeters: computeHaversineMeters(viewer.profile, profile),
    }))
    .sort(
      (first, second) =>
        second.score - first.score ||
        first.distanceMeters - second.distanceMeters ||
        (first.userId < second.userId ? -1 : 1),
    )
    .map(({ distanceMeters, ...candidate }) => ({
      ...candidate,
      distanceKm: Math.max(5, Math.ceil(distanceMeters / 5000) * 5),
    }));
}
