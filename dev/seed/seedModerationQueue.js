import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { createReport } from '../../server/src/features/safety/reports.js';
import { writeRenditions } from '../../server/src/images/imageFiles.js';
import { createPortraitPhotos } from './createPortraitPhotos.js';
import { insertMember } from './insertMember.js';
import { insertRow } from './insertRow.js';

// The face detector finds no face in an illustration, so these results are set directly.
const SELFIE_RESULTS = [
  { allowsFaceMatching: true, faceMatchScore: 0.71, detectedPose: 'turn_left' },
  { allowsFaceMatching: false },
  { allowsFaceMatching: true, faceMatchScore: 0.58, detectedPose: 'turn_left' },
];

const DECISIONS = [
  { queue: 'photos', contentType: 'photo', decision: 'approve' },
  { queue: 'profiles', contentType: 'profile', decision: 'approve' },
  {
    queue: 'photos',
    contentType: 'photo',
    decision: 'reject',
    reason: 'low_quality',
    note: 'Too dark to see your face. Try one in daylight.',
  },
];

export const APPLICANT_COUNT = SELFIE_RESULTS.length;

async function seedApplicant(context, member, selfieResult, createdAt) {
  const { firstName, birthDate, gender, profession, bio, prompts } = member.profile;
  const [photo, frontFrame, poseFrame] = await createPortraitPhotos(member.subject, gender, 3);
  const { userId } = await insertMember(context, {
    ...member,
    user: { ...member.user, requiresFemaleModerator: gender === 'female' },
    profile: { ...member.profile, verification: 'pending', moderation: 'pending' },
    photos: [{ ...photo, moderation: 'pending', createdAt }],
  });
  const revision = { userId, firstName, birthDate, gender, profession, bio, prompts, createdAt };
  await insertRow(context.database, 'profile_revisions', revision);

  const id = randomUUID();
  const frontStorageKey = `${userId}/selfies/${id}/front/`;
  const poseStorageKey = `${userId}/selfies/${id}/pose/`;
  await writeRenditions(context.storage, frontStorageKey, frontFrame.renditions);
  await writeRenditions(context.storage, poseStorageKey, poseFrame.renditions);
  const selfie = { id, userId, frontStorageKey, poseStorageKey, pose: 'turn_left', createdAt };
  await insertRow(context.database, 'selfies', { ...selfie, ...selfieResult });
}

/** Gives `userId` a few past decisions, one a day. */
export async function seedDecisions({ clock, database }, userId) {
  for (const [index, decision] of DECISIONS.entries()) {
    const createdAt = subDays(clock.now(), index + 1);
    await insertRow(database, 'moderation_decisions', { ...decision, userId, createdAt });
  }
}

/** Queues the photo, profile and selfie of each of `applicants`, and one member's report. */
export async function seedModerationQueue(context, { applicants, reporterId, targetUserId }) {
  for (const [applicantIndex, member] of applicants.entries()) {
    const createdAt = subHours(context.clock.now(), applicants.length - applicantIndex);
    await seedApplicant(context, member, SELFIE_RESULTS[applicantIndex], createdAt);
  }
  await createReport(context, reporterId, {
    targetUserId,
    context: 'profile',
    reason: 'fake',
    note: 'I have seen this photo on another app, under another name.',
  });
}
