import { createHmac, randomInt } from 'node:crypto';
import {
  INVITATION_CODE_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_LIFETIME_HOURS,
  normalizeInvitationCode,
} from '@wiama/common/invitationCode.js';
import { addHours } from 'date-fns/addHours';
import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { createNotification } from '../notifications/service.js';
import { recordAgreements } from '../profile/queries.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import {
  deleteInvitation,
  findInvitation,
  hasPendingGuardianship,
  insertGuardianship,
  lockGuardianship,
  markUserGuardian,
  upsertInvitation,
} from './guardianshipQueries.js';
import { endGuardianship } from './guardianships.js';
import { hasSavedGuardian } from './queries.js';

function generateCode() {
  return Array.from(
    { length: INVITATION_CODE_LENGTH },
    () => INVITATION_CODE_ALPHABET[randomInt(INVITATION_CODE_ALPHABET.length)],
  ).join('');
}

// A code has 49 bits, so an unkeyed hash could be reversed from a copy of the database.
function hashCode({ tokenSecret }, code) {
  return createHmac('sha256', tokenSecret).update(`invitation:${code}`).digest('base64url');
}

/** Deletes the locked member's code, and declines a request that awaits confirmation. */
async function withdrawInvitation(context, transaction, memberId) {
  const guardianship = await lockGuardianship(transaction, memberId);
  if (guardianship?.isConfirmed) {
    throw new ApiError('guardian_already_confirmed', `User ${memberId} has a confirmed guardian`);
  }
  if (guardianship) {
    await endGuardianship(context, transaction, guardianship);
  }
  await deleteInvitation(transaction, memberId);
  emitAccountChanged(context, transaction, memberId);
}

export function cancelInvitation(context, memberId) {
  return runWithUserLocks(context.database, [memberId], transaction =>
    withdrawInvitation(context, transaction, memberId),
  );
}

/** Resolves to `{code, expiresAt}`. The code replaces any earlier code or unconfirmed request. */
export function createInvitation(context, memberId) {
  return runWithUserLocks(context.database, [memberId], async transaction => {
    if (!(await hasSavedGuardian(transaction, memberId))) {
      throw new ApiError('guardian_required', 'An invitation needs a saved relationship');
    }
    await withdrawInvitation(context, transaction, memberId);
    const code = generateCode();
    const codeHash = hashCode(context.config, code);
    const expiresAt = addHours(context.clock.now(), INVITATION_LIFETIME_HOURS);
    await upsertInvitation(transaction, { memberId, codeHash, expiresAt });
    return { code, expiresAt };
  });
}

/** Resolves to whether the invitation of `memberId` was usable. */
function requestGuardianship(context, memberId, request) {
  const { guardianId, now } = request;
  return runWithUserLocks(context.database, [memberId, guardianId], async transaction => {
    if (!(await insertGuardianship(transaction, request))) {
      return false;
    }
    await markUserGuardian(transaction, guardianId);
    await recordAgreements(transaction, guardianId, { hasAcceptedTerms: true, now });
    emitAccountChanged(context, transaction, memberId);
    emitAccountChanged(context, transaction, guardianId);
    await createNotification(context, transaction, memberId, { type: 'guardian_request' });
    return true;
  });
}

/** Every unusable `code` gets the same error. Its own user can repeat it until it is confirmed. */
export async function acceptInvitation(context, guardianId, { code, firstName }) {
  const { clock, config, database } = context;
  const codeHash = hashCode(config, normalizeInvitationCode(code));
  const request = { guardianId, codeHash, firstName, now: clock.now() };
  const invitation = await findInvitation(database, codeHash);
  const isAccepted =
    (invitation && (await requestGuardianship(context, invitation.memberId, request))) ||
    (await hasPendingGuardianship(database, request));
  if (!isAccepted) {
    throw new ApiError('invitation_invalid', 'code is wrong, used or expired');
  }
}
