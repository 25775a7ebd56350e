/**
 * `searchProfile` and `filters` are rows in PostgreSQL's text format, which findCandidates sends
 * back as parameters.
 */
export function findViewer(client, userId) {
  return client.queryRow(
    {
      name: 'findViewer',
      text: `SELECT build_search_profile(profile, filters)::text AS search_profile,
                    filters::text,
                    EXISTS (SELECT FROM eligible_viewers WHERE user_id = $1) AS is_eligible
             FROM profiles profile
             JOIN preferences filters USING (user_id)
             WHERE user_id = $1`,
    },
    [userId],
  );
}

/**
 * Resolves to the first `limit` candidates that sort after the candidate `after`, which may be null.
 * The statement is not named, because its speed depends on a plan made for these parameters.
 */
export function findCandidates(client, { viewer, today, after, limit }) {
  return client.queryRows(
    `SELECT user_id, score, distance_meters
     FROM get_candidates($1, $2, $3)
     WHERE $4::integer IS NULL OR (-score, distance_meters, user_id) > (-$4, $5, $6)
     ORDER BY score DESC, distance_meters, user_id
     LIMIT $7`,
    [
      viewer.searchProfile,
      viewer.filters,
      today,
      after?.score,
      after?.distanceMeters,
      after?.userId,
      limit,
    ],
  );
}

/** Resolves to 'owner', 'match', 'listed' or null. */
export async function findAccessLevel(client, { viewerId, userId }) {
  const row = await client.queryRow('SELECT get_access_level($1, $2) AS access_level', [
    viewerId,
    userId,
  ]);
  return row.accessLevel;
}

/** Resolves to one row for each of `userIds`, in that order. It checks no visibility rule. */
export function findProfiles(client, { viewerId, userIds, today }) {
  return client.queryRows(
    {
      name: 'findProfiles',
      text: `
        SELECT profile.user_id, profile.first_name, profile.gender, profile.city,
               profile.profession, profile.bio, profile.education, profile.languages,
               profile.origins, profile.family_status, profile.practice_level, profile.prayer,
               profile.diet, profile.marriage_timeline, profile.priorities,
               profile.verification = 'verified' AS is_verified,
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
               EXISTS (
                 SELECT FROM swipes
                 WHERE from_user = profile.user_id AND to_user = $1 AND action = 'superlike'
               ) AS has_super_liked_viewer,
               (SELECT action FROM swipes WHERE from_user = $1 AND to_user = profile.user_id)
                 AS viewer_action,
               (SELECT match_id FROM active_match_sides
                WHERE user_id = $1 AND other_user_id = profile.user_id) AS match_id
        FROM profiles viewer_profile
        JOIN preferences filters ON filters.user_id = viewer_profile.user_id
        CROSS JOIN build_search_profile(viewer_profile, filters) viewer
        CROSS JOIN unnest($2::uuid[]) WITH ORDINALITY requested (user_id, sort_index)
        JOIN profiles profile ON profile.user_id = requested.user_id
        JOIN preferences preference ON preference.user_id = profile.user_id
        CROSS JOIN build_search_profile(profile, preference) member
        WHERE viewer_profile.user_id = $1
        ORDER BY requested.sort_index`,
    },
    [viewerId, userIds, today],
  );
}
