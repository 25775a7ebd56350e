import { applyRevisionDecision } from '../../profile/revisions.js';
import { findRevisionDetails, findRevisionItem } from './queries.js';

async function applyDecision(_context, transaction, item, { decision, reason, note }) {
  const isApproved = decision === 'approve';
  await applyRevisionDecision(transaction, { revisionId: item.id, isApproved, reason, note });
  return isApproved ? 'profile_approved' : 'profile_rejected';
}

export const profileQueue = {
  findItem: findRevisionItem,
  loadDetails: findRevisionDetails,
  applyDecision,
};
