import { deleteMatchNotifications } from './queries.js';

export const notificationsFeature = {
  retentionRules: [{ tableName: 'notifications', timeColumn: 'created_at', retentionDays: 90 }],
  onMatchEnded: (_context, transaction, { matchId }) =>
    deleteMatchNotifications(transaction, matchId),
};
