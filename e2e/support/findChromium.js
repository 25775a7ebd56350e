import fs from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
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
