import { runMemberTransaction } from '../../../src/database/memberTransactions.js';
import { applySelfieDecision } from '../../../src/features/verification/decisions.js';

/** Applies a moderator's `decision`, `{selfieId, isApproved, reason, note}`. */
export function decideSelfie(server, member, decision) {
  return runMemberTransaction(server.database, member.userId, transaction =>
    applySelfieDecision(transaction, decision),
  );
}
