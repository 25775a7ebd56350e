import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium.js';
import { LOCALES } from '@wiama/common/enums.js';

const screenshotProjects = LOCALES.flatMap(appLocale =>
  ['large', 'small'].map(phoneSize => ({
    name: `screenshots-${appLocale}-${phoneSize}`,
    testMatch: 'saveScreenshots.js',
    use: { appLocale, phoneSize },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  globalSetup: './e2e/support/servePreview.js',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // Each test has its own server and database.
  fullyParallel: true,
  // One more than the cores of a CI machine, because a test often waits for the app's timers.
  workers: 3,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'acceptance', testMatch: '*.spec.js' }, ...screenshotProjects],
});
