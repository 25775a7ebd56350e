export function findMemberSummaries(client, { userIds, now }) {
  return client.queryRows(
    `SELECT users.id, users.status, profile.first_name, profile.city,
            extract(year FROM age($2, profile.birth_date))::integer AS age,
            history.*
     FROM users
     JOIN profiles profile ON profile.user_id = users.id
     CROSS JOIN get_member_history(users.subject_hash) history
     WHERE users.id = ANY ($1)`,
    [userIds, now],
  );
}
