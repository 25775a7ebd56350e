import { MAX_LIKE_COUNT } from '@wiama/common/limits.js';
import { getProfilePage } from '../discovery/getProfilePage.js';
import { countIncomingLikes, findIncomingLikes } from './queries.js';

const EMPTY_PAGE = { profiles: [], nextCursor: null };

function getSenderPage(context, user, after) {
  return getProfilePage(context, user, limit =>
    findIncomingLikes(context.database, { viewerId: user.id, after, limit }),
  );
}

/** Resolves to the body of GET /likes. A free member receives the count and nothing else. */
export async function getLikesPage(context, user, after) {
  const [likeCount, page] = await Promise.all([
    countIncomingLikes(context.database, { viewerId: user.id, limit: MAX_LIKE_COUNT }),
    user.isPremium ? getSenderPage(context, user, after) : EMPTY_PAGE,
  ]);
  return { likeCount, ...page };
}
