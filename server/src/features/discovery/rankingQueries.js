/**
 * Scans for the first `rankingSize` candidates that sort after the candidate `after`, if one is
 * given, and stores them as the session's ranking. Resolves to the first `limit` of them. Fewer than
 * `limit` need no later page, and are not stored.
 */
export function rankCandidates(
  client,
  { viewerId, sessionId, today, limit, after, rankingSize, expiresAt },
) {
  const sortKey = [after?.score, after?.distanceMeters, after?.userId];
  return client.queryRows(
    {
      name: 'rankCandidates',
      text: `
        WITH candidate (user_id, score, distance_meters, rank) AS (
          SELECT * FROM get_candidate_page($1, $2, $3, $4, $5, $6) WITH ORDINALITY
        ), ranking AS (
          INSERT INTO candidate_rankings
            (session_id, expires_at, is_complete, user_ids, scores, distances_meters)
          SELECT $7, $8, count(*) < $3, array_agg(user_id), array_agg(score),
                 array_agg(distance_meters)
          FROM (SELECT * FROM candidate ORDER BY rank) sorted_candidate
          HAVING count(*) >= $9
          ON CONFLICT (session_id) DO UPDATE
          SET ranking_id = excluded.ranking_id,
              expires_at = excluded.expires_at,
              is_complete = excluded.is_complete,
              user_ids = excluded.user_ids,
              scores = excluded.scores,
              distances_meters = excluded.distances_meters
          RETURNING ranking_id
        )
        SELECT *, (SELECT ranking_id FROM ranking) FROM candidate WHERE rank <= $9 ORDER BY rank`,
    },
    [viewerId, today, rankingSize, ...sortKey, sessionId, expiresAt, limit],
  );
}

/**
 * Resolves to `{isComplete, candidates}`, with the next `limit` members of the ranking of the
 * candidate `after` who are still candidates, or to null if that ranking is not stored.
 */
export function findRankingPage(client, { viewerId, sessionId, today, limit, after, now }) {
  return client.queryRow(
    {
      name: 'findRankingPage',
      text: `
        SELECT is_complete,
               to_json(ARRAY(
                 SELECT json_build_object(
                   'userId', user_id, 'score', score, 'distanceMeters', distance_meters,
                   'rank', rank, 'rankingId', ranking_id
                 )
                 FROM get_ranking_page($1, $2, $3, ranking, $4)
               )) AS candidates
        FROM candidate_rankings ranking
        WHERE session_id = $5 AND ranking_id = $6 AND expires_at > $7`,
    },
    [viewerId, today, limit, after.rank, sessionId, after.rankingId, now],
  );
}
