export function findMemberSummaries(client, { userIds, now }) {
  return client.queryRows(
    `SELECT users.id, users.status, profile.first_name, profile.city,
            extract(year FROM age($2, profile.birth_date))::integer AS age,
            (SELECT count(*) FROM reports WHERE target_user_id = users.id AND source = 'member')
              AS report_count,
            (SELECT count(*) FROM moderation_decisions
             WHERE user_id = users.id AND decision = 'reject') AS rejection_count,
            (SELECT count(*) FROM moderation_decisions
             WHERE user_id = users.id AND decision = 'suspend') AS suspension_count
     FROM users
     JOIN profiles profile ON profile.user_id = users.id
     WHERE users.id = ANY ($1)`,
    [userIds, now],
  );
}
