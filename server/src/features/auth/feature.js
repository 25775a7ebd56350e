import { endUserSessions } from './service.js';

export const authFeature = {
  retentionRules: [{ tableName: 'sessions', timeColumn: 'expires_at', retentionDays: 0 }],
  onUserSuspended: endUserSessions,
  onUserDeleted: endUserSessions,
};
