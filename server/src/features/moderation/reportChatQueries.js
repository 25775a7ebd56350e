const MESSAGE_COLUMNS = `
  report.id AS report_id, message.id, message.sequence, message.body, message.labels,
  message.is_from_target, message.is_reported, message.is_removed, message.created_at`;

/** For each report, up to `limit` messages around the reported ones, or else the last `limit`. */
export function findExcerptMessages(client, { reportIds, limit }) {
  return client.queryRows(
    {
      name: 'findExcerptMessages',
      text: `
        SELECT excerpt.*
        FROM reports report
        LEFT JOIN reported_messages first_reported
          ON first_reported.report_id = report.id AND first_reported.message_id = report.ref_id
        CROSS JOIN LATERAL (
          SELECT ${MESSAGE_COLUMNS}
          FROM get_evidence_messages(report) message
          WHERE (first_reported.sequence IS NULL OR message.is_near_reported)
            -- A stored chat has no gap, so no earlier message can be in the excerpt.
            AND message.sequence >= coalesce((
              SELECT least(
                last_sequence,
                (SELECT min(sequence) FROM reported_messages WHERE report_id = report.id)
              ) - $2::integer
              FROM matches
              WHERE id = report.match_id
            ), 0)
          ORDER BY abs(message.sequence - first_reported.sequence), message.sequence DESC
          LIMIT $2
        ) excerpt
        WHERE report.id = ANY ($1)
        ORDER BY excerpt.sequence`,
    },
    [reportIds, limit],
  );
}

export function findMessagePage(client, { reportId, sortKey, limit }) {
  return client.queryRows(
    `SELECT page.*
     FROM reports report
     CROSS JOIN LATERAL (
       SELECT ${MESSAGE_COLUMNS}
       FROM get_evidence_messages(report) message
       WHERE ($2::integer IS NULL OR message.sequence < $2)
         -- A whole chat has no gap, so its page is a range of sequences.
         AND message.sequence >= coalesce((
           SELECT coalesce($2, last_sequence) - $3::integer
           FROM matches
           WHERE id = report.match_id AND report.source = 'member'
         ), 0)
       ORDER BY message.sequence DESC
       LIMIT $3
     ) page
     WHERE report.id = $1
     ORDER BY page.sequence DESC`,
    [reportId, sortKey?.sequence, limit],
  );
}

/** The target's partner in each report's chat or, without one, its reporter. */
export function findOtherMembers(client, reportIds) {
  return client.queryRows(
    `SELECT report.id AS report_id, coalesce(profile.first_name, '') AS first_name,
            ARRAY(
              SELECT phone_number FROM guardian_numbers WHERE member_id = profile.user_id
              UNION
              SELECT phone_number FROM guardians
              WHERE member_id = profile.user_id AND phone_number IS NOT NULL
            ) AS guardian_numbers
     FROM reports report
     LEFT JOIN match_sides side
       ON side.match_id = report.match_id AND side.user_id = report.target_user_id
     JOIN profiles profile ON profile.user_id = coalesce(side.other_user_id, report.reporter_id)
     WHERE report.id = ANY ($1)`,
    [reportIds],
  );
}
