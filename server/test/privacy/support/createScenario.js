import sharp from 'sharp';
import { createRenditions } from '../../../src/images/createRenditions.js';
import { addMessage } from '../../support/chat.js';
import { deleteAllMembers } from '../../support/discoveryRequests.js';
import {
  createMan,
  createMatch,
  createWoman,
  FIXTURE_RENDITIONS,
} from '../../support/factories.js';
import { insertSelfie, postReport } from '../../support/moderation.js';

// No other member has these values or images, so a response that holds one is about the owner.
export const OWNER_PROFILE = {
  firstName: 'Soumaya',
  profession: 'Pharmacienne',
  birthDate: '2000-10-23',
  lat: 45.7713,
};
export const OWNER_RENDITIONS = {
  approved: await createRenditions(await sharp(FIXTURE_RENDITIONS.clear).flip().toBuffer()),
  unpublished: await createRenditions(await sharp(FIXTURE_RENDITIONS.clear).negate().toBuffer()),
};

/**
 * Empties the database and creates the `owner`, whose data the access table is about. She has an
 * approved, a pending and a rejected photo, an item in each moderation queue, and the match
 * `matchId` with `partner`.
 */
export async function createScenario(server, ownerSettings) {
  await deleteAllMembers(server);
  const { approved, unpublished } = OWNER_RENDITIONS;
  const [owner, partner, reporter] = await Promise.all([
    createWoman(server, {
      user: ownerSettings,
      profile: OWNER_PROFILE,
      photos: [
        { renditions: approved },
        { renditions: unpublished, moderation: 'pending' },
        { renditions: unpublished, moderation: 'rejected' },
      ],
    }),
    // Without a photo, these two are in nobody's Discover or counts.
    createMan(server, { photos: [] }),
    createMan(server, { photos: [] }),
  ]);
  const selfieId = await insertSelfie(server, owner, { frames: [unpublished, unpublished] });
  const matchId = await createMatch(server, owner, partner);
  await addMessage(server, owner, matchId);
  await owner.http.patch('/me/profile', { bio: 'A text that awaits review' });
  await postReport(reporter, owner);
  return { server, owner, partner, matchId, selfieId };
}
