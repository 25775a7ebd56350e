import { deleteMatchNotifications } from './queries.js';
import { notifyNewLike } from './service.js';

export const notificationsFeature = {
  retentionRules: [{ tableName: 'notifications', timeColumn: 'created_at', retentionDays: 90 }],
  onLikeReceived: notifyNewLike,
  onMatchEnded: (_context, transaction, { matchId }) =>
    deleteMatchNotifications(transaction, matchId),
};
