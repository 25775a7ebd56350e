import { photoQueue } from './photos.js';
import { profileQueue } from './profiles.js';
import { reportQueue } from './reports.js';
import { selfieQueue } from './selfies.js';

/**
 * What differs between the queues. Each has:
 * - `findItem(client, itemId)`: `{id, userId, isOpen}`, or null.
 * - `loadDetails(client, itemIds, moderatorId)`: for each id, what the moderator needs to decide.
 * - `applyDecision(context, transaction, item, input)`: closes the item with decideItem's `input`,
 *   and resolves to the type of the member's notification, or to null for none.
 */
export const QUEUES = {
  photos: photoQueue,
  profiles: profileQueue,
  selfies: selfieQueue,
  reports: reportQueue,
};
