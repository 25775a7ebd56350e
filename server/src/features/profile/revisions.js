import {
  publishRevision,
  rejectUnapprovedProfile,
  updateRevisionStatus,
} from './revisionQueries.js';

/**
 * Publishes or rejects the pending revision `revisionId`. The caller has locked the member. A
 * rejection leaves an approved profile visible with its approved values.
 */
export async function applyRevisionDecision(transaction, { revisionId, isApproved, reason, note }) {
  if (isApproved) {
    await updateRevisionStatus(transaction, revisionId, { status: 'approved' });
    await publishRevision(transaction, revisionId);
  } else {
    await updateRevisionStatus(transaction, revisionId, { status: 'rejected', reason, note });
    await rejectUnapprovedProfile(transaction, revisionId);
  }
}
