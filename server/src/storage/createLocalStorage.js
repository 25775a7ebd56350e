import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

async function ignoreMissingPath(operation) {
  try {
    return await operation;
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/**
 * Creates media storage in `rootDirectory`. Every key starts with `<userId>/`, so that one prefix
 * covers all the files of a member. A prefix is empty or ends with a slash.
 */
export function createLocalStorage(rootDirectory) {
  const resolvePath = key => path.join(rootDirectory, key);

  async function* listFiles(prefix) {
    const entries = await ignoreMissingPath(fs.opendir(resolvePath(prefix)));
    for await (const entry of entries ?? []) {
      const key = `${prefix}${entry.name}`;
      const stats = await ignoreMissingPath(fs.stat(resolvePath(key)));
      if (stats?.isDirectory()) {
        yield* listFiles(`${key}/`);
      } else if (stats) {
        yield { key, modifiedAt: stats.mtime };
      }
    }
  }

  return {
    /** Stores `content`, a Buffer or a readable stream. A reader never sees a partial file. */
    async writeFile(key, content) {
      const filePath = resolvePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await fs.mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      try {
        await fs.writeFile(temporaryPath, content, { mode: 0o600, flush: true });
        await fs.rename(temporaryPath, filePath);
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
    },
    /** Resolves to a readable stream, or to null if `key` does not exist. */
    async openFile(key) {
      const fileHandle = await ignoreMissingPath(fs.open(resolvePath(key)));
      return fileHandle?.createReadStream() ?? null;
    },
    /** Yields `{key, modifiedAt}` for each file under `prefix`. */
    listFiles,
    deleteFile: key => fs.rm(resolvePath(key), { force: true }),
    deletePrefix: prefix => fs.rm(resolvePath(prefix), { force: true, recursive: true }),
  };
}
