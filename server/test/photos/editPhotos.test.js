import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import fc from 'fast-check';
import { getAccount } from '../support/clients.js';
import { createMan, createWoman, FIXTURE_RENDITIONS } from '../support/factories.js';
import { listStoredFiles, uploadPhoto } from '../support/media.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

function createMemberWithPhotos(photoCount) {
  return createWoman(server, { photos: Array(photoCount).fill({}) });
}

describe('PUT /me/photos/order', () => {
  it('stores any order of six photos', async () => {
    const member = await createMemberWithPhotos(6);
    const orders = fc.shuffledSubarray(member.photoIds, { minLength: 6 });

    const property = fc.asyncProperty(orders, async photoIds => {
      const { data } = await member.http.put('/me/photos/order', { photoIds });

      assert.deepEqual(
        data.photos.map(photo => photo.id),
        photoIds,
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  const INVALID_ORDERS = {
    'omits a photo': ([firstId]) => [firstId],
    'repeats a photo in place of another': ([firstId]) => [firstId, firstId],
    "names another member's photo": ([firstId], foreignId) => [foreignId, firstId],
  };
  for (const [description, createOrder] of Object.entries(INVALID_ORDERS)) {
    it(`returns 400 when photoIds ${description}`, async () => {
      const member = await createMemberWithPhotos(2);
      const photoIds = createOrder(member.photoIds, (await createMan(server)).photoIds[0]);

      const response = await member.http.put('/me/photos/order', { photoIds });

      assert.deepEqual(
        [response.status, response.data.error.fields],
        [400, { photoIds: 'invalid' }],
      );
    });
  }
});

describe('DELETE /me/photos/:id', () => {
  it('decrements the position of each later photo', async () => {
    const member = await createMemberWithPhotos(3);
    const [firstId, secondId, thirdId] = member.photoIds;

    const { data } = await member.http.delete(`/me/photos/${firstId}`);

    const positionById = Object.fromEntries(data.photos.map(photo => [photo.id, photo.position]));
    assert.deepEqual(positionById, { [secondId]: 0, [thirdId]: 1 });
  });

  it("deletes the photo's files", async () => {
    const member = await createMemberWithPhotos(2);
    const [removedId, keptId] = member.photoIds;

    await member.http.delete(`/me/photos/${removedId}`);

    assert.deepEqual(await listStoredFiles(server, member), [
      `photos/${keptId}/blurred.webp`,
      `photos/${keptId}/clear.jpg`,
    ]);
  });

  it("returns 404 for another member's photo", async () => {
    const owner = await createMemberWithPhotos(2);

    const response = await (await createMan(server)).http.delete(`/me/photos/${owner.photoIds[0]}`);

    assert.equal(response.status, 404);
  });

  it('keeps one photo when an active member removes all three in parallel', async () => {
    const member = await createMemberWithPhotos(3);

    const responses = await Promise.all(
      member.photoIds.map(photoId => member.http.delete(`/me/photos/${photoId}`)),
    );

    const results = responses.map(response => response.data.error?.code ?? response.status);
    assert.deepEqual(results.sort(), [200, 200, 'last_photo_required']);
  });

  it('removes the only photo during onboarding', async () => {
    const member = await createWoman(server, { user: { status: 'onboarding' } });

    const response = await member.http.delete(`/me/photos/${member.photoIds[0]}`);

    assert.deepEqual(response.data.photos, []);
  });

  it('hides a member who removes their only approved photo', async () => {
    const member = await createWoman(server, { photos: [{}, { moderation: 'pending' }] });
    const viewer = await createMan(server);

    await member.http.delete(`/me/photos/${member.photoIds[0]}`);

    assert.equal((await viewer.http.get(`/profiles/${member.userId}`)).status, 404);
  });
});

describe('DELETE /me/uploads/:clientId', () => {
  const sendUpload = member => uploadPhoto(member, FIXTURE_RENDITIONS.clear, { clientId: 'first' });
  const cancelUpload = member => member.http.delete('/me/uploads/first');

  async function listClientIds(member) {
    return (await getAccount(member)).photos.map(photo => photo.clientId);
  }

  it('deletes the photo that the upload added', async () => {
    const member = await createMemberWithPhotos(1);
    await sendUpload(member);

    await cancelUpload(member);

    assert.deepEqual(await listClientIds(member), [null]);
  });

  it('refuses an upload that arrives after its cancellation, and keeps no file', async () => {
    const member = await createMemberWithPhotos(1);
    const expectedFiles = await listStoredFiles(server, member);
    await cancelUpload(member);

    const response = await sendUpload(member);

    assert.deepEqual(response.data.error.fields, { clientId: 'invalid' });
    assert.deepEqual(await listStoredFiles(server, member), expectedFiles);
  });

  it('leaves no photo when it runs in parallel with the upload', async () => {
    const member = await createMemberWithPhotos(1);

    await Promise.all([sendUpload(member), cancelUpload(member)]);

    assert.deepEqual(await listClientIds(member), [null]);
  });

  it('can be repeated', async () => {
    const member = await createMemberWithPhotos(1);
    await cancelUpload(member);

    assert.equal((await cancelUpload(member)).status, 204);
  });

  it("leaves another member's upload with the same clientId", async () => {
    const member = await createMemberWithPhotos(1);
    await sendUpload(member);

    await cancelUpload(await createMan(server));

    assert.deepEqual(await listClientIds(member), [null, 'first']);
  });

  it("keeps the member's only photo", async () => {
    const member = await createMemberWithPhotos(1);
    await sendUpload(member);
    await member.http.delete(`/me/photos/${member.photoIds[0]}`);

    const response = await cancelUpload(member);

    assert.equal(response.data.error.code, 'last_photo_required');
  });
});
