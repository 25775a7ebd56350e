import fs from 'node:fs/promises';
import { expect } from '@playwright/test';
import { sendMessage } from '../server/src/features/chat/service.js';
import { readZipEntries } from '../server/test/support/dataExports.js';
import { createMatchedPair, FIXTURE_RENDITIONS } from '../server/test/support/factories.js';
import { createTranslator } from './screens/support/translations.js';
import { test } from './support/fixtures.js';
import { openSettings } from './support/myProfile.js';

test('check 11: an export is requested, then ready, and expires after 7 days', async ({
  server,
  openApp,
}) => {
  server.clock.setTime('2030-03-01T12:00:00Z');
  const { woman, man, matchId } = await createMatchedPair(server);
  await sendMessage(server.context, woman.userId, { matchId, body: 'Sent', clientId: '1' });
  await sendMessage(server.context, man.userId, { matchId, body: 'Received', clientId: '1' });
  const page = await openApp(woman);
  const downloadButton = page.getByRole('button', { name: 'Download the archive' });
  await openSettings(page, createTranslator('en'));
  await page.getByRole('button', { name: 'Export my data' }).click();

  await test.step('the export is requested, then ready', async () => {
    await page.getByRole('button', { name: 'Request my export' }).click();

    await expect(page.getByText('Export requested')).toBeVisible();
    await expect(page.getByText('The download expires on March 8')).toBeVisible();
  });

  await test.step('the zip holds her profile, her photo and only her messages', async () => {
    const [download] = await Promise.all([page.waitForEvent('download'), downloadButton.click()]);

    const entries = readZipEntries(await fs.readFile(await download.path()));
    expect(entries['profile.json']).toMatchObject({ firstName: 'Salma', birthDate: '1997-06-15' });
    expect(entries[`photos/${woman.photoIds[0]}.jpg`]).toEqual(FIXTURE_RENDITIONS.clear);
    expect(entries[`messages/${matchId}.json`]).toMatchObject([{ body: 'Sent' }]);
  });

  await test.step('after 7 days the download fails', async () => {
    server.clock.advanceTime({ days: 7 });

    await downloadButton.click();

    await expect(page.getByText('Your export has expired')).toBeVisible();
    expect((await woman.http.get('/me/export/file')).status).toBe(410);
  });
});
