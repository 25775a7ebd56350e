import fs from 'node:fs';
import path from 'node:path';

// In order of preference. The headless shell builds no browser window, so a page costs less.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chrome-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium() {
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(candidate => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}
