/** The owner sees their latest edits, including those that are not approved. */
export function findOwnProfile(client, userId) {
  return client.queryRow(
    {
      name: 'findOwnProfile',
      text: `SELECT profile.user_id,
                    coalesce(revision.first_name, profile.first_name) AS first_name,
                    coalesce(revision.birth_date, profile.birth_date) AS birth_date,
                    coalesce(revision.gender, profile.gender) AS gender,
                    coalesce(revision.profession, profile.profession) AS profession,
                    coalesce(revision.bio, profile.bio) AS bio,
                    coalesce(revision.prompts, profile.prompts) AS prompts,
                    coalesce(revision.seeking_gender, profile.seeking_gender) AS seeking_gender,
                    profile.marriage_plans, profile.tradition, profile.is_convert,
                    profile.head_covering, profile.smoking, profile.children_status,
                    profile.height_cm, profile.education, profile.languages, profile.origins,
                    profile.family_status, profile.practice_level, profile.prayer, profile.diet,
                    profile.marriage_timeline, profile.priorities, profile.lat, profile.lng,
                    translate_city_name(profile.city, profile.country_code, users.locale) AS city,
                    profile.verification, profile.moderation,
                    EXISTS (SELECT FROM hidden_profiles WHERE user_id = $1)
                      AS is_hidden_by_moderator,
                    revision.status AS revision_status, revision.reject_reason, revision.reject_note,
                    coalesce(revision.rejected_fields, '{}') AS rejected_fields,
                    list_unpublished_fields(revision, profile) AS unpublished_fields,
                    users.terms_accepted_at IS NOT NULL AS has_accepted_terms,
                    users.sensitive_data_consented_at IS NOT NULL AS has_sensitive_data_consent
             FROM profiles profile
             JOIN users ON users.id = profile.user_id
             LEFT JOIN profile_revisions revision
               ON revision.user_id = profile.user_id AND revision.status IN ('pending', 'rejected')
             WHERE profile.user_id = $1`,
    },
    [userId],
  );
}

/** Updates the columns that `changes` defines. */
export async function updateProfile(client, userId, changes) {
  await client.executeStatement(
    `UPDATE profiles
     SET first_name = coalesce($2, first_name),
         birth_date = coalesce($3, birth_date),
         gender = coalesce($4, gender),
         seeking_gender = coalesce($5, seeking_gender),
         profession = coalesce($6, profession),
         bio = coalesce($7, bio),
         education = coalesce($8, education),
         languages = coalesce($9, languages),
         origins = coalesce($10, origins),
         family_status = coalesce($11, family_status),
         practice_level = coalesce($12, practice_level),
         prayer = coalesce($13, prayer),
         diet = coalesce($14, diet),
         marriage_timeline = coalesce($15, marriage_timeline),
         priorities = coalesce($16, priorities),
         lat = coalesce($17, lat),
         lng = coalesce($18, lng),
         city = coalesce($19, city),
         country_code = coalesce($20, country_code),
         prompts = coalesce($21, prompts),
         marriage_plans = coalesce($22, marriage_plans)
     WHERE user_id = $1`,
    [
      userId,
      changes.firstName,
      changes.birthDate,
      changes.gender,
      changes.seekingGender,
      changes.profession,
      changes.bio,
      changes.education,
      changes.languages,
      changes.origins,
      changes.familyStatus,
      changes.practiceLevel,
      changes.prayer,
      changes.diet,
      changes.marriageTimeline,
      changes.priorities,
      changes.lat,
      changes.lng,
      changes.city,
      changes.countryCode,
      changes.prompts,
      changes.marriagePlans,
    ],
  );
}

/** Replaces every fact with that of `profile`. Unlike in updateProfile, null clears a column. */
export async function updateFacts(client, profile) {
  const { userId, tradition, isConvert, headCovering, smoking, childrenStatus, heightCm } = profile;
  await client.executeStatement(
    `UPDATE profiles
     SET tradition = $2, is_convert = $3, head_covering = $4, smoking = $5, children_status = $6,
         height_cm = $7
     WHERE user_id = $1`,
    [userId, tradition, isConvert, headCovering, smoking, childrenStatus, heightCm],
  );
}

/** Stores `now` as the time of each agreement that is true. A repeated one keeps its first time. */
export async function recordAgreements(client, userId, agreements) {
  const { hasAcceptedTerms, hasSensitiveDataConsent, now } = agreements;
  await client.executeStatement(
    `UPDATE users
     SET terms_accepted_at = coalesce(terms_accepted_at, CASE WHEN $2 THEN $4::timestamptz END),
         sensitive_data_consented_at =
           coalesce(sensitive_data_consented_at, CASE WHEN $3 THEN $4::timestamptz END)
     WHERE id = $1`,
    [userId, hasAcceptedTerms, hasSensitiveDataConsent, now],
  );
}

export async function hasCompletedOnboarding(client, userId) {
  const user = await client.queryRow('SELECT onboarded_at FROM users WHERE id = $1', [userId]);
  return user.onboardedAt !== null;
}

/** Resolves to false, and changes nothing, if the user's status is not 'onboarding'. */
export async function activateUser(client, userId, now) {
  const rowCount = await client.executeStatement(
    `UPDATE users SET status = 'active', onboarded_at = $2 WHERE id = $1 AND status = 'onboarding'`,
    [userId, now],
  );
  return rowCount === 1;
}
