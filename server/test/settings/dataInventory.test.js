// When a test of this file fails, also update common/legal/ and docs/privacy.md.
import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { after, describe, it } from 'node:test';
import { listExportEntries } from '../../src/features/settings/listExportEntries.js';
import { grantPremium } from '../../src/features/subscription/service.js';
import { createMemberWithHistory } from '../support/createMemberWithHistory.js';
import { listTablesWithoutCascade, listUnreadTables } from '../support/databaseCatalogue.js';
import { createReadyExport, downloadExportEntries } from '../support/dataExports.js';
import { createWoman } from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const TABLES_WITHOUT_MEMBER_DATA = ['cities', 'city_names', 'city_translations', 'migrations'];

const REASON_BY_UNEXPORTED_TABLE = {
  candidate_rankings: "A cache of other members' ids and distances",
  data_exports: 'Describes the export itself',
  moderation_leases: 'Would reveal a moderator, and that a report is open',
  notifications: "Repeats exported matches and decisions, or another member's like",
  rate_limits: 'Counts one minute of requests',
  report_message_copies: 'Would reveal a report about the member',
  report_photos: 'Would reveal a report about the member',
  report_views: "A moderator's position in a report about another member",
  reported_messages: 'Would reveal a report about the member',
  retained_conflicts: "Would reveal a moderator's block or report",
  search_profiles: 'An index of the exported profile',
  socket_io_attachments: 'Holds an event only while it is broadcast',
  suspended_subjects: 'Repeats the suspension in account.json',
};

const REASON_BY_TABLE_WITHOUT_CASCADE = {
  blocks: 'Applies to every later account of the two subject hashes',
  candidate_rankings: 'Expires after an hour, and its retention rule deletes it',
  rate_limits: 'The purge deletes its rows through the rate limiter',
  retained_conflicts: 'Kept by subject hash until its retention rule applies',
  socket_io_attachments: 'Holds an event only while it is broadcast',
  suspended_subjects: 'Applies to every later account of the subject hash',
  upheld_reports: 'Kept by subject hash until its retention rule applies',
};

const server = await startTestServer();
const { context, database } = server;
after(() => server.close());

function filterMemberTables(tableNames) {
  return tableNames.filter(tableName => !TABLES_WITHOUT_MEMBER_DATA.includes(tableName));
}

async function exportMember(member) {
  await createReadyExport(server, member);
  return downloadExportEntries(member);
}

const { member } = await createMemberWithHistory(server);
const entries = await exportMember(member);

describe('every table', () => {
  it('is read by the export, or listed with its reason', async () => {
    const unreadTables = await database.runTransaction(async transaction => {
      const exportContext = { ...context, database: transaction };
      await Readable.from(listExportEntries(exportContext, member.userId)).toArray();
      return listUnreadTables(transaction);
    });

    assert.deepEqual(filterMemberTables(unreadTables), Object.keys(REASON_BY_UNEXPORTED_TABLE));
  });

  it('is purged with the user row, or listed with its reason', async () => {
    assert.deepEqual(
      filterMemberTables(await listTablesWithoutCascade(database)),
      Object.keys(REASON_BY_TABLE_WITHOUT_CASCADE),
    );
  });

  it('has the retention period that the privacy policy states', () => {
    const rules = context.features.flatMap(feature => feature.retentionRules ?? []);

    assert.deepEqual(Object.fromEntries(rules.map(rule => [rule.tableName, rule.retentionDays])), {
      cancelled_uploads: 1,
      candidate_rankings: 0,
      daily_quotas: 3,
      guardian_invitations: 0,
      matches: 30,
      notifications: 90,
      retained_conflicts: 730,
      selfie_challenges: 2,
      sessions: 0,
      unblocks: 2,
      upheld_reports: 730,
    });
  });
});

describe('the export', () => {
  for (const [entryName, expectedFields] of [
    ['cancelled-uploads.json', ['clientId', 'createdAt']],
    ['daily-quotas.json', ['dateLocal', 'discoveriesUsed', 'superLikesUsed']],
    ['listing-ends.json', ['endedAt']],
    ['selfie-challenges.json', ['pose', 'expiresAt', 'usedAt']],
    ['sessions.json', ['pushToken', 'expiresAt']],
    ['unblocks.json', ['createdAt']],
  ]) {
    it(`has the member's own row in ${entryName}`, () => {
      assert.deepEqual(entries[entryName].map(Object.keys), [expectedFields]);
    });
  }

  it("has the expiry of the member's guardian invitation", async () => {
    const woman = await createWoman(server);
    await woman.http.put('/me/guardian', { relationship: 'father' });
    const { expiresAt } = (await woman.http.post('/me/guardian/invitation')).data;

    const { 'guardian.json': guardian } = await exportMember(woman);

    assert.equal(guardian.invitationExpiresAt, new Date(expiresAt).toISOString());
  });

  it('has the end of the Premium that the operator granted', async () => {
    const woman = await createWoman(server);
    const premiumUntil = await grantPremium(context, woman.userId, 30);

    const { 'account.json': account } = await exportMember(woman);

    assert.equal(account.premiumGrantedUntil, premiumUntil.toISOString());
  });
});
