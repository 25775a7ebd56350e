import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createMan, createModerator, createWoman } from '../support/factories.js';
import { postReport } from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const PROMPTS = [{ promptId: 'daily_faith', answer: 'Fajr' }];

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

async function getItem(appVersion, queue, member) {
  const headers = { 'X-App-Version': appVersion };
  const { data } = await moderator.http.get(`/moderation/${queue}`, { headers });
  return data.items.find(item => item.userId === member.userId);
}

for (const [description, appVersion, expectedBio] of [
  ['the 1.0.0 app, which sends no version, gets the answers after', undefined, 'Salam\n\nFajr'],
  ['a later app gets only', '1.1.0', 'Salam'],
]) {
  describe(description, () => {
    it('a submitted bio', async () => {
      const member = await createWoman(server, { profile: { bio: 'Salam' } });
      await member.http.patch('/me/profile', { prompts: PROMPTS });

      const { approved, submitted } = await getItem(appVersion, 'profiles', member);

      assert.deepEqual([approved.bio, submitted.bio], ['Salam', expectedBio]);
    });

    it('a reported bio', async () => {
      const member = await createWoman(server, { profile: { bio: 'Salam', prompts: PROMPTS } });
      await postReport(await createMan(server), member);

      const { snapshot } = await getItem(appVersion, 'reports', member);

      assert.equal(snapshot.profile.bio, expectedBio);
    });
  });
}
