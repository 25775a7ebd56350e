import pLimit from 'p-limit';
import sharp from 'sharp';

const THUMBNAIL_MAX_SIZE = { width: 240, height: 320 };

// The queue of createRenditions would keep an avatar waiting for seconds behind a large upload.
const limitConcurrency = pLimit(1);

/** Resolves to a small WebP copy of the `clearRendition` buffer. */
export function createThumbnail(clearRendition) {
  return limitConcurrency(() =>
    sharp(clearRendition)
      .resize({ ...THUMBNAIL_MAX_SIZE, fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer(),
  );
}
