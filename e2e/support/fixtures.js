import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../server/test/support/startTestServer.js';

export const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
};

// Runs in the page before the app. A reload keeps what the app has stored since.
function initializeSessionStorage({ apiUrl, credentials }) {
  if (!sessionStorage.getItem('apiUrl')) {
    sessionStorage.setItem('apiUrl', apiUrl);
    sessionStorage.setItem('credentials', JSON.stringify(credentials));
  }
}

async function getCredentials({ userId, refreshToken, getAccessToken }) {
  return { userId, refreshToken, accessToken: await getAccessToken() };
}

export const test = baseTest.extend({
  /** The real server with its job workers, on an empty database. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async server({}, provideFixture) {
    const server = await startTestServer({ config: { runsJobWorkers: true } });
    await provideFixture(server);
    await server.close();
  },

  /**
   * `openApp(member, {locale, phone})` opens the preview in a new browser context and resolves to
   * its page. `member` comes from the server's factories; without one the app starts signed out.
   * An uncaught error in any page fails the test.
   */
  async openApp({ browser, server }, provideFixture) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (member, { locale = 'en', phone = PHONES.large } = {}) => {
      const context = await browser.newContext({
        viewport: phone.viewport,
        locale: locale === 'fr' ? 'fr-FR' : 'en-GB',
        timezoneId: 'Europe/Paris',
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
      await page.addInitScript(initializeSessionStorage, {
        apiUrl: server.url,
        credentials: member ? await getCredentials(member) : null,
      });
      await page.goto(process.env.PREVIEW_URL);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Runs the action `label` of a stand-in from the preview's Simulations menu. */
export async function runSimulation(page, label) {
  await page.getByTestId('stand-in-menu').click();
  await page.getByRole('button', { name: label, exact: true }).click();
}
