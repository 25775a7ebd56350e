import fs from 'node:fs/promises';
import { expect } from '@playwright/test';
import { addMessage } from '../../server/test/support/chat.js';
import { readZipEntries } from '../../server/test/support/dataExports.js';
import { createMatchedPair, FIXTURE_RENDITIONS } from '../../server/test/support/factories.js';
import { startJobWorkers, test } from '../support/fixtures.js';
import { openSettings } from '../support/navigation.js';
import { getButton, pressButton } from '../support/pageActions.js';

test('check 11: an export is requested, then ready, and expires after 7 days', async ({
  server,
  openApp,
  t,
}) => {
  const { woman, man, matchId } = await createMatchedPair(server);
  await addMessage(server, woman, matchId, 'Sent');
  await addMessage(server, man, matchId, 'Received');
  const page = await openApp(woman);
  const downloadButton = getButton(page, 'Download the archive');
  await openSettings(page, t);
  await pressButton(page, 'Export my data');

  await test.step('the export is requested on 11 March, then ready', async () => {
    await pressButton(page, 'Request my export');

    await expect(page.getByText('Export requested')).toBeVisible();
    await startJobWorkers(server);
    await expect(page.getByText('Your export is ready')).toBeVisible();
    await expect(page.getByText('The download expires on 18 March')).toBeVisible();
  });

  await test.step('on day 7 the zip holds her profile, photo and sent messages', async () => {
    server.clock.advanceTime({ days: 6, hours: 23 });

    const [download] = await Promise.all([page.waitForEvent('download'), downloadButton.click()]);

    const entries = readZipEntries(await fs.readFile(await download.path()));
    expect(entries['profile.json']).toMatchObject({ firstName: 'Salma', birthDate: '1997-06-15' });
    expect(entries[`photos/${woman.photoIds[0]}.jpg`]).toEqual(FIXTURE_RENDITIONS.clear);
    expect(entries[`messages/${matchId}.json`]).toMatchObject([{ body: 'Sent' }]);
  });

  await test.step('after 7 days the download fails', async () => {
    server.clock.advanceTime({ hours: 1 });

    await downloadButton.click();

    await expect(page.getByText('Your export has expired')).toBeVisible();
    expect((await woman.http.get('/me/export/file')).status).toBe(410);
  });
});
