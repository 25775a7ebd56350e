import assert from 'node:assert/strict';
import { insertMemberReport } from '../../src/features/reports/queries.js';
import { JOBS } from '../../src/features.js';
import { postDecision } from './moderation.js';

export const SUSPENSION = { decision: 'suspend', reason: 'scam', note: 'Demandes d’argent' };

export function postBlock(blocker, blocked) {
  return blocker.http.post('/blocks', { blockedId: blocked.userId });
}

/** Suspends `member`, who need not be visible to anyone, on a new report without a reporter. */
export async function suspendMember({ clock, database }, moderator, member) {
  const report = await insertMemberReport(database, {
    targetUserId: member.userId,
    context: 'profile',
    reason: 'fake',
    snapshot: {},
    createdAt: clock.now(),
  });
  const response = await postDecision(moderator, 'reports', report.id, SUSPENSION);
  assert.equal(response.status, 200);
}

export function reinstateMember(moderator, { userId }) {
  return moderator.http.delete(`/moderation/suspensions/${userId}`);
}

/** Moves the clock by `duration`, then runs each job that has a schedule. */
export async function runScheduledJobsAfter(server, duration) {
  server.clock.advanceTime(duration);
  for (const job of JOBS.filter(({ cron }) => cron)) {
    await job.handleJob(server.context, {});
  }
}
