/** The columns of the `user` object in `request.user` and in responses. */
export const USER_COLUMNS = `
  users.id, users.role, users.status, users.locale, users.time_zone, users.is_paused,
  users.is_premium, users.premium_until, users.suspension_reason, users.suspension_note,
  users.is_incognito, users.photo_access_mode, users.requires_female_moderator,
  users.support_id, users.is_guardian, users.created_at,
  json_build_object('matches', users.notifies_matches, 'messages', users.notifies_messages,
    'likes', users.notifies_likes) AS notifications`;

export function findUser(client, userId) {
  return client.queryRow(
    {
      name: 'findUser',
      text: `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
    },
    [userId],
  );
}

export async function updateUser(client, userId, changes) {
  await client.executeStatement(
    `UPDATE users
     SET locale = coalesce($2, locale),
         time_zone = coalesce($3, time_zone),
         is_paused = coalesce($4, is_paused),
         notifies_matches = coalesce($5, notifies_matches),
         notifies_messages = coalesce($6, notifies_messages),
         requires_female_moderator = coalesce($7, requires_female_moderator),
         notifies_likes = coalesce($8, notifies_likes),
         is_incognito = coalesce($9, is_incognito),
         photo_access_mode = coalesce($10, photo_access_mode)
     WHERE id = $1`,
    [
      userId,
      changes.locale,
      changes.timeZone,
      changes.isPaused,
      changes.notifications.matches,
      changes.notifications.messages,
      changes.requiresFemaleModerator,
      changes.notifications.likes,
      changes.isIncognito,
      changes.photoAccessMode,
    ],
  );
}

/** Resolves to the ids of every account of `userId`'s sign-in subject, deleted ones included. */
export async function findSubjectUserIds(client, userId) {
  const rows = await client.queryRows(
    'SELECT id FROM users WHERE subject_hash = (SELECT subject_hash FROM users WHERE id = $1)',
    [userId],
  );
  return rows.map(row => row.id);
}
