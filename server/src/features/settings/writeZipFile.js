import { once } from 'node:events';

async function appendEntries(archive, entries) {
  for await (const { name, content } of entries) {
    // archiver queues without a limit. Waiting for each entry keeps only one in memory.
    await once(archive.append(content, { name }), 'entry');
  }
  await archive.finalize();
}

/**
 * Streams the async iterable `entries`, of `{name, content}`, into a zip at `fileKey`. If an entry
 * fails, so does the stream, and no file is stored.
 */
export async function writeZipFile(storage, fileKey, entries) {
  // archiver is slow to load, and most processes never build an export.
  const { ZipArchive } = await import('archiver');
  const archive = new ZipArchive();
  appendEntries(archive, entries).catch(error => archive.destroy(error));
  // Until storage starts to read, the stream has no other 'error' listener. Storage then rethrows.
  archive.on('error', () => archive.abort());
  await storage.writeFile(fileKey, archive);
}
