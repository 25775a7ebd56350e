import { createPage } from '../../http/pagination.js';
import { getPublicProfiles } from './publicProfiles.js';

const PAGE_SIZE = 20;

/**
 * Resolves to `{profiles, nextCursor}` for one page of a list of members. `findRows(limit)` resolves
 * to their sort keys, each with the member's `id`, and checks visibility.
 */
export async function getProfilePage(context, user, findRows) {
  const { rows, nextCursor } = createPage(await findRows(PAGE_SIZE + 1), PAGE_SIZE, row => row);
  const userIds = rows.map(row => row.id);
  return { profiles: await getPublicProfiles(context, user, userIds), nextCursor };
}
