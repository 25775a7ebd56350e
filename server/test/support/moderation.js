import { randomUUID } from 'node:crypto';
import { insertRow } from '../../../dev/seed/insertRow.js';
import { sendMessage } from '../../src/features/chat/service.js';
import { writeRenditions } from '../../src/images/imageFiles.js';
import { getAllPages } from './clients.js';
import { FIXTURE_RENDITIONS } from './factories.js';

/** Inserts a pending selfie without comparing it. `attributes` overrides columns and frames. */
export async function insertSelfie({ clock, context, database }, { userId }, attributes = {}) {
  const { frames = [FIXTURE_RENDITIONS, FIXTURE_RENDITIONS], ...columns } = attributes;
  const id = randomUUID();
  const frontStorageKey = `${userId}/selfies/${id}/front/`;
  const poseStorageKey = `${userId}/selfies/${id}/pose/`;
  await writeRenditions(context.storage, frontStorageKey, frames[0]);
  await writeRenditions(context.storage, poseStorageKey, frames[1]);
  await insertRow(database, 'selfies', {
    id,
    userId,
    frontStorageKey,
    poseStorageKey,
    pose: 'turn_left',
    allowsFaceMatching: true,
    createdAt: clock.now(),
    ...columns,
  });
  return id;
}

/** Sends each `[sender, body]` of `messages` in order, and resolves to their ids. */
export async function sendConversation({ context }, matchId, messages) {
  const messageIds = [];
  for (const [sender, body] of messages) {
    const { id } = await sendMessage(context, sender.userId, {
      matchId,
      body,
      clientId: randomUUID(),
    });
    messageIds.push(id);
  }
  return messageIds;
}

/** Reports the profile of `target` as fake, unless `fields` says otherwise. */
export function postReport(reporter, target, fields) {
  return reporter.http.post('/reports', {
    targetUserId: target.userId,
    context: 'profile',
    reason: 'fake',
    ...fields,
  });
}

export function postDecision(moderator, queue, itemId, fields = { decision: 'approve' }) {
  return moderator.http.post(`/moderation/${queue}/${itemId}/decision`, fields);
}

/** Resolves to the items about `member` in the moderator's `queue`, in queue order. */
export async function getQueueItems(moderator, queue, member) {
  const items = await getAllPages(moderator, `/moderation/${queue}`, 'items');
  return items.filter(item => item.userId === member.userId);
}

export async function claimItems(moderator, queue, fields) {
  return (await moderator.http.post(`/moderation/${queue}/claim`, fields)).data.items;
}
