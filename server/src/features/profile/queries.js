/** The owner sees their latest edits, including those that are not approved. */
export function findOwnProfile(client, userId) {
  return client.queryRow(
    `SELECT profile.user_id,
            coalesce(revision.first_name, profile.first_name) AS first_name,
            coalesce(revision.birth_date, profile.birth_date) AS birth_date,
            coalesce(revision.gender, profile.gender) AS gender,
            coalesce(revision.profession, profile.profession) AS profession,
            coalesce(revision.bio, profile.bio) AS bio,
            profile.seeking_gender, profile.education, profile.languages, profile.origins,
            profile.family_status, profile.practice_level, profile.prayer, profile.diet,
            profile.marriage_timeline, profile.priorities, profile.lat, profile.lng, profile.city,
            profile.verification, profile.moderation,
            revision.status AS revision_status, revision.reject_reason, revision.reject_note,
            users.terms_accepted_at IS NOT NULL AS has_accepted_terms,
            users.sensitive_data_consented_at IS NOT NULL AS has_sensitive_data_consent
     FROM profiles profile
     JOIN users ON users.id = profile.user_id
     LEFT JOIN profile_revisions revision
       ON revision.user_id = profile.user_id AND revision.status IN ('pending', 'rejected')
     WHERE profile.user_id = $1`,
    [userId],
  );
}
