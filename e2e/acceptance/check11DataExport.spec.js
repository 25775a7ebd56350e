import fs from 'node:fs/promises';
import { expect } from '@playwright/test';
import { addMessage } from '../../server/test/support/chat.js';
import { createReadyExport, readZipEntries } from '../../server/test/support/dataExports.js';
import {
  createMatchedPair,
  createWoman,
  FIXTURE_RENDITIONS,
} from '../../server/test/support/factories.js';
import { startJobWorkers, test } from '../support/fixtures.js';
import { openSettings } from '../support/navigation.js';
import { getButton, pressButton } from '../support/pageActions.js';

async function openExportScreen(openApp, t, member) {
  const page = await openApp(member);
  await openSettings(page, t);
  await pressButton(page, 'Export my data');
  return page;
}

test('check 11: a requested export becomes ready', async ({ server, openApp, t }) => {
  const page = await openExportScreen(openApp, t, await createWoman(server));
  await pressButton(page, 'Request my export');
  await expect(page.getByText('Export requested')).toBeVisible();

  await startJobWorkers(server);

  await expect(page.getByText('Your export is ready')).toBeVisible();
  await expect(page.getByText('The download expires on 18 March')).toBeVisible();
});

test('check 11: on day 7 the zip contains the profile, photo and sent messages', async ({
  server,
  openApp,
  t,
}) => {
  const { woman, man, matchId } = await createMatchedPair(server);
  await addMessage(server, woman, matchId, 'Sent');
  await addMessage(server, man, matchId, 'Received');
  await createReadyExport(server, woman);
  const page = await openExportScreen(openApp, t, woman);
  await getButton(page, 'Download the archive').waitFor();
  server.clock.advanceTime({ days: 6, hours: 23 });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download the archive'),
  ]);

  const entries = readZipEntries(await fs.readFile(await download.path()));
  expect(entries['profile.json']).toMatchObject({ firstName: 'Salma', birthDate: '1997-06-15' });
  expect(entries[`photos/${woman.photoIds[0]}.jpg`]).toEqual(FIXTURE_RENDITIONS.clear);
  expect(entries[`messages/${matchId}.json`]).toMatchObject([{ body: 'Sent' }]);
});

test('check 11: the download expires after 7 days', async ({ server, openApp, t }) => {
  const member = await createWoman(server);
  await createReadyExport(server, member);
  const page = await openExportScreen(openApp, t, member);
  await getButton(page, 'Download the archive').waitFor();
  server.clock.advanceTime({ days: 7 });

  await pressButton(page, 'Download the archive');

  await expect(page.getByText('Your export has expired')).toBeVisible();
  expect((await member.http.get('/me/export/file')).status).toBe(410);
});
