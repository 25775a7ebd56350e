import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer as readStream } from 'node:stream/consumers';
import { after, describe, it } from 'node:test';
import { createLocalStorage } from '../../src/storage/createLocalStorage.js';
import { createS3Storage } from '../../src/storage/createS3Storage.js';

// Larger than one part of a multipart upload.
const LARGE_FILE_BYTES = 6 * 1024 * 1024;
const CONTENT = Buffer.from('content');

function defineContractTests(storage) {
  const createPrefix = () => `${randomUUID()}/`;
  const listFiles = prefix => Readable.from(storage.listFiles(prefix)).toArray();
  const listKeys = async prefix => (await listFiles(prefix)).map(file => file.key).sort();

  it('returns the bytes of a stored buffer', async () => {
    const key = `${createPrefix()}photo.jpg`;

    await storage.writeFile(key, CONTENT);

    assert.deepEqual(await readStream(await storage.openFile(key)), CONTENT);
  });

  it('returns the bytes of a stored stream', async () => {
    const key = `${createPrefix()}export.zip`;
    const content = randomBytes(LARGE_FILE_BYTES);

    await storage.writeFile(key, Readable.from([content]));

    assert.ok(content.equals(await readStream(await storage.openFile(key))));
  });

  it('stores nothing when the stream fails', async () => {
    const prefix = createPrefix();
    async function* generateFailingContent() {
      yield CONTENT;
      throw new Error('Simulated source stream failure');
    }

    const write = storage.writeFile(`${prefix}export.zip`, Readable.from(generateFailingContent()));

    await assert.rejects(write, /Simulated source stream failure/);
    assert.deepEqual(await listKeys(prefix), []);
  });

  it('returns null for a missing key', async () => {
    assert.equal(await storage.openFile(`${createPrefix()}missing.jpg`), null);
  });

  it('lists the nested keys under a prefix', async () => {
    const prefix = createPrefix();
    await storage.writeFile(`${prefix}a.jpg`, CONTENT);
    await storage.writeFile(`${prefix}photos/b.jpg`, CONTENT);

    assert.deepEqual(await listKeys(prefix), [`${prefix}a.jpg`, `${prefix}photos/b.jpg`]);
  });

  it('lists the modification time', async () => {
    const prefix = createPrefix();
    await storage.writeFile(`${prefix}a.jpg`, CONTENT);

    const [{ modifiedAt }] = await listFiles(prefix);

    assert.ok(Math.abs(Date.now() - modifiedAt.getTime()) < 60_000);
  });

  it('accepts a repeated deletion of one file', async () => {
    const key = `${createPrefix()}a.jpg`;
    await storage.writeFile(key, CONTENT);
    await storage.deleteFile(key);

    await storage.deleteFile(key);

    assert.equal(await storage.openFile(key), null);
  });

  it('deletes only the files under a prefix', async () => {
    const prefix = createPrefix();
    await storage.writeFile(`${prefix}photos/a.jpg`, CONTENT);
    await storage.writeFile(`${prefix}selfies/b.jpg`, CONTENT);

    await storage.deletePrefix(`${prefix}photos/`);

    assert.deepEqual(await listKeys(prefix), [`${prefix}selfies/b.jpg`]);
  });
}

const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'wiama-storage-'));
after(() => fs.rm(directory, { recursive: true }));

describe('local storage', () => defineContractTests(createLocalStorage(directory)));

const endpoint = process.env.TEST_S3_ENDPOINT;

describe('S3 storage', { skip: !endpoint && 'TEST_S3_ENDPOINT is not set' }, () => {
  // The bucket and the keys are those that .ci/run gives SeaweedFS.
  const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
  defineContractTests(
    createS3Storage({ endpoint, region: 'us-east-1', bucket: 'wiama-test', ...credentials }),
  );
});
