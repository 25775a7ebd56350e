import { MAX_LIKE_COUNT } from '@wiama/common/limits.js';
import { createPage } from '../../http/pagination.js';
import { getPublicProfiles } from '../discovery/publicProfiles.js';
import { countIncomingLikes, findIncomingLikes } from './queries.js';

const PAGE_SIZE = 20;
const EMPTY_PAGE = { profiles: [], nextCursor: null };

async function getSenderPage(context, user, after) {
  const likes = await findIncomingLikes(context.database, {
    viewerId: user.id,
    after,
    limit: PAGE_SIZE + 1,
  });
  const { rows, nextCursor } = createPage(likes, PAGE_SIZE, like => like);
  const senderIds = rows.map(like => like.id);
  return { profiles: await getPublicProfiles(context, user, senderIds), nextCursor };
}

/** Resolves to the body of GET /likes. A free member receives the count and nothing else. */
export async function getLikesPage(context, user, after) {
  const [likeCount, page] = await Promise.all([
    countIncomingLikes(context.database, { viewerId: user.id, limit: MAX_LIKE_COUNT }),
    user.isPremium ? getSenderPage(context, user, after) : EMPTY_PAGE,
  ]);
  return { likeCount, ...page };
}
