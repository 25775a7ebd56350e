export function findPreferences(client, userId) {
  return client.queryRow(
    {
      name: 'findPreferences',
      text: `SELECT age_min, age_max, max_distance_km, practice_levels, family_statuses, origins,
                    languages, educations, use_soft_filters, exclusion_filters
             FROM preferences
             WHERE user_id = $1`,
    },
    [userId],
  );
}

/** A field that `changes` omits keeps its value. */
export async function updatePreferences(client, userId, changes) {
  await client.executeStatement(
    `UPDATE preferences
     SET age_min = coalesce($2, age_min),
         age_max = coalesce($3, age_max),
         max_distance_km = coalesce($4, max_distance_km),
         practice_levels = coalesce($5, practice_levels),
         family_statuses = coalesce($6, family_statuses),
         origins = coalesce($7, origins),
         languages = coalesce($8, languages),
         educations = coalesce($9, educations),
         use_soft_filters = coalesce($10, use_soft_filters),
         exclusion_filters = coalesce($11, exclusion_filters)
     WHERE user_id = $1`,
    [
      userId,
      changes.ageMin,
      changes.ageMax,
      changes.maxDistanceKm,
      changes.practiceLevels,
      changes.familyStatuses,
      changes.origins,
      changes.languages,
      changes.educations,
      changes.useSoftFilters,
      changes.exclusionFilters,
    ],
  );
}
