import fs from 'node:fs';
import path from 'node:path';

/** Returns the paths of the component tests that mock no module, and so can share their modules. */
export function listShardedFiles() {
  return fs
    .readdirSync('src', { recursive: true })
    .filter(filePath => filePath.endsWith('.test.jsx'))
    .map(filePath => path.resolve('src', filePath))
    .filter(filePath => !fs.readFileSync(filePath, 'utf8').includes('jest.mock('))
    .sort();
}
