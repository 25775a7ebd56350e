import { addHours } from 'date-fns/addHours';
import { formatLocalDate } from '../../time.js';
import { findRankingPage, rankCandidates } from './rankingQueries.js';

const RANKING_SIZE = 200;
const RANKING_LIFETIME_HOURS = 1;

/**
 * Resolves to the next `limit` candidates of `user` after the candidate `after`, or from the start
 * if it is null. Each is its sort key, `{score, distanceMeters, userId}`, with its `rank` in the
 * stored ranking `rankingId`.
 *
 * It scans only if the ranking of `after` is missing, has expired or ends too soon. The new ranking
 * then starts at the sort key of `after`.
 */
export async function getCandidates({ clock, database }, user, { sessionId, after, limit }) {
  const now = clock.now();
  const today = formatLocalDate(now, user.timeZone);
  const pageQuery = { viewerId: user.id, sessionId, today, after, limit };

  const page = after?.rankingId ? await findRankingPage(database, { ...pageQuery, now }) : null;
  if (page && (page.isComplete || page.candidates.length === limit)) {
    return page.candidates;
  }
  const expiresAt = addHours(now, RANKING_LIFETIME_HOURS);
  return rankCandidates(database, { ...pageQuery, rankingSize: RANKING_SIZE, expiresAt });
}
