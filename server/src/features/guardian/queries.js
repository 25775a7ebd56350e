/**
 * Resolves to the two fields of GET /me: the member's own `guardian`, and the `guardianships` in
 * which `userId` is the guardian. Each of those has a null `member` until it is confirmed.
 */
export async function findGuardianFields(client, userId, now) {
  const { guardianships, ...guardian } = await client.queryRow(
    {
      name: 'findGuardianFields',
      text: `
        SELECT guardian.relationship, guardian.phone_number, guardian.is_added_to_new_matches,
          (
            SELECT expires_at FROM guardian_invitations WHERE member_id = $1 AND expires_at > $2
          ) AS invitation_expires_at,
          (
            SELECT json_build_object(
              'id', id, 'firstName', first_name, 'isConfirmed', confirmed_at IS NOT NULL
            )
            FROM guardianships
            WHERE member_id = $1
          ) AS guardianship,
          ARRAY(
            SELECT json_build_object('id', id, 'member', (
              SELECT json_build_object('userId', user_id, 'firstName', profiles.first_name)
              FROM profiles
              WHERE user_id = guardianships.member_id AND confirmed_at IS NOT NULL
            ))
            FROM guardianships
            WHERE guardian_id = $1
            ORDER BY created_at, id
          ) AS guardianships
        FROM users
        LEFT JOIN guardians guardian ON guardian.member_id = users.id
        WHERE users.id = $1`,
    },
    [userId, now],
  );
  return { guardian: guardian.relationship && guardian, guardianships };
}

export async function hasSavedGuardian(client, memberId) {
  return (await client.queryRow('SELECT FROM guardians WHERE member_id = $1', [memberId])) !== null;
}

/** An undefined `phoneNumber` or `isAddedToNewMatches` keeps the stored value. */
export async function upsertGuardian(client, memberId, fields) {
  const { relationship, phoneNumber, isAddedToNewMatches } = fields;
  await client.executeStatement(
    `INSERT INTO guardians (member_id, relationship, phone_number, is_added_to_new_matches)
     VALUES ($1, $2, $3, coalesce($4, false))
     ON CONFLICT (member_id) DO UPDATE
     SET relationship = $2,
         phone_number = CASE WHEN $5 THEN $3 ELSE guardians.phone_number END,
         is_added_to_new_matches = coalesce($4, guardians.is_added_to_new_matches)`,
    [memberId, relationship, phoneNumber, isAddedToNewMatches, phoneNumber !== undefined],
  );
}

export async function disableNewMatchSharing(client, memberId) {
  await client.executeStatement(
    'UPDATE guardians SET is_added_to_new_matches = false WHERE member_id = $1',
    [memberId],
  );
}

/** The deletion cascades to the invitation. */
export async function deleteGuardian(client, memberId) {
  await client.executeStatement('DELETE FROM guardians WHERE member_id = $1', [memberId]);
}

/** Clears the member's saved number, if it is the one that `reportId` queued. */
export async function clearReportedNumber(client, reportId) {
  await client.executeStatement(
    `UPDATE guardians SET phone_number = NULL
     WHERE (member_id, phone_number)
       = (SELECT member_id, phone_number FROM guardian_numbers WHERE report_id = $1)`,
    [reportId],
  );
}

/** Resolves to the member's contact cards, in any chat, with the number that `reportId` queued. */
export function findReportedCards(client, reportId) {
  return client.queryRows(
    `SELECT message.id
     FROM guardian_numbers reported
     JOIN messages message ON message.sender_id = reported.member_id
     WHERE reported.report_id = $1
       AND message.guardian ->> 'phoneNumber' = reported.phone_number
       AND NOT message.is_removed
     ORDER BY message.match_id, message.sequence`,
    [reportId],
  );
}

export async function findCountryCode(client, userId) {
  const profile = await client.queryRow('SELECT country_code FROM profiles WHERE user_id = $1', [
    userId,
  ]);
  return profile.countryCode;
}
