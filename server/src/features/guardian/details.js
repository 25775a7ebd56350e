import { runWithUserLocks } from '../../database/runWithUserLocks.js';
import { ApiError } from '../../http/ApiError.js';
import { removeMessages } from '../chat/removeMessages.js';
import { findGuardianNumber } from '../reports/guardianNumbers.js';
import { emitAccountChanged } from '../users/emitAccountChanged.js';
import { lockGuardianship } from './guardianshipQueries.js';
import { endGuardianship } from './guardianships.js';
import { createNumberError, parseGuardianNumber } from './parseGuardianNumber.js';
import {
  clearReportedNumber,
  deleteGuardian,
  findCountryCode,
  findReportedCards,
  upsertGuardian,
} from './queries.js';

async function getAllowedNumber(client, memberId, text) {
  const phoneNumber = parseGuardianNumber(text, await findCountryCode(client, memberId));
  if ((await findGuardianNumber(client, { memberId, phoneNumber }))?.isRejected) {
    throw createNumberError('rejected');
  }
  return phoneNumber;
}

/** Stores `fields`, the result of guardianSchema, for `user`. */
export async function saveGuardian(context, user, fields) {
  if (user.status === 'onboarding') {
    throw new ApiError('onboarding_required', `User ${user.id} has status onboarding`);
  }
  await runWithUserLocks(context.database, [user.id], async transaction => {
    const typedNumber = fields.phoneNumber === '' ? null : fields.phoneNumber;
    const phoneNumber = typedNumber && (await getAllowedNumber(transaction, user.id, typedNumber));
    await upsertGuardian(transaction, user.id, { ...fields, phoneNumber });
    emitAccountChanged(context, transaction, user.id);
  });
}

/** Ends the guardian's access, and deletes the details and any invitation. */
export function removeGuardian(context, memberId) {
  return runWithUserLocks(context.database, [memberId], async transaction => {
    const guardianship = await lockGuardianship(transaction, memberId);
    if (guardianship) {
      await endGuardianship(context, transaction, guardianship);
    }
    await deleteGuardian(transaction, memberId);
    emitAccountChanged(context, transaction, memberId);
  });
}

/** Removes the number that a moderator rejected in `report` from every chat and from the details. */
export async function removeReportedNumber(context, transaction, report) {
  await clearReportedNumber(transaction, report.id);
  const messageIds = (await findReportedCards(transaction, report.id)).map(({ id }) => id);
  await removeMessages(context, transaction, messageIds);
  return 'message_removed';
}
