import { MAX_CANDIDATE_COUNT } from '@wiama/common/limits.js';
import { formatLocalDate } from '../../time.js';
import { mergePreferenceChanges } from '../preferences/service.js';
import { recordActivity } from './activity.js';
import { decryptCursor, encryptCursor } from './cursor.js';
import { getProfilePage } from './getProfilePage.js';
import { getPublicProfiles } from './publicProfiles.js';
import { countCandidates } from './queries.js';
import { getQuota } from './quota.js';
import { getCandidates } from './rankings.js';
import { requireEligibleViewer } from './requireEligibleViewer.js';
import { findOwnSwipes } from './swipeQueries.js';

const PAGE_SIZE = 20;

/**
 * Resolves to the body of GET /discovery. `cursor` holds the last candidate of the previous page,
 * so swipes that commit between two pages shift nothing.
 */
export async function getDiscoveryPage(context, user, { sessionId, cursor }) {
  const { config, database } = context;
  const after = cursor === undefined ? null : await decryptCursor(config, user.id, cursor);
  const [candidates, quota] = await Promise.all([
    getCandidates(context, user, { sessionId, after, limit: PAGE_SIZE + 1 }),
    getQuota(context, user),
    // getCandidates finds nothing for an ineligible viewer, so it need not wait for this check.
    requireEligibleViewer(database, user),
    after === null && recordActivity(context, user.id),
  ]);

  const userIds = candidates.slice(0, PAGE_SIZE).map(candidate => candidate.userId);
  const hasNextPage = candidates.length > PAGE_SIZE;
  const [profiles, nextCursor] = await Promise.all([
    getPublicProfiles(context, user, userIds),
    hasNextPage ? encryptCursor(config, user.id, candidates[PAGE_SIZE - 1]) : null,
  ]);
  return { profiles, quota, nextCursor };
}

/** Resolves to the number of candidates that `user` would have after the preference `changes`. */
export async function getCandidateCount({ clock, database }, user, changes) {
  const [preferences] = await Promise.all([
    mergePreferenceChanges(database, user, changes),
    requireEligibleViewer(database, user),
  ]);
  return countCandidates(database, {
    viewerId: user.id,
    preferences,
    today: formatLocalDate(clock.now(), user.timeZone),
    limit: MAX_CANDIDATE_COUNT,
  });
}

/** Resolves to the body of GET /swipes. The `action` 'like' includes Super Likes. */
export function getSwipeHistoryPage(context, user, { action, after }) {
  const isPass = action === 'pass';
  return getProfilePage(context, user, limit =>
    findOwnSwipes(context.database, { viewerId: user.id, isPass, after, limit }),
  );
}
