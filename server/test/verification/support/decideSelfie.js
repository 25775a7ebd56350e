import { runWithUserLocks } from '../../../src/database/runWithUserLocks.js';
import { applySelfieDecision } from '../../../src/features/verification/decisions.js';

/** Applies a moderator's `decision`, `{selfieId, isApproved, reason, note}`. */
export function decideSelfie(server, member, decision) {
  return runWithUserLocks(server.database, [member.userId], transaction =>
    applySelfieDecision(transaction, decision),
  );
}
