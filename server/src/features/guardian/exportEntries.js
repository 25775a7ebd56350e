function findGuardianRecord(client, memberId) {
  return client.queryRow(
    `SELECT guardian.relationship, guardian.phone_number, guardian.is_added_to_new_matches,
            invitation.expires_at AS invitation_expires_at,
            guardianship.first_name, guardianship.confirmed_at,
            ARRAY(
              SELECT phone_number FROM guardian_numbers WHERE member_id = $1 ORDER BY phone_number
            ) AS shared_phone_numbers
     FROM users
     LEFT JOIN guardians guardian ON guardian.member_id = users.id
     LEFT JOIN guardian_invitations invitation ON invitation.member_id = users.id
     LEFT JOIN guardianships guardianship ON guardianship.member_id = users.id
     WHERE users.id = $1`,
    [memberId],
  );
}

function findShareRecords(client, memberId) {
  return client.queryRows(
    `SELECT match_id, relationship, created_at, ended_at
     FROM chat_shares
     WHERE member_id = $1
     ORDER BY created_at`,
    [memberId],
  );
}

/** The shared chats are omitted: they belong to their two members. */
function findGuardianshipRecords(client, guardianId) {
  return client.queryRows(
    `SELECT id, first_name, created_at, confirmed_at
     FROM guardianships
     WHERE guardian_id = $1
     ORDER BY created_at`,
    [guardianId],
  );
}

export async function* listExportEntries(database, userId) {
  const guardian = await findGuardianRecord(database, userId);
  const sharedChats = await findShareRecords(database, userId);
  yield { name: 'guardian.json', json: { ...guardian, sharedChats } };
  yield { name: 'guardianships.json', json: await findGuardianshipRecords(database, userId) };
}
