import { subMinutes } from 'date-fns/subMinutes';
import { findUserBySubject } from '../../server/src/features/auth/queries.js';
import { signIn } from '../../server/src/features/auth/service.js';
import { sendMessage } from '../../server/src/features/chat/service.js';
import { saveGuardian } from '../../server/src/features/guardian/details.js';
import { confirmGuardianship } from '../../server/src/features/guardian/guardianships.js';
import {
  acceptInvitation,
  createInvitation,
} from '../../server/src/features/guardian/invitations.js';
import { addGuardianToChat } from '../../server/src/features/guardian/shares.js';
import { listMatches } from '../../server/src/features/matches/service.js';
import { MAX_MATCH_PAGE_SIZE } from '@wiama/common/schemas/chat.js';

const MESSAGE_INTERVAL_MINUTES = 4;
// They continue the first of CONVERSATIONS.
const SHARED_MESSAGES = [
  { isOwn: true, isReply: true, body: 'Saturday it is. My father is reading along from here.' },
  { body: 'Assalamu alaikum, uncle. May I call you beforehand to introduce myself?' },
  { isOwn: true, type: 'guardian_contact' },
  { body: 'Barak Allahu fik. I’ll call this evening, after Maghrib.' },
];

async function connectMember(context, guardianId, subject, details) {
  const member = await findUserBySubject(context.database, subject);
  await saveGuardian(context, member, { phoneNumber: '06 39 98 12 34', ...details });
  const { code } = await createInvitation(context, member.id);
  await acceptInvitation(context, guardianId, { code, firstName: 'Ahmed' });
  await confirmGuardianship(context, member.id, {});
  return member.id;
}

/** Creates the guardian's test login. His daughter shares her latest chat, and his niece none. */
export async function seedGuardian(context) {
  const { user: guardian } = await signIn(context, { identityToken: 'dev:guardian' });
  const father = { relationship: 'father', isAddedToNewMatches: true };
  const memberId = await connectMember(context, guardian.id, 'premium', father);
  await connectMember(context, guardian.id, 'moderator', { relationship: 'uncle' });

  const { matches } = await listMatches(context, memberId, { limit: MAX_MATCH_PAGE_SIZE });
  const {
    id: matchId,
    member: otherMember,
    lastMessage,
  } = matches.find(match => match.lastMessage);
  const createPastContext = laterMessageCount => {
    const time = subMinutes(
      context.clock.now(),
      (laterMessageCount + 1) * MESSAGE_INTERVAL_MINUTES,
    );
    return { ...context, clock: { now: () => time } };
  };

  await addGuardianToChat(createPastContext(SHARED_MESSAGES.length), memberId, matchId);
  for (const [index, { isOwn, isReply, ...content }] of SHARED_MESSAGES.entries()) {
    const pastContext = createPastContext(SHARED_MESSAGES.length - index - 1);
    await sendMessage(pastContext, isOwn ? memberId : otherMember.userId, {
      ...content,
      matchId,
      clientId: `seed-shared-${index}`,
      lastSeenSequence: lastMessage.sequence + 1 + index,
      replyToId: isReply ? lastMessage.id : null,
    });
  }
}
