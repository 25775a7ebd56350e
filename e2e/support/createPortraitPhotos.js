import { createPortrait } from '../../dev/seed/createPortrait.js';
import { createRenditions } from '../../server/src/images/createRenditions.js';

/** Resolves to a factory's `photos` attribute: `photoCount` illustrated portraits of one person. */
export function createPortraitPhotos(seed, gender, photoCount = 1) {
  return Promise.all(
    Array.from({ length: photoCount }, async (_value, photoIndex) => {
      const portrait = await createPortrait({
        seed,
        gender,
        backgroundIndex: seed.length + photoIndex,
      });
      return { renditions: await createRenditions(portrait) };
    }),
  );
}
