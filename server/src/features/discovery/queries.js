import { ADVANCED_FILTERS } from '@wiama/common/enums.js';

export async function isEligibleViewer(client, userId) {
  const row = await client.queryRow(
    { name: 'isEligibleViewer', text: 'SELECT FROM eligible_viewers WHERE user_id = $1' },
    [userId],
  );
  return row !== null;
}

export async function isApprovedMember(client, userId) {
  return (
    (await client.queryRow('SELECT FROM approved_members WHERE user_id = $1', [userId])) !== null
  );
}

/** Counts, up to `limit`, the candidates that the viewer would have with `preferences`. */
export async function countCandidates(client, { viewerId, preferences, today, limit }) {
  const filters = {
    age_min: preferences.ageMin,
    age_max: preferences.ageMax,
    max_distance_km: preferences.maxDistanceKm,
    exclusion_filters: preferences.exclusionFilters,
    practice_levels: preferences.practiceLevels,
    family_statuses: preferences.familyStatuses,
    origins: preferences.origins,
    languages: preferences.languages,
    educations: preferences.educations,
    use_soft_filters: preferences.useSoftFilters,
    set_filter_count: ADVANCED_FILTERS.filter(name => preferences[name].length > 0).length,
  };
  const row = await client.queryRow(
    { name: 'countCandidates', text: 'SELECT count_candidates($1, $2, $3, $4) AS count' },
    [viewerId, filters, today, limit],
  );
  return row.count;
}

/** Resolves to `{userId, hasSuperLikedViewer}` for those of `userIds` that are listed and unswiped. */
export function findCandidateStatuses(client, { viewerId, userIds }) {
  return client.queryRows(
    `SELECT user_id,
            EXISTS (
              SELECT FROM swipes WHERE from_user = user_id AND to_user = $1 AND action = 'superlike'
            ) AS has_super_liked_viewer
     FROM get_listed_profiles($1)
     WHERE user_id = ANY ($2)
       AND user_id NOT IN (SELECT to_user FROM swipes WHERE from_user = $1 AND to_user = ANY ($2))`,
    [viewerId, userIds],
  );
}

/** Resolves to 'owner', 'match', 'listed', 'guardian' or null. */
export async function findAccessLevel(client, { viewerId, userId }) {
  const row = await client.queryRow('SELECT get_access_level($1, $2) AS access_level', [
    viewerId,
    userId,
  ]);
  return row.accessLevel;
}

/** Resolves to whether `userId` is listed to `viewerId`, or is their match. */
export async function isVisibleMember(client, { viewerId, userId }) {
  return ['listed', 'match'].includes(await findAccessLevel(client, { viewerId, userId }));
}

/** Resolves to one row for each of `userIds`, in that order. It checks no visibility rule. */
export function findProfiles(client, { viewerId, userIds, today }) {
  return client.queryRows(
    {
      name: 'findProfiles',
      text: `
        SELECT profile.user_id, profile.first_name, profile.gender,
               translate_city_name(
                 profile.city, profile.country_code, (SELECT locale FROM users WHERE id = $1)
               ) AS city,
               profile.profession, profile.bio, profile.education, profile.languages,
               profile.origins, profile.family_status, profile.practice_level, profile.prayer,
               profile.diet, profile.marriage_timeline, profile.priorities,
               profile.prompts, profile.marriage_plans, profile.tradition, profile.is_convert,
               profile.smoking, profile.children_status, profile.height_cm,
               -- It can be saved while a change of gender awaits review.
               CASE WHEN profile.gender = 'female' THEN profile.head_covering END AS head_covering,
               profile.verification = 'verified' AS is_verified,
               EXISTS (
                 SELECT FROM confirmed_guardians
                 WHERE member_id = profile.user_id AND is_added_to_new_matches
               ) AS is_guardian_involved,
               compute_age(profile.birth_date, $3) AS age,
               compute_distance_meters(viewer, member) AS distance_meters,
               compute_score(viewer, filters, member) AS score,
               json_build_object(
                 'practice', score_practice(viewer, member),
                 'priorities', score_priorities(viewer, member),
                 'timeline', score_timeline(viewer, member),
                 'prayer', score_prayer(viewer, member),
                 'diet', score_diet(viewer, member),
                 'preferences', score_preferences(filters, member)
               ) AS sixtieths_by_part,
               ARRAY(
                 SELECT id FROM photos
                 WHERE user_id = profile.user_id AND moderation = 'approved'
                 ORDER BY position
               ) AS photo_ids,
               -- Lists hold strangers, for whom the first condition saves a query each.
               side.match_id IS NOT NULL AND can_view_clear_photo($1, profile.user_id) AS is_clear,
               EXISTS (
                 SELECT FROM swipes
                 WHERE from_user = profile.user_id AND to_user = $1 AND action = 'superlike'
               ) AS has_super_liked_viewer,
               (SELECT action FROM swipes WHERE from_user = $1 AND to_user = profile.user_id)
                 AS viewer_action,
               side.match_id
        FROM profiles viewer_profile
        JOIN preferences filters ON filters.user_id = viewer_profile.user_id
        CROSS JOIN build_search_profile(viewer_profile, filters) viewer
        CROSS JOIN unnest($2::uuid[]) WITH ORDINALITY requested (user_id, sort_index)
        JOIN profiles profile ON profile.user_id = requested.user_id
        -- The score does not depend on the member's own preferences.
        CROSS JOIN build_search_profile(profile, NULL) member
        -- LIMIT keeps this a key lookup, however many matches the viewer has.
        LEFT JOIN LATERAL (
          SELECT match_id FROM active_match_sides
          WHERE user_id = $1 AND other_user_id = profile.user_id
          LIMIT 1
        ) side ON true
        WHERE viewer_profile.user_id = $1
        ORDER BY requested.sort_index`,
    },
    [viewerId, userIds, today],
  );
}
