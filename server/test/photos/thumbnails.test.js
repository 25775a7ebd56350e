import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { deletePhoto } from '../../src/features/photos/queries.js';
import { createRenditions } from '../../src/images/createRenditions.js';
import {
  createMan,
  createMatchedPair,
  createWoman,
  FIXTURE_RENDITIONS,
} from '../support/factories.js';
import { listStoredFiles } from '../support/media.js';
import { startTestServer } from '../support/startTestServer.js';
import { waitForBlockedStatement } from '../support/waitForBlockedStatement.js';

const server = await startTestServer();
after(() => server.close());

function requestThumbnail(viewer, owner) {
  return viewer.http.get(`/photos/${owner.photoIds[0]}?size=thumbnail`, {
    responseType: 'arraybuffer',
  });
}

async function listThumbnailFiles(member) {
  return (await listStoredFiles(server, member)).filter(key => key.includes('thumbnail'));
}

describe('GET /photos/:id?size=thumbnail', () => {
  const SIZE_CASES = [
    { photoSize: [600, 800], expectedSize: [240, 320] },
    { photoSize: [800, 600], expectedSize: [240, 180] },
    { photoSize: [150, 200], expectedSize: [150, 200] },
  ];
  for (const { photoSize, expectedSize } of SIZE_CASES) {
    it(`returns ${expectedSize.join('x')} pixels for a photo of ${photoSize.join('x')}`, async () => {
      const upload = await sharp(FIXTURE_RENDITIONS.clear)
        .resize(...photoSize)
        .toBuffer();
      const renditions = await createRenditions(upload);
      const owner = await createWoman(server, { photos: [{ renditions }] });

      const { data } = await requestThumbnail(owner, owner);

      const { width, height } = await sharp(data).metadata();
      assert.deepEqual([width, height], expectedSize);
    });
  }

  it('forbids caching', async () => {
    const { woman, man } = await createMatchedPair(server);

    const { headers } = await requestThumbnail(man, woman);

    assert.equal(headers['cache-control'], 'no-store');
  });

  it('returns the blurred rendition to a stranger when a clear thumbnail is stored', async () => {
    const owner = await createWoman(server);
    await requestThumbnail(owner, owner);

    const { data } = await requestThumbnail(await createMan(server), owner);

    assert.deepEqual(data, FIXTURE_RENDITIONS.blurred);
  });

  it('writes the file only for the first request', async testContext => {
    const owner = await createWoman(server);
    const writeFile = testContext.mock.method(server.context.storage, 'writeFile');

    await requestThumbnail(owner, owner);
    await requestThumbnail(owner, owner);

    assert.equal(writeFile.mock.callCount(), 1);
  });

  it('serves simultaneous first requests', async () => {
    const owner = await createWoman(server);

    const responses = await Promise.all([1, 2, 3].map(() => requestThumbnail(owner, owner)));

    assert.deepEqual(
      responses.map(response => response.status),
      [200, 200, 200],
    );
  });

  it('returns 400 for another size', async () => {
    const owner = await createWoman(server);

    const response = await owner.http.get(`/photos/${owner.photoIds[0]}?size=small`);

    assert.deepEqual(response.data.error.fields, { size: 'invalid' });
  });
});

describe("a photo's deletion", () => {
  it('deletes its thumbnail', async () => {
    const owner = await createWoman(server, { photos: [{}, {}] });
    await requestThumbnail(owner, owner);

    await owner.http.delete(`/me/photos/${owner.photoIds[0]}`);

    assert.deepEqual(await listThumbnailFiles(owner), []);
  });

  it('prevents a simultaneous request from storing a thumbnail', async () => {
    const owner = await createWoman(server, { photos: [{}, {}] });
    let thumbnailRequest;

    await server.database.runTransaction(async transaction => {
      await deletePhoto(transaction, owner.photoIds[0]);
      thumbnailRequest = requestThumbnail(owner, owner);
      await waitForBlockedStatement(server.database);
    });

    assert.equal((await thumbnailRequest).status, 404);
    assert.deepEqual(await listThumbnailFiles(owner), []);
  });
});
