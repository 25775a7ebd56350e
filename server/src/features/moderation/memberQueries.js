export function findMemberSummaries(client, { userIds, moderatorId, now }) {
  return client.queryRows(
    {
      name: 'findMemberSummaries',
      text: `
        SELECT users.id, users.status, profile.first_name,
               translate_city_name(
                 profile.city, profile.country_code, (SELECT locale FROM users WHERE id = $3)
               ) AS city,
               extract(year FROM age($2, profile.birth_date))::integer AS age,
               history.*
        FROM users
        JOIN profiles profile ON profile.user_id = users.id
        CROSS JOIN get_member_history(users.subject_hash) history
        WHERE users.id = ANY ($1)`,
    },
    [userIds, now, moderatorId],
  );
}
