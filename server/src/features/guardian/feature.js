import { findOpenMatchSides } from '../matches/queries.js';
import { listExportEntries } from './exportEntries.js';
import { lockGuardianship } from './guardianshipQueries.js';
import { endGuardianship, leaveGuardianships } from './guardianships.js';
import { emitMatchesChanged, notifyGuardians } from './shareEvents.js';
import { addGuardiansToNewMatch } from './shares.js';

// A member's suspension only pauses a share, since nothing can be written until the reinstatement.
async function emitMemberStatusChanged(context, transaction, userId) {
  const matchIds = (await findOpenMatchSides(transaction, userId)).map(side => side.matchId);
  await emitMatchesChanged(context, transaction, matchIds);
}

export const guardianFeature = {
  listExportEntries,
  retentionRules: [
    { tableName: 'guardian_invitations', timeColumn: 'expires_at', retentionDays: 0 },
  ],
  onSharedMessageChanged: notifyGuardians,
  onMatchCreated: addGuardiansToNewMatch,
  onMatchEnded: (context, transaction, { matchId }) =>
    emitMatchesChanged(context, transaction, [matchId]),
  async onUserSuspended(context, transaction, userId) {
    await leaveGuardianships(context, transaction, { guardianId: userId });
    await emitMemberStatusChanged(context, transaction, userId);
  },
  onUserReinstated: emitMemberStatusChanged,
  async onUserDeleted(context, transaction, userId) {
    await leaveGuardianships(context, transaction, { guardianId: userId });
    const ownGuardianship = await lockGuardianship(transaction, userId);
    if (ownGuardianship) {
      await endGuardianship(context, transaction, ownGuardianship);
    }
  },
};
