import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { profileSchema } from '@wiama/common/schemas/profile.js';
import { generateMembers } from '../../../dev/seed/generateMembers.js';
import { seedDatabase } from '../../../dev/seed/seedDatabase.js';
import { findQueueStatistics } from '../../src/features/moderation/queueQueries.js';
import { fetchAllProfiles } from '../support/discoveryRequests.js';
import { signInMember } from '../support/factories.js';
import { getSharedChats } from '../support/guardian.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());
await seedDatabase(server.context);

describe('development seed', () => {
  for (const [subject, expectedName] of [
    ['yusuf', 'Salma'],
    ['salma', 'Yusuf'],
  ]) {
    it(`puts ${expectedName} first in the Discover of dev:${subject}`, async () => {
      const [firstProfile] = await fetchAllProfiles(
        await signInMember(server, subject),
        '/discovery',
      );

      assert.equal(firstProfile.firstName, expectedName);
    });
  }

  for (const subject of ['yusuf', 'salma', 'premium']) {
    it(`gives dev:${subject} more than 25 candidates`, async () => {
      const profiles = await fetchAllProfiles(await signInMember(server, subject), '/discovery');

      assert.ok(profiles.length > 25, `Found ${profiles.length} candidates`);
    });

    it(`gives dev:${subject} seven likes and five matches`, async () => {
      const { http } = await signInMember(server, subject);

      assert.equal((await http.get('/likes')).data.likeCount, 7);
      assert.equal((await http.get('/matches')).data.matches.length, 5);
    });
  }

  for (const subject of ['yusuf', 'salma', 'premium', 'moderator']) {
    it(`repeats no quotation on the first 25 cards of dev:${subject}`, async () => {
      const profiles = await fetchAllProfiles(await signInMember(server, subject), '/discovery');

      const quotations = profiles.slice(0, 25).map(({ prompts, bio }) => prompts[0]?.answer ?? bio);

      assert.equal(new Set(quotations).size, 25);
    });
  }

  it('gives dev:guardian a shared chat with unread messages', async () => {
    const [{ member, unreadCount }] = await getSharedChats(await signInMember(server, 'guardian'));

    assert.deepEqual([member.firstName, unreadCount], ['Maryam', 4]);
  });

  it('queues only items that dev:moderator may take', async () => {
    const queues = await findQueueStatistics(server.database);

    assert.deepEqual(
      queues.filter(queue => queue.unassignableCount > 0),
      [],
    );
  });

  it('generates only prompts and plans that the API accepts', () => {
    const schema = profileSchema.pick(['prompts', 'marriagePlans']);

    const invalidMembers = generateMembers(server.clock.now()).filter(
      ({ profile }) => !schema.isValidSync(profile),
    );

    assert.deepEqual(invalidMembers, []);
  });

  it('adds no member on a second run', async () => {
    await seedDatabase(server.context);

    assert.deepEqual(await server.database.queryRow('SELECT count(*) FROM users'), { count: 149 });
  });
});
