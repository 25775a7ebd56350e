import assert from 'node:assert/strict';
import { JOBS } from '../../src/features.js';
import { createWoman } from './factories.js';
import { postDecision, postReport } from './moderation.js';

export const SUSPENSION = { decision: 'suspend', reason: 'scam', note: 'Demandes d’argent' };

export function postBlock(blocker, blocked) {
  return blocker.http.post('/blocks', { blockedId: blocked.userId });
}

/** Suspends `member` on the report of a new member. */
export async function suspendMember(server, moderator, member) {
  const report = await postReport(await createWoman(server), member);
  const response = await postDecision(moderator, 'reports', report.data.id, SUSPENSION);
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
