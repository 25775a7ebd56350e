import { readClearImage } from '../../images/imageFiles.js';

const MISSING_FILES_ENTRY_NAME = 'missing-files.json';

function formatJson(value) {
  return JSON.stringify(value, null, 2);
}

/** Resolves to the content of a feature's entry, or to null if its file is missing. */
async function readContent(storage, { json, imageStorageKey }) {
  try {
    return imageStorageKey ? await readClearImage(storage, imageStorageKey) : formatJson(json);
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

/**
 * Yields `{name, content}` for each file that a feature declares for the export of `userId`. A last
 * entry names those that the storage does not have, which no retry would find.
 */
export async function* listExportEntries({ database, features, logger, storage }, userId) {
  const missingNames = [];
  for (const feature of features) {
    for await (const entry of feature.listExportEntries?.(database, userId) ?? []) {
      const content = await readContent(storage, entry);
      if (content === null) {
        missingNames.push(entry.name);
      } else {
        yield { name: entry.name, content };
      }
    }
  }
  if (missingNames.length > 0) {
    logger.warn({ missingNames }, 'Export has missing files');
    yield { name: MISSING_FILES_ENTRY_NAME, content: formatJson(missingNames) };
  }
}
