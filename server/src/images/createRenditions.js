import sharp from 'sharp';

const CLEAR_MAX_SIZE = { width: 1200, height: 1600 };
// Six pixels are too few to hold facial features.
const THUMBNAIL_SIZE = { width: 6, height: 8 };
const BLURRED_SIZE = { width: 240, height: 320 };
const BLUR_SIGMA = 18;

function createClearRendition(upload) {
  return sharp(upload, { failOn: 'error' })
    .rotate()
    .resize({ ...CLEAR_MAX_SIZE, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer();
}

async function createBlurredRendition(clearRendition) {
  // sharp applies one resize for each pipeline, so the thumbnail needs its own.
  const thumbnail = await sharp(clearRendition).resize(THUMBNAIL_SIZE).png().toBuffer();
  return sharp(thumbnail).resize(BLURRED_SIZE).blur(BLUR_SIGMA).webp({ quality: 90 }).toBuffer();
}

/** Re-encodes the `upload` buffer as `{clear, blurred}`, both upright and without metadata. */
export async function createRenditions(upload) {
  const clear = await createClearRendition(upload);
  return { clear, blurred: await createBlurredRendition(clear) };
}
