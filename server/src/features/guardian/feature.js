import { listExportEntries } from './exportEntries.js';
import { lockGuardianship } from './guardianshipQueries.js';
import { endGuardianship, leaveGuardianships } from './guardianships.js';
import { emitSharedMatchEnded, notifyGuardians } from './shareEvents.js';
import { addGuardiansToNewMatch, removeAllChatGuardians } from './shares.js';

export const guardianFeature = {
  listExportEntries,
  retentionRules: [
    { tableName: 'guardian_invitations', timeColumn: 'expires_at', retentionDays: 0 },
  ],
  onSharedMessageChanged: notifyGuardians,
  onMatchCreated: addGuardiansToNewMatch,
  onMatchEnded: emitSharedMatchEnded,
  async onUserSuspended(context, transaction, userId) {
    await leaveGuardianships(context, transaction, { guardianId: userId });
    await removeAllChatGuardians(context, transaction, userId);
  },
  async onUserDeleted(context, transaction, userId) {
    await leaveGuardianships(context, transaction, { guardianId: userId });
    const ownGuardianship = await lockGuardianship(transaction, userId);
    if (ownGuardianship) {
      await endGuardianship(context, transaction, ownGuardianship);
    }
  },
};
