import { authFeature } from './features/auth/feature.js';
import { chatFeature } from './features/chat/feature.js';
import { discoveryFeature } from './features/discovery/feature.js';
import { guardianFeature } from './features/guardian/feature.js';
import { matchesFeature } from './features/matches/feature.js';
import { moderationFeature } from './features/moderation/feature.js';
import { notificationsFeature } from './features/notifications/feature.js';
import { photosFeature } from './features/photos/feature.js';
import { preferencesFeature } from './features/preferences/feature.js';
import { profileFeature } from './features/profile/feature.js';
import { reportsFeature } from './features/reports/feature.js';
import { safetyFeature } from './features/safety/feature.js';
import { settingsFeature } from './features/settings/feature.js';
import { subscriptionFeature } from './features/subscription/feature.js';
import { usersFeature } from './features/users/feature.js';
import { verificationFeature } from './features/verification/feature.js';

/**
 * What each feature declares in its feature.js. Every property is optional.
 *
 * - `jobs`: as createJobQueue takes them.
 * - `listExportEntries(database, userId)`: yields `{name, json}` or `{name, imageStorageKey}` for
 *   each file of the member's export. Its queries list their columns, so that a column added later
 *   is not exported by accident.
 * - `storedFiles`: `{directory, findStorageKeys(database, userId)}`. A file under
 *   `<userId>/<directory>/` is deleted unless its key starts with a returned row's `storageKey`.
 * - `retentionRules`: `[{tableName, timeColumn, retentionDays}]`. A row is deleted `retentionDays`
 *   after the time in its `timeColumn`.
 *
 * Hooks run in the transaction that makes the change, after it, with the members locked. None may
 * depend on the order of this list.
 *
 * - `onPhotosChanged`: `(context, transaction, userId)`. The member has added or removed a photo.
 * - `onLikeReceived`: `(context, transaction, recipientId)`. It runs at most once for each sender,
 *   when their like enters the recipient's Liked you.
 * - `onVisibilityChanged`: `(context, transaction, userId)`. The member may be shown again.
 * - `onMatchCreated`, `onMatchEnded`: `(context, transaction, {matchId, userIds})`. An unmatch, a
 *   block, a report and a deletion each end a match. A suspension does after 30 days.
 * - `onSharedMessageChanged`: `(context, transaction, {messageId, isNew})`. It runs only in a chat
 *   with a guardian, with the match locked. For a new message it follows the delivery.
 * - `onUserSuspended`, `onUserReinstated`, `onUserDeleted`: `(context, transaction, userId)`.
 */
export const FEATURES = [
  authFeature,
  chatFeature,
  discoveryFeature,
  guardianFeature,
  matchesFeature,
  moderationFeature,
  notificationsFeature,
  photosFeature,
  preferencesFeature,
  profileFeature,
  reportsFeature,
  safetyFeature,
  settingsFeature,
  subscriptionFeature,
  usersFeature,
  verificationFeature,
];

export const JOBS = FEATURES.flatMap(feature => feature.jobs ?? []);
