import { updateProfileVerification, updateSelfieStatus } from './queries.js';

/**
 * Verifies or rejects the selfie and its member. The caller has locked the member and checked that
 * the selfie is pending, and notifies the member.
 */
export async function applySelfieDecision(transaction, { selfieId, isApproved, reason, note }) {
  const outcome = isApproved ? { status: 'verified' } : { status: 'rejected', reason, note };
  const { userId } = await updateSelfieStatus(transaction, { selfieId, ...outcome });
  await updateProfileVerification(transaction, userId, outcome.status);
}
