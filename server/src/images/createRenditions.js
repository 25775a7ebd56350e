import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError.js';
import { applyIccProfile } from './applyIccProfile.js';
import { openImage } from './openImage.js';

const CLEAR_MAX_SIZE = { width: 1200, height: 1600 };
const MIN_SIDE_LENGTH = 150;
// Six pixels are too few to hold facial features.
const BLUR_SOURCE_SIZE = { width: 6, height: 8 };
const BLURRED_SIZE = { width: 240, height: 320 };
const BLUR_SIGMA = 18;
// A pipeline occupies a core and one of libuv's four threads, both of which requests also need.
const MAX_CONCURRENT_IMAGE_COUNT = 1;

const limitConcurrency = pLimit(MAX_CONCURRENT_IMAGE_COUNT);

// No image is decoded twice, so the cache would only keep originals in memory.
sharp.cache(false);

async function createClearRendition(upload) {
  try {
    const { image, iccProfile } = await openImage(upload);
    const resizedImage = image
      .resize({ ...CLEAR_MAX_SIZE, fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' });
    const srgbImage = iccProfile ? await applyIccProfile(resizedImage, iccProfile) : resizedImage;
    return await srgbImage.jpeg({ quality: 85 }).toBuffer();
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    // libvips appends to one error log for all threads, so later lines can concern another upload.
    const [cause] = error.message.split('\n');
    throw new ApiError('image_corrupt', `The image cannot be decoded: ${cause}`);
  }
}

// It measures the clear rendition, so that a long strip is refused too.
async function assertMinimumSize(clearRendition) {
  const { width, height } = await sharp(clearRendition).metadata();
  if (Math.min(width, height) < MIN_SIDE_LENGTH) {
    throw new ApiError(
      'image_too_small',
      `Each side must have at least ${MIN_SIDE_LENGTH} pixels after resizing, received ${width}x${height}`,
    );
  }
}

async function createBlurredRendition(clearRendition) {
  // sharp applies one resize for each pipeline, so the reduction needs its own.
  const blurSource = await sharp(clearRendition).resize(BLUR_SOURCE_SIZE).png().toBuffer();
  return sharp(blurSource).resize(BLURRED_SIZE).blur(BLUR_SIGMA).webp({ quality: 90 }).toBuffer();
}

/**
 * Re-encodes the `upload` buffer as `{clear, blurred}`, both upright and without metadata. Throws
 * `file_empty`, `image_format_unsupported`, `image_too_large`, `image_too_small` or `image_corrupt`.
 */
export function createRenditions(upload) {
  return limitConcurrency(async () => {
    const clear = await createClearRendition(upload);
    await assertMinimumSize(clear);
    return { clear, blurred: await createBlurredRendition(clear) };
  });
}
