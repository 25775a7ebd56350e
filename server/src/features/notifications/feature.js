import { NOTIFICATION_RETENTION_DAYS } from '@wiama/common/limits.js';
import { deleteMatchNotifications } from './queries.js';
import { notifyNewLike } from './service.js';

export const notificationsFeature = {
  retentionRules: [
    {
      tableName: 'notifications',
      timeColumn: 'created_at',
      retentionDays: NOTIFICATION_RETENTION_DAYS,
    },
  ],
  onLikeReceived: notifyNewLike,
  onMatchEnded: (_context, transaction, { matchId }) =>
    deleteMatchNotifications(transaction, matchId),
};
