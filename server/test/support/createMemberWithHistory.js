import { randomUUID } from 'node:crypto';
import { insertRow } from '../../../dev/seed/insertRow.js';
import { sendMessage, setReaction } from '../../src/features/chat/service.js';
import { writeRenditions } from '../../src/images/imageFiles.js';
import {
  createMan,
  createMatch,
  createSwipe,
  createWoman,
  FIXTURE_RENDITIONS,
} from './factories.js';

export const PARTNER_MESSAGE = 'Wa alaykum salam';

let memberCount = 0;

async function addSelfie({ clock, context, database }, userId) {
  const id = randomUUID();
  const frontStorageKey = `${userId}/selfies/${id}/front/`;
  const poseStorageKey = `${userId}/selfies/${id}/pose/`;
  await writeRenditions(context.storage, frontStorageKey, FIXTURE_RENDITIONS);
  await writeRenditions(context.storage, poseStorageKey, FIXTURE_RENDITIONS);
  await insertRow(database, 'selfies', {
    id,
    userId,
    frontStorageKey,
    poseStorageKey,
    pose: 'turn_left',
    allowsFaceMatching: true,
    status: 'verified',
    createdAt: clock.now(),
  });
  await database.runTransaction(transaction =>
    context.jobQueue.enqueueJob(transaction, 'compare-selfie', { userId }),
  );
  return id;
}

async function addChat(server, member, partner, texts) {
  const { context } = server;
  const matchId = await createMatch(server, member, partner);
  await sendMessage(context, member.userId, { matchId, body: texts.message, clientId: '1' });
  const reply = await sendMessage(context, partner.userId, {
    matchId,
    body: PARTNER_MESSAGE,
    clientId: '1',
  });
  await setReaction(context, member.userId, { messageId: reply.id, emoji: '😊' });
  return matchId;
}

// The two members chat first, so that each report has messages to take a snapshot of.
async function addMutualReports(server, member, reporter, texts) {
  const matchId = await createMatch(server, member, reporter);
  await sendMessage(server.context, member.userId, { matchId, body: texts.message, clientId: '1' });
  const report = { context: 'profile', reason: 'harassment' };
  await member.http.post('/reports', {
    ...report,
    targetUserId: reporter.userId,
    note: texts.reportNote,
  });
  await reporter.http.post('/reports', { ...report, targetUserId: member.userId });
}

async function addOtherRows({ clock, database }, userId, otherUserId, texts) {
  const now = clock.now();
  const { firstName, profession, bio } = texts;
  const revision = { firstName, profession, bio, birthDate: '1998-03-01', gender: 'female' };
  const rows = [
    ['blocks', { blockerId: userId, blockedId: otherUserId, createdAt: now }],
    ['blocks', { blockerId: otherUserId, blockedId: userId, createdAt: now }],
    ['daily_quotas', { userId, dateLocal: now }],
    ['moderation_decisions', { userId, decision: 'approve', createdAt: now }],
    [
      'moderation_decisions',
      { moderatorId: userId, userId: otherUserId, decision: 'approve', createdAt: now },
    ],
    ['notifications', { id: randomUUID(), userId, type: 'profile_approved', createdAt: now }],
    ['profile_revisions', { userId, ...revision, createdAt: now }],
    ['selfie_challenges', { userId, pose: 'turn_left', expiresAt: now, usedAt: now }],
    ['subscriptions', { id: randomUUID(), userId, expiresAt: now }],
  ];
  for (const [tableName, row] of rows) {
    await insertRow(database, tableName, row);
  }
}

/**
 * Creates a member with a row in every table and a file of every kind but an export. `texts` holds
 * what she wrote; each value is unique, so that a test can search for it. `partner` is her match,
 * `liker` has liked her, and `reporter` and she have reported each other.
 */
export async function createMemberWithHistory(server) {
  const suffix = `#${++memberCount}#`;
  const profileTexts = {
    firstName: `N'Déye ${suffix}`,
    profession: `Midwife ${suffix}`,
    bio: `مريم ${suffix}`,
  };
  const texts = {
    ...profileTexts,
    message: `J'espère & <b>${suffix}</b>`,
    reportNote: `Note ${suffix}`,
  };
  const member = await createWoman(server, {
    profile: { ...profileTexts, birthDate: '1998-03-01' },
  });
  const [partner, liker, reporter, blockedMember] = await Promise.all(
    Array.from({ length: 4 }, () => createMan(server)),
  );

  const selfieId = await addSelfie(server, member.userId);
  const matchId = await addChat(server, member, partner, texts);
  await createSwipe(server, liker, member);
  await addMutualReports(server, member, reporter, texts);
  await addOtherRows(server, member.userId, blockedMember.userId, texts);
  return { member, partner, liker, reporter, matchId, selfieId, texts };
}
