import { findUserBySubject } from '../../server/src/features/auth/queries.js';
import { createPortraitPhotos } from './createPortraitPhotos.js';
import { generateMembers } from './generateMembers.js';
import { insertMember } from './insertMember.js';
import { describeLoginMembers } from './loginMembers.js';
import { seedActivity } from './seedActivity.js';
import { seedGuardian } from './seedGuardian.js';
import { APPLICANT_COUNT, seedDecisions, seedModerationQueue } from './seedModerationQueue.js';

async function seedMember(context, member) {
  const { subject, profile, photoCount } = member;
  const photos = await createPortraitPhotos(subject, profile.gender, photoCount);
  const { userId } = await insertMember(context, { ...member, photos });
  return { userId, ...profile };
}

/** Fills a new database with members, the test logins and a moderation queue. It runs once. */
export async function seedDatabase(context) {
  const now = context.clock.now();
  const descriptions = generateMembers(now);
  if (await findUserBySubject(context.database, descriptions[0].subject)) {
    return;
  }

  const applicants = descriptions.splice(-APPLICANT_COUNT);
  const members = await Promise.all(descriptions.map(member => seedMember(context, member)));

  for (const description of describeLoginMembers(now)) {
    const { userId, seekingGender } = await seedMember(context, description);
    const candidates = members.filter(member => member.gender === seekingGender);
    await seedActivity(
      context,
      { userId, role: description.user.role },
      candidates.map(candidate => candidate.userId),
    );
    await seedDecisions(context, userId);
  }
  await seedGuardian(context);

  const [reporterId, targetUserId] = members.slice(-2).map(member => member.userId);
  await seedModerationQueue(context, { applicants, reporterId, targetUserId });
}
