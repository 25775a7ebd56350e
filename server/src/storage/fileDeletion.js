import { isConnectionError } from '../database/isConnectionError.js';

/** Deletes the files under `prefix`. A failure is only logged, since deleteOrphanFiles retries. */
export async function discardFiles({ logger, storage }, prefix) {
  try {
    await storage.deletePrefix(prefix);
  } catch (error) {
    logger.warn({ err: error }, 'File deletion failed');
  }
}

/** Resolves to `storeUpload()`, which writes files under `prefix` and then their row. */
export async function discardFilesOnError(context, prefix, storeUpload) {
  try {
    return await storeUpload();
  } catch (error) {
    // After a lost connection the row may have committed, so the files must stay.
    if (!isConnectionError(error)) {
      await discardFiles(context, prefix);
    }
    throw error;
  }
}
