import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import {
  createMan,
  createMatch,
  createModerator,
  createSwipe,
  createWoman,
  FIXTURE_RENDITIONS,
  PREMIUM_USER,
} from '../support/factories.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const PHOTO_STATES = ['pending', 'approved', 'rejected'];
const owner = await createWoman(server, {
  photos: PHOTO_STATES.map(moderation => ({ moderation })),
});
const approvedPhotoPath = `/photos/${owner.photoIds[1]}`;

async function createLiker() {
  const viewer = await createMan(server);
  await createSwipe(server, viewer, owner, 'superlike');
  return viewer;
}

async function createLikedPremiumMember() {
  const viewer = await createMan(server, { user: PREMIUM_USER });
  await createSwipe(server, owner, viewer);
  return viewer;
}

async function createMatchedMember() {
  const viewer = await createMan(server);
  return { ...viewer, matchId: await createMatch(server, owner, viewer) };
}

async function createFormerMatch() {
  const viewer = await createMatchedMember();
  await owner.http.delete(`/matches/${viewer.matchId}`);
  return viewer;
}

async function createBlockedMatch() {
  const viewer = await createMatchedMember();
  await owner.http.post('/blocks', { blockedId: viewer.userId });
  return viewer;
}

/** Resolves to the name of the rendition whose bytes the response holds, or else to its status. */
async function fetchRendition(viewer, path) {
  const { status, data } = await viewer.http.get(path, { responseType: 'arraybuffer' });
  return (
    Object.keys(FIXTURE_RENDITIONS).find(name => FIXTURE_RENDITIONS[name].equals(data)) ?? status
  );
}

// The expected result for a pending, an approved and a rejected photo.
const ACCESS_MATRIX = [
  ['an anonymous caller', () => ({ http: server.http }), [401, 401, 401]],
  ['an unmatched member', () => createMan(server), [404, 'blurred', 404]],
  ['a liker', createLiker, [404, 'blurred', 404]],
  ['a Premium member whom the owner liked', createLikedPremiumMember, [404, 'blurred', 404]],
  ['a match', createMatchedMember, [404, 'clear', 404]],
  ['a former match', createFormerMatch, [404, 'blurred', 404]],
  ['a blocked match', createBlockedMatch, [404, 404, 404]],
  ['the owner', () => owner, ['clear', 'clear', 'clear']],
  ['a moderator', () => createModerator(server), [404, 'blurred', 404]],
];

for (const [viewerDescription, createViewer, expectedResults] of ACCESS_MATRIX) {
  describe(`GET /photos/:id for ${viewerDescription}`, () => {
    for (const [photoIndex, photoState] of PHOTO_STATES.entries()) {
      it(`returns ${expectedResults[photoIndex]} when the photo is ${photoState}`, async () => {
        const viewer = await createViewer();

        const result = await fetchRendition(viewer, `/photos/${owner.photoIds[photoIndex]}`);

        assert.equal(result, expectedResults[photoIndex]);
      });
    }
  });
}

describe('GET /photos/:id', () => {
  it('returns the blurred rendition to a match who requests it', async () => {
    const viewer = await createMatchedMember();

    assert.equal(await fetchRendition(viewer, `${approvedPhotoPath}?rendition=blurred`), 'blurred');
  });

  it('returns the blurred rendition to an unmatched member who requests the clear one', async () => {
    const viewer = await createMan(server);

    assert.equal(await fetchRendition(viewer, `${approvedPhotoPath}?rendition=clear`), 'blurred');
  });

  it('sends a clear photo with Cache-Control: no-store', async () => {
    const viewer = await createMatchedMember();

    const response = await viewer.http.get(approvedPhotoPath);

    assert.equal(response.headers['cache-control'], 'no-store');
  });
});
