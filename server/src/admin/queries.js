/** A sign-in subject can also have deleted accounts, so it finds only the current one. */
export function findMemberSummary(client, { supportId, userId, authSubject }) {
  return client.queryRow(
    `SELECT users.id AS user_id, users.support_id, users.auth_subject, profile.first_name,
            users.status, users.role, users.locale, users.created_at, users.is_paused,
            profile.verification, profile.moderation, users.is_premium, users.premium_until,
            users.suspended_at, users.suspension_reason, users.deleted_at
     FROM users
     JOIN profiles profile ON profile.user_id = users.id
     WHERE users.support_id = $1
        OR users.id = $2
        OR (users.auth_subject = $3 AND users.status <> 'deleted')`,
    [supportId, userId, authSubject],
  );
}

export async function updateUserRole(client, userId, role) {
  await client.executeStatement('UPDATE users SET role = $2 WHERE id = $1', [userId, role]);
}

/** The empty subject hash has no conflict with any moderator. */
export function countModerators(client) {
  return client.queryRow(
    `SELECT (SELECT count(*) FROM get_eligible_moderators('', false)) AS moderator_count,
            (SELECT count(*) FROM get_eligible_moderators('', true)) AS female_count`,
  );
}
