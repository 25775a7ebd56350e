export function findPreferences(client, userId) {
  return client.queryRow(
    `SELECT age_min, age_max, max_distance_km, practice_levels, family_statuses, origins,
            languages, educations, use_soft_filters
     FROM preferences
     WHERE user_id = $1`,
    [userId],
  );
}
