import { formatLocalDate } from '../../time.js';
import { decryptCursor, encryptCursor } from './cursor.js';
import { getPublicProfiles } from './publicProfiles.js';
import { findCandidates } from './queries.js';
import { getQuota } from './quota.js';
import { requireEligibleViewer } from './requireEligibleViewer.js';

const PAGE_SIZE = 20;

/**
 * Resolves to the body of GET /discovery. `cursor` holds a sort key rather than an offset, so
 * swipes that commit between two pages shift nothing.
 */
export async function getDiscoveryPage(context, user, cursor) {
  const { clock, config, database } = context;
  const after = cursor === undefined ? null : await decryptCursor(config, user.id, cursor);
  const today = formatLocalDate(clock.now(), user.timeZone);
  const [candidates, quota] = await Promise.all([
    findCandidates(database, { viewerId: user.id, today, after, limit: PAGE_SIZE + 1 }),
    getQuota(context, user),
    // findCandidates scans nothing for an ineligible viewer, so it need not wait for this check.
    requireEligibleViewer(database, user),
  ]);

  const userIds = candidates.slice(0, PAGE_SIZE).map(candidate => candidate.userId);
  const hasNextPage = candidates.length > PAGE_SIZE;
  const [profiles, nextCursor] = await Promise.all([
    getPublicProfiles(context, user, userIds),
    hasNextPage ? encryptCursor(config, user.id, candidates[PAGE_SIZE - 1]) : null,
  ]);
  return { profiles, quota, nextCursor };
}
