import { crc32 } from 'node:zlib';
import { createRenditions } from '../../server/src/images/createRenditions.js';
import { createPortrait } from './createPortrait.js';

/** Resolves to the `photos` of insertMember or a factory: `photoCount` portraits of one person. */
export function createPortraitPhotos(seed, gender, photoCount = 1) {
  return Promise.all(
    Array.from({ length: photoCount }, async (_value, photoIndex) => {
      const backgroundIndex = crc32(seed) + photoIndex;
      const portrait = await createPortrait({ seed, gender, backgroundIndex });
      return { renditions: await createRenditions(portrait) };
    }),
  );
}
