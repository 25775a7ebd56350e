import { MAX_LIKE_COUNT } from '@wiama/common/limits.js';
import { getProfilePage } from '../discovery/getProfilePage.js';
import { countIncomingLikes, findLikesByScore, findLikesByTime } from './queries.js';

const EMPTY_PAGE = { profiles: [], nextCursor: null };
const QUERIES_BY_SORT = { newest: findLikesByTime, score: findLikesByScore };

function getSenderPage(context, user, { sort, after }) {
  const findLikes = QUERIES_BY_SORT[sort];
  return getProfilePage(context, user, limit =>
    findLikes(context.database, { viewerId: user.id, after, limit }),
  );
}

/** Resolves to the body of GET /likes. A free member receives the count and nothing else. */
export async function getLikesPage(context, user, { sort, after }) {
  const [likeCount, page] = await Promise.all([
    countIncomingLikes(context.database, { viewerId: user.id, limit: MAX_LIKE_COUNT }),
    user.isPremium ? getSenderPage(context, user, { sort, after }) : EMPTY_PAGE,
  ]);
  return { likeCount, ...page };
}
