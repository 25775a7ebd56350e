import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium.js';
import { LOCALES } from '@wiama/common/enums.js';

const SCENE_FILES = '*.scenes.js';

const screenshotProjects = LOCALES.flatMap(locale =>
  ['large', 'small'].map(phoneName => ({
    name: `screenshots-${locale}-${phoneName}`,
    testMatch: SCENE_FILES,
    metadata: { locale, phoneName, savesScreenshots: true },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  globalSetup: './e2e/support/servePreview.js',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testMatch: '*.spec.js' },
    {
      // Acceptance check 12: every scene in French, with no English string on any screen.
      name: 'acceptance-12-french',
      testMatch: SCENE_FILES,
      metadata: { locale: 'fr', phoneName: 'small' },
    },
    ...screenshotProjects,
  ],
});
