import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { getAllPages } from '../support/clients.js';
import {
  createMan,
  createMatchedPair,
  createModerator,
  createWoman,
  FIXTURE_RENDITIONS,
} from '../support/factories.js';
import {
  getQueueItems,
  insertSelfie,
  postDecision,
  postReport,
  sendConversation,
} from '../support/moderation.js';
import { startTestServer } from '../support/startTestServer.js';

const PENDING_PHOTO = { moderation: 'pending' };

const server = await startTestServer();
const moderator = await createModerator(server);
after(() => server.close());

function getMedia(viewer, path) {
  return viewer.http.get(`/moderation/media/${path}`, { responseType: 'arraybuffer' });
}

describe('GET /moderation/:queue', () => {
  it('orders photos by severity, then oldest first', async () => {
    const member = await createWoman(server, {
      photos: [
        { ...PENDING_PHOTO, createdAt: '2026-01-02' },
        { ...PENDING_PHOTO, createdAt: '2026-01-01' },
        { ...PENDING_PHOTO, labels: ['no_face'] },
        { ...PENDING_PHOTO, labels: ['face_mismatch'] },
        { ...PENDING_PHOTO, labels: ['nudity'] },
      ],
    });

    const items = await getQueueItems(moderator, 'photos', member);

    assert.deepEqual(
      items.map(item => member.photoIds.indexOf(item.id)),
      [4, 3, 2, 1, 0],
    );
  });

  it('orders reports by severity, with a flagged phone number last', async () => {
    const { man, matchId } = await createMatchedPair(server);
    await sendConversation(server, matchId, [[man, '06 39 98 12 34']]);
    for (const reason of ['other', 'fake', 'harassment']) {
      await postReport(await createWoman(server), man, { reason });
    }

    const items = await getQueueItems(moderator, 'reports', man);

    assert.deepEqual(
      items.map(item => `${item.source} ${item.reason}`),
      ['member harassment', 'member fake', 'member other', 'system other'],
    );
  });

  it('pages through as many distinct items as it counts', async () => {
    const photos = Array(6).fill(PENDING_PHOTO);
    await Promise.all(Array.from({ length: 4 }, () => createWoman(server, { photos })));

    const items = await getAllPages(moderator, '/moderation/photos', 'items');

    const counts = (await moderator.http.get('/moderation/counts')).data;
    assert.ok(counts.photos >= 24);
    assert.deepEqual(
      [items.length, new Set(items.map(item => item.id)).size],
      [counts.photos, counts.photos],
    );
  });

  it('shows a new photo beside the verified selfie', async () => {
    const member = await createWoman(server, { photos: [PENDING_PHOTO] });
    const selfieId = await insertSelfie(server, member, { status: 'verified' });

    const [item] = await getQueueItems(moderator, 'photos', member);

    assert.equal(item.verifiedSelfie.url, `/moderation/media/${selfieId}`);
  });

  it('shows the old text, the new text and its labels for an edited profile', async () => {
    const member = await createWoman(server, { profile: { bio: 'Avant' } });
    await member.http.patch('/me/profile', { bio: 'insta: salma.b' });

    const [{ approved, submitted, labels }] = await getQueueItems(moderator, 'profiles', member);

    assert.deepEqual(
      [approved.bio, submitted.bio, labels],
      ['Avant', 'insta: salma.b', ['social_handle']],
    );
  });

  it('lists a profile that asks for money before an earlier one with a link', async () => {
    const members = [await createWoman(server), await createWoman(server)];
    await members[0].http.patch('/me/profile', { bio: 'example.be' });
    await members[1].http.patch('/me/profile', { bio: 'Western Union' });

    const { data } = await moderator.http.get('/moderation/profiles');

    const labels = data.items
      .filter(item => members.some(member => member.userId === item.userId))
      .flatMap(item => item.labels);
    assert.deepEqual(labels, ['money_request', 'link']);
  });

  it('shows the prompts, and the seekingGender that waits with a new gender', async () => {
    const prompts = [{ promptId: 'daily_faith', answer: 'Fajr' }];
    const member = await createWoman(server);
    await member.http.patch('/me/profile', { gender: 'male', seekingGender: 'female', prompts });

    const [{ approved, submitted }] = await getQueueItems(moderator, 'profiles', member);

    assert.deepEqual([approved.seekingGender, submitted.seekingGender], ['male', 'female']);
    assert.deepEqual([approved.prompts, submitted.prompts], [[], prompts]);
  });

  it('shows a selfie beside the photos that are not rejected', async () => {
    const member = await createWoman(server, {
      photos: [{}, PENDING_PHOTO, { moderation: 'rejected' }],
    });
    await insertSelfie(server, member);

    const [item] = await getQueueItems(moderator, 'selfies', member);

    assert.deepEqual(
      item.photos.map(photo => photo.id),
      member.photoIds.slice(0, 2),
    );
  });

  it("shows the member's history of reports and rejections", async () => {
    const man = await createMan(server, { photos: [PENDING_PHOTO, PENDING_PHOTO, {}] });
    await postDecision(moderator, 'photos', man.photoIds[0], {
      decision: 'reject',
      reason: 'other',
    });
    await postReport(await createWoman(server), man);
    await postReport(await createWoman(server), man);

    const [{ member }] = await getQueueItems(moderator, 'photos', man);

    assert.deepEqual(
      [member.reportCount, member.rejectionCount, member.suspensionCount],
      [2, 1, 0],
    );
  });

  it("omits the moderator's own items", async () => {
    const owner = await createWoman(server, {
      user: { role: 'moderator' },
      photos: [PENDING_PHOTO],
    });

    assert.deepEqual(await getQueueItems(owner, 'photos', owner), []);
  });

  it("omits a deleted member's photos", async () => {
    const member = await createWoman(server, { photos: [PENDING_PHOTO] });
    await member.http.delete('/me');

    assert.deepEqual(await getQueueItems(moderator, 'photos', member), []);
  });

  it('returns 404 for an unknown queue', async () => {
    assert.equal((await moderator.http.get('/moderation/constructor')).status, 404);
  });

  it('returns 400 for a malformed cursor', async () => {
    assert.equal((await moderator.http.get('/moderation/photos?cursor=abc')).status, 400);
  });
});

describe('GET /moderation/media/:id', () => {
  for (const [query, rendition] of [
    ['', 'clear'],
    ['?rendition=blurred', 'blurred'],
  ]) {
    it(`returns the ${rendition} rendition for the query "${query}"`, async () => {
      const member = await createWoman(server, { photos: [PENDING_PHOTO] });

      const response = await getMedia(moderator, member.photoIds[0] + query);

      assert.deepEqual(response.data, FIXTURE_RENDITIONS[rendition]);
    });
  }

  it('forbids caching', async () => {
    const member = await createWoman(server, { photos: [PENDING_PHOTO] });

    const response = await getMedia(moderator, member.photoIds[0]);

    assert.equal(response.headers['cache-control'], 'no-store');
  });

  it('returns each frame of a selfie', async () => {
    const frames = ['front', 'pose'].map(name => ({
      ...FIXTURE_RENDITIONS,
      clear: Buffer.from(name),
    }));
    const selfieId = await insertSelfie(server, await createWoman(server), { frames });

    const responses = [
      await getMedia(moderator, selfieId),
      await getMedia(moderator, `${selfieId}/pose`),
    ];

    assert.deepEqual(
      responses.map(response => String(response.data)),
      ['front', 'pose'],
    );
  });

  it("refuses a selfie to its owner and to the owner's match", async () => {
    const { woman, man } = await createMatchedPair(server);
    const selfieId = await insertSelfie(server, woman);

    const responses = await Promise.all(
      [woman, man].flatMap(viewer => [
        getMedia(viewer, selfieId),
        viewer.http.get(`/photos/${selfieId}`),
      ]),
    );

    assert.deepEqual(
      responses.map(response => response.status),
      [403, 404, 403, 404],
    );
  });

  it('returns 404 for a member without an open item', async () => {
    const member = await createMan(server);

    assert.equal((await getMedia(moderator, member.photoIds[0])).status, 404);
  });

  it("returns 404 once the member's last item is decided", async () => {
    const selfieId = await insertSelfie(server, await createWoman(server));
    await postDecision(moderator, 'selfies', selfieId);

    assert.equal((await getMedia(moderator, selfieId)).status, 404);
  });
});
