import fs from 'node:fs/promises';
import path from 'node:path';
import { describe } from 'node:test';

const TEST_DIRECTORY = path.join(import.meta.dirname, '..');
const SHARD_COUNT = 3;
// These take a quarter of the time. They are assigned first, so that the shards finish together.
const SLOW_FILE_PATHS = [
  'privacy/access.test.js',
  'operations/malformedInput.test.js',
  'chat/delivery.test.js',
  'discovery/swipeRaces.test.js',
  'discovery/swipes.test.js',
  'discovery/discoveryProperty.test.js',
].map(path.normalize);

async function listTestFiles() {
  const filePaths = await fs.readdir(TEST_DIRECTORY, { recursive: true });
  const testFilePaths = filePaths.filter(filePath => filePath.endsWith('.test.js')).sort();
  return [...new Set([...SLOW_FILE_PATHS, ...testFilePaths])];
}

/**
 * Runs the test files of shard `shardNumber` (1 to SHARD_COUNT) one after another in this process.
 * A process for each file would spend longer loading the server's modules than running its tests.
 */
export async function runShard(shardNumber) {
  const filePaths = (await listTestFiles()).filter(
    (_filePath, index) => index % SHARD_COUNT === shardNumber - 1,
  );

  for (const filePath of filePaths) {
    // The suite scopes the file's top-level hooks, so its server closes before the next one starts.
    await describe(filePath, () => import(path.join(TEST_DIRECTORY, filePath)));
  }
}
