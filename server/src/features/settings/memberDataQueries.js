// Each statement lists its columns, so that a column added later is not exported by accident.
const STATEMENT_BY_COLLECTION = {
  'profile-revisions': `
    SELECT first_name, birth_date, gender, profession, bio, status, reject_reason, reject_note,
           created_at
    FROM profile_revisions
    WHERE user_id = $1
    ORDER BY created_at`,
  swipes: `
    SELECT to_user, action, created_at FROM swipes WHERE from_user = $1 ORDER BY created_at`,
  reactions: `
    SELECT message_id, emoji FROM reactions WHERE user_id = $1 ORDER BY message_id`,
  blocks: `
    SELECT blocked_id, created_at FROM blocks WHERE blocker_id = $1 ORDER BY created_at`,
  reports: `
    SELECT target_user_id, context, reason, note, created_at
    FROM reports
    WHERE reporter_id = $1
    ORDER BY created_at`,
  subscriptions: `
    SELECT id, expires_at FROM subscriptions WHERE user_id = $1 ORDER BY expires_at`,
};

export const COLLECTION_NAMES = Object.keys(STATEMENT_BY_COLLECTION);

export function findCollection(client, collectionName, userId) {
  return client.queryRows(STATEMENT_BY_COLLECTION[collectionName], [userId]);
}

export function findAccountRecord(client, userId) {
  return client.queryRow(
    `SELECT id, auth_subject, role, status, locale, time_zone, is_paused, is_premium, premium_until,
            notifies_matches, notifies_messages, terms_accepted_at, sensitive_data_consented_at,
            suspended_at, suspension_reason, suspension_note, created_at
     FROM users
     WHERE id = $1`,
    [userId],
  );
}

export function findPhotoRecords(client, userId) {
  return client.queryRows(
    `SELECT id, storage_key, position, moderation, reject_reason, reject_note, created_at
     FROM photos
     WHERE user_id = $1
     ORDER BY position`,
    [userId],
  );
}

export function findSelfieRecords(client, userId) {
  return client.queryRows(
    `SELECT id, front_storage_key, pose_storage_key, pose, allows_face_matching, status,
            face_match_score, reject_reason, reject_note, created_at
     FROM selfies
     WHERE user_id = $1
     ORDER BY created_at`,
    [userId],
  );
}

/** The status is left out, because it would tell an unmatch from a block or a suspension. */
export function findMatchRecords(client, userId) {
  return client.queryRows(
    `SELECT side.match_id AS id, side.other_user_id, side.matched_at AS created_at,
            active_side.match_id IS NOT NULL AS is_active
     FROM match_sides side
     LEFT JOIN active_match_sides active_side USING (match_id, user_id)
     WHERE side.user_id = $1
     ORDER BY side.matched_at`,
    [userId],
  );
}

export function findSentMessageRecords(client, { matchId, userId }) {
  return client.queryRows(
    `SELECT id, body, is_removed, created_at
     FROM messages
     WHERE match_id = $1 AND sender_id = $2
     ORDER BY sequence`,
    [matchId, userId],
  );
}
