import { readClearImage } from '../../images/imageFiles.js';

async function readContent(storage, { json, imageStorageKey }) {
  return imageStorageKey ? readClearImage(storage, imageStorageKey) : JSON.stringify(json, null, 2);
}

/** Yields `{name, content}` for each file that a feature declares for the export of `userId`. */
export async function* listExportEntries({ database, features, storage }, userId) {
  for (const feature of features) {
    for await (const entry of feature.listExportEntries?.(database, userId) ?? []) {
      yield { name: entry.name, content: await readContent(storage, entry) };
    }
  }
}
