import path from 'node:path';
import { listShardedFiles } from './listShardedFiles.js';

const SHARD_COUNT = 3;

/**
 * Defines the tests of shard `shardNumber` (1 to SHARD_COUNT) in this Jest environment. With an
 * environment for each file, V8 would load and optimise the whole app again for each.
 */
export function defineShard(shardNumber) {
  const filePaths = listShardedFiles().filter(
    (_filePath, index) => index % SHARD_COUNT === shardNumber - 1,
  );
  for (const filePath of filePaths) {
    // The suite scopes the file's top-level hooks.
    describe(path.relative('.', filePath), () => {
      jest.requireActual(filePath);
    });
  }
}
