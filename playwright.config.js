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

// A test's page lives for seconds, too briefly for optimised code or a small heap to save time.
const V8_FLAGS = [
  '--no-opt',
  '--no-maglev',
  '--max-lazy',
  '--no-enable-lazy-source-positions',
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
];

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
    // createContextPool needs the pages of a context to share a process.
    launchOptions: {
      executablePath: findChromium(),
      args: ['--process-per-site', `--js-flags=${V8_FLAGS.join(' ')}`],
    },
  },
  projects: [{ name: 'acceptance', testMatch: '*.spec.js' }, ...screenshotProjects],
});
