import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, describe, it } from 'node:test';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createUploadQueue } from '../../src/features/media/createUploadQueue.js';
import { ApiError } from '../../src/http/ApiError.js';
import { getAccount, waitUntil } from '../support/clients.js';
import { createMan, createWoman, readPhotoFixture, signInMember } from '../support/factories.js';
import { listStoredFiles, uploadPhoto } from '../support/media.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const JPEG = await readPhotoFixture('upright.jpg');
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';

function createPart(name, value, fileName) {
  const fileNameParameter = fileName ? `; filename="${fileName}"` : '';
  return `--b\r\nContent-Disposition: form-data; name="${name}"${fileNameParameter}\r\n\r\n${value}\r\n`;
}

async function startUnfinishedUpload(member) {
  const request = http.request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await member.getAccessToken()}`,
      'Content-Type': MULTIPART_TYPE,
    },
  });
  request.write(createPart('file', 'first bytes', 'photo.jpg'));
  return request;
}

/** Returns a function that resolves once `uploadCount` uploads have entered the upload queue. */
function trackUploads(test) {
  const { mock } = test.mock.method(server.context.rateLimiter, 'consumeLimit');
  const listUploadCalls = () => mock.calls.filter(call => call.arguments[0] === 'upload');

  return async function waitForUploadCount(uploadCount) {
    await waitUntil(() => listUploadCalls().length === uploadCount);
    await Promise.all(listUploadCalls().map(call => call.result));
    await waitForNextTurn();
  };
}

describe('POST /media with a photo', () => {
  it('adds a pending photo after the existing ones', async () => {
    const member = await createWoman(server);

    const { status, data: photo } = await uploadPhoto(member, JPEG);

    assert.deepEqual([status, photo.moderation, photo.position], [201, 'pending', 1]);
    assert.deepEqual((await getAccount(member)).photos[1], photo);
  });

  it('hides the new photo from other members', async () => {
    const { data: photo } = await uploadPhoto(await createWoman(server), JPEG);

    const response = await (await createMan(server)).http.get(photo.url);

    assert.equal(response.status, 404);
  });

  it('stores the two renditions and no original', async () => {
    const member = await signInMember(server);

    const { data: photo } = await uploadPhoto(member, JPEG);

    assert.deepEqual(await listStoredFiles(server, member), [
      `photos/${photo.id}/blurred.webp`,
      `photos/${photo.id}/clear.jpg`,
    ]);
  });

  it('enqueues the screening job', async () => {
    const { data: photo } = await uploadPhoto(await signInMember(server), JPEG);

    const jobs = await server.database.queryRows(
      "SELECT name FROM pgboss.job WHERE data ->> 'photoId' = $1",
      [photo.id],
    );

    assert.deepEqual(jobs, [{ name: 'screen-photo' }]);
  });

  it('keeps six photos of ten parallel uploads', async () => {
    const member = await signInMember(server);

    const responses = await Promise.all(
      Array.from({ length: 10 }, () => uploadPhoto(member, JPEG)),
    );

    const results = responses.map(({ data }) => data.error?.code ?? data.position).sort();
    assert.deepEqual(results, [0, 1, 2, 3, 4, 5, ...Array(4).fill('photo_limit_reached')]);
    assert.equal((await listStoredFiles(server, member)).length, 12);
  });

  it('returns the sixth photo again when its clientId is repeated', async () => {
    const member = await createWoman(server, { photos: Array(5).fill({}) });
    const firstResponse = await uploadPhoto(member, JPEG, { clientId: 'upload-1' });

    const secondResponse = await uploadPhoto(member, JPEG, { clientId: 'upload-1' });

    assert.deepEqual(secondResponse.data, firstResponse.data);
    assert.equal((await listStoredFiles(server, member)).length, 12);
  });

  it('stores nothing when the transaction fails', async t => {
    const member = await signInMember(server);
    t.mock.method(server.context.jobQueue, 'enqueueJob', () =>
      Promise.reject(new ApiError('service_unavailable', 'Simulated queue failure')),
    );

    const response = await uploadPhoto(member, JPEG);

    assert.equal(response.status, 503);
    assert.deepEqual(await listStoredFiles(server, member), []);
  });

  it('returns 429 for the 31st upload in a minute', async () => {
    const member = await signInMember(server);
    await Promise.all(Array.from({ length: 30 }, () => uploadPhoto(member, Buffer.alloc(0))));

    const response = await uploadPhoto(member, JPEG);

    assert.equal(response.data.error.code, 'rate_limit_exceeded');
  });

  it('accepts a photo after the member aborts running and queued uploads', async test => {
    const waitForUploadCount = trackUploads(test);
    const member = await signInMember(server);
    const requests = await Promise.all(
      Array.from({ length: 5 }, () => startUnfinishedUpload(member)),
    );
    await waitForUploadCount(5);
    await Promise.all(requests.reverse().map(request => once(request.destroy(), 'error')));

    const response = await uploadPhoto(member, JPEG);

    assert.equal(response.data.position, 0);
  });

  it('closes stalled uploads, which lets a waiting one start', { timeout: 15_000 }, async test => {
    test.mock.timers.enable({ apis: ['setInterval'] });
    const waitForUploadCount = trackUploads(test);
    const member = await signInMember(server);
    const errorCodes = [];
    for (const request of await Promise.all([member, member].map(startUnfinishedUpload))) {
      request.on('error', error => errorCodes.push(error.code));
      test.after(() => request.destroy());
    }
    await waitForUploadCount(2);
    const response = uploadPhoto(member, JPEG);
    await waitForUploadCount(3);

    test.mock.timers.tick(10_000);

    assert.equal((await response).status, 201);
    assert.deepEqual(errorCodes, ['ECONNRESET', 'ECONNRESET']);
  });
});

const MALFORMED_BODIES = {
  'a JSON body': ['application/json', '{"mediaType":"photo"}'],
  'no boundary': ['multipart/form-data', 'text'],
  'an empty body': [MULTIPART_TYPE, ''],
  'no closing boundary': [MULTIPART_TYPE, createPart('file', 'bytes', 'photo.jpg')],
  'an invalid part header': [MULTIPART_TYPE, '--b\r\n invalid\r\n\r\nvalue\r\n--b--'],
  'an empty field name': [MULTIPART_TYPE, `${createPart('', 'value')}--b--`],
  'a nested field name': [MULTIPART_TYPE, `${createPart('mediaType[4294967294]', 'photo')}--b--`],
  'a 2 KB field': [MULTIPART_TYPE, `${createPart('mediaType', 'x'.repeat(2048))}--b--`],
  'three files': [MULTIPART_TYPE, `${createPart('file', 'bytes', 'photo.jpg').repeat(3)}--b--`],
};

const INVALID_FORMS = {
  'no mediaType': [createPart('file', 'bytes', 'photo.jpg'), { mediaType: 'required' }],
  'mediaType video': [createPart('mediaType', 'video'), { mediaType: 'invalid' }],
  'a repeated mediaType': [createPart('mediaType', 'photo').repeat(2), { mediaType: 'invalid' }],
  'a photo without a file': [createPart('mediaType', 'photo'), { file: 'required' }],
  'a selfie without frames': [createPart('mediaType', 'selfie'), { frontFile: 'required' }],
};

describe('POST /media with an invalid form', () => {
  async function postBody(contentType, body) {
    const member = await signInMember(server);
    return member.http.post('/media', Buffer.from(body), {
      headers: { 'Content-Type': contentType },
    });
  }

  for (const [description, [contentType, body]] of Object.entries(MALFORMED_BODIES)) {
    it(`returns 400 malformed_request for ${description}`, async () => {
      const response = await postBody(contentType, body);

      assert.deepEqual([response.status, response.data.error.code], [400, 'malformed_request']);
    });
  }

  for (const [description, [parts, expectedFields]] of Object.entries(INVALID_FORMS)) {
    it(`returns 400 naming the field for ${description}`, async () => {
      const response = await postBody(MULTIPART_TYPE, `${parts}--b--`);

      assert.deepEqual([response.status, response.data.error.fields], [400, expectedFields]);
    });
  }
});

describe('upload queue', () => {
  async function listStartedUploads(userIds) {
    const { runUpload } = createUploadQueue();
    const startedUserIds = [];
    for (const userId of userIds) {
      runUpload(userId, () => new Promise(() => startedUserIds.push(userId)));
    }
    await waitForNextTurn();
    return startedUserIds.sort();
  }

  it("starts another member's upload while a member's third one waits", async () => {
    assert.deepEqual(await listStartedUploads(['a', 'a', 'a', 'b']), ['a', 'a', 'b']);
  });

  it('starts 32 of the uploads of 40 members', async () => {
    const userIds = Array.from({ length: 40 }, (_value, index) => `user-${index}`);

    assert.equal((await listStartedUploads(userIds)).length, 32);
  });
});
