import { createIdSchema } from '@wiama/common/schemas/fields.js';
import { findMemberSummary } from './queries.js';

const userIdSchema = createIdSchema();

/** Restores the stored form of a support ID that was retyped, where O can stand for 0 and I for 1. */
function normalizeSupportId(text) {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1')
    .replace(/^(.{4})(.{4})/, '$1-$2-');
}

/** Resolves to the summary of an account. `identifier` is a support ID, user id or sign-in subject. */
export async function getMember(database, identifier) {
  const member = await findMemberSummary(database, {
    supportId: normalizeSupportId(identifier),
    userId: userIdSchema.isValidSync(identifier) ? identifier : null,
    authSubject: identifier,
  });
  if (!member) {
    throw new Error(`No account has the support ID, user id or sign-in subject ${identifier}`);
  }
  return member;
}

/** getMember for a command that changes the account. */
export async function getUndeletedMember(database, identifier) {
  const member = await getMember(database, identifier);
  if (member.status === 'deleted') {
    throw new Error(`Account ${member.supportId} is deleted`);
  }
  return member;
}
