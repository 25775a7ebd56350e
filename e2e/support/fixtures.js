import { test as baseTest, expect } from '@playwright/test';
import { findUser } from '../../server/src/features/users/queries.js';
import { startTestServer } from '../../server/test/support/startTestServer.js';
import { createContextPool } from './createContextPool.js';
import { createTranslator } from './translations.js';

// The clocks of the server and of every page start here, so no test depends on the real date or
// crosses the midnight at which quotas reset.
const START_TIME = '2027-03-11T18:30:00+01:00';
const BROWSER_LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
};

// Runs in the page before the app. A reload keeps what the app has stored since.
export function initializeSessionStorage({ apiUrl, credentials, notificationPermission }) {
  if (!sessionStorage.getItem('apiUrl')) {
    sessionStorage.setItem('apiUrl', apiUrl);
    sessionStorage.setItem('credentials', JSON.stringify(credentials));
    sessionStorage.setItem('notificationPermission', notificationPermission);
  }
}

// Runs in the page. Playwright's clock would also replace the timers and animation frames.
export function shiftPageClock(offsetMs) {
  const SystemDate = Date;
  window.Date = class extends SystemDate {
    static now = () => SystemDate.now() + offsetMs;

    constructor(...dateArguments) {
      super(...(dateArguments.length > 0 ? dateArguments : [Date.now()]));
    }
  };
}

export async function getCredentials({ userId, refreshToken, getAccessToken }) {
  return { userId, refreshToken, accessToken: await getAccessToken() };
}

async function getNotificationPermission({ database }, member) {
  const user = member && (await findUser(database, member.userId));
  return user?.status === 'onboarding' ? 'undetermined' : 'granted';
}

export const test = baseTest.extend({
  appLocale: ['en', { option: true }],
  phoneSize: ['large', { option: true }],

  /** Translates a key into `appLocale`. */
  async t({ appLocale }, provideFixture) {
    await provideFixture(createTranslator(appLocale));
  },

  /** The real server, on an empty database. Jobs stay queued until startJobWorkers is called. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async server({}, provideFixture) {
    const server = await startTestServer();
    server.clock.setTime(START_TIME);
    await provideFixture(server);
    await server.close();
  },

  contextPool: [
    ({ browser }, provideFixture) =>
      provideFixture(createContextPool(browser, process.env.PREVIEW_URL)),
    { scope: 'worker' },
  ],

  /**
   * `openApp(member)` opens the preview in its own browser context and resolves to its page. `member`
   * comes from the server's factories; without one the app starts signed out. An uncaught error in
   * any page fails the test.
   */
  async openApp({ contextPool, server, appLocale, phoneSize }, provideFixture) {
    const { viewport, insets } = PHONES[phoneSize];
    const pageErrors = [];

    await provideFixture(async member => {
      // Each unread chat that the test has arranged would otherwise cover the screen with a banner.
      await server.database.executeStatement('UPDATE messages SET is_notification_seen = true');
      const context = await contextPool.acquireContext(BROWSER_LOCALES[appLocale]);
      const page = await context.newPage();
      await page.setViewportSize(viewport);
      page.on('pageerror', error => pageErrors.push(error.stack));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.addInitScript(shiftPageClock, server.clock.now() - Date.now());
      await page.addInitScript(initializeSessionStorage, {
        apiUrl: server.url,
        credentials: member ? await getCredentials(member) : null,
        notificationPermission: await getNotificationPermission(server, member),
      });
      await page.goto(process.env.PREVIEW_URL);
      return page;
    });

    await contextPool.releaseContexts();
    expect(pageErrors).toEqual([]);
  },
});

/** Restarts the app in `page`, with its storage, signed in as `member`. */
export async function restartAsMember(page, member) {
  const credentials = JSON.stringify(await getCredentials(member));
  await page.evaluate(value => sessionStorage.setItem('credentials', value), credentials);
  await page.reload();
}

export function startJobWorkers({ context }) {
  return context.jobQueue.startWorkers(context);
}
