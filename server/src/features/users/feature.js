function findAccountRecord(client, userId) {
  return client.queryRow(
    `SELECT id, auth_subject, role, status, locale, time_zone, is_paused, is_premium, premium_until,
            premium_granted_until, notifies_matches, notifies_messages, terms_accepted_at,
            sensitive_data_consented_at, requires_female_moderator, suspended_at, suspension_reason,
            suspension_note, is_incognito, photo_access_mode, support_id, is_guardian,
            notifies_likes, last_active_on, is_idle, onboarded_at, created_at
     FROM users
     WHERE id = $1`,
    [userId],
  );
}

async function* listExportEntries(database, userId) {
  yield { name: 'account.json', json: await findAccountRecord(database, userId) };
}

export const usersFeature = { listExportEntries };
