import { randomUUID } from 'node:crypto';
import { insertRow } from '../../../dev/seed/insertRow.js';
import { setReaction } from '../../src/features/chat/service.js';
import { createBlock } from './discoveryRequests.js';
import { createMan, createMatch, createSwipe, createWoman } from './factories.js';
import { addContactCard, createSharedChat } from './guardian.js';
import { insertSelfie, postReport, sendConversation } from './moderation.js';

export const PARTNER_MESSAGE = 'Wa alaykum salam';

let memberCount = 0;

async function addSelfie(server, member) {
  await server.database.runTransaction(transaction =>
    server.context.jobQueue.enqueueJob(transaction, 'compare-selfie', { userId: member.userId }),
  );
  await insertSelfie(server, member, { status: 'verified' });
}

async function addChat(server, member, partner, texts) {
  const matchId = await createMatch(server, member, partner);
  const [, messageId] = await sendConversation(server, matchId, [
    [member, texts.message],
    [partner, PARTNER_MESSAGE],
  ]);
  await setReaction(server.context, member.userId, { messageId, emoji: '😊' });
  return matchId;
}

// The two members chat first, so that each report has messages as evidence.
async function addMutualReports(server, member, reporter, texts) {
  const matchId = await addChat(server, member, reporter, texts);
  await member.http.delete(`/matches/${matchId}`, { data: { unmatchMessageId: 'not_ready' } });
  const report = await postReport(member, reporter, { note: texts.reportNote });
  await postReport(reporter, member);
  const view = { reportId: report.data.id, moderatorId: member.userId, revision: 1 };
  await insertRow(server.database, 'report_views', view);
}

// The member shares a chat with her guardian, and is the guardian of another member.
async function addGuardianships(server, member) {
  const { matchId } = await createSharedChat(server, { woman: member });
  await addContactCard(server, member, matchId);
  await createSharedChat(server, { guardian: member });
}

async function addOtherRows({ clock, database }, userId, otherUserId, texts) {
  const now = clock.now();
  const { firstName, profession, bio } = texts;
  const revision = { firstName, profession, bio, birthDate: '1998-03-01', gender: 'female' };
  const rows = [
    ['cancelled_uploads', { userId, clientId: 'cancelled', createdAt: now }],
    ['daily_quotas', { userId, dateLocal: now }],
    ['listing_ends', { userId, endedAt: now }],
    ['moderation_decisions', { userId, decision: 'approve', createdAt: now }],
    [
      'moderation_decisions',
      { moderatorId: userId, userId: otherUserId, decision: 'approve', createdAt: now },
    ],
    ['moderation_leases', { moderatorId: userId, userId, expiresAt: now }],
    ['notifications', { id: randomUUID(), userId, type: 'profile_approved', createdAt: now }],
    ['profile_revisions', { userId, ...revision, createdAt: now }],
    ['selfie_challenges', { userId, pose: 'turn_left', expiresAt: now, usedAt: now }],
    ['subscriptions', { id: randomUUID(), userId, expiresAt: now }],
    ['unblocks', { userId, createdAt: now }],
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
    promptAnswer: `Mint tea ${suffix}`,
    message: `J'espère & <b>${suffix}</b>`,
    reportNote: `Note ${suffix}`,
  };
  const member = await createWoman(server, {
    profile: {
      ...profileTexts,
      birthDate: '1998-03-01',
      prompts: [{ promptId: 'small_joy', answer: texts.promptAnswer }],
    },
  });
  const [partner, liker, reporter, blockedMember] = await Promise.all(
    Array.from({ length: 4 }, () => createMan(server)),
  );

  await addSelfie(server, member);
  const matchId = await addChat(server, member, partner, texts);
  await insertRow(server.database, 'unmatch_messages', {
    matchId,
    senderId: partner.userId,
    recipientId: member.userId,
    unmatchMessageId: 'not_ready',
    createdAt: server.clock.now(),
  });
  await createSwipe(server, liker, member);
  await addMutualReports(server, member, reporter, texts);
  await createBlock(server, member, blockedMember);
  await createBlock(server, blockedMember, member);
  await addGuardianships(server, member);
  await addOtherRows(server, member.userId, blockedMember.userId, texts);
  return { member, partner, liker, reporter, matchId, texts };
}
