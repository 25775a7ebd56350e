import { Piscina } from 'piscina';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError.js';
import { detectImageFormat } from './detectImageFormat.js';

// Each limit keeps the decoding of one image under 1 GB. A baseline JPEG is read in strips at an
// eighth of its size. The others can be held whole: AVIF at 26 bytes a pixel, HEIC at 18, and an
// interlaced PNG at 10. A phone's 50-megapixel sensor has up to 50.4.
const MAX_PIXEL_COUNT_BY_ENCODING = {
  jpeg: 210_000_000,
  progressive: 51_000_000,
  png: 51_000_000,
  webp: 51_000_000,
  heic: 51_000_000,
  avif: 34_000_000,
};
// The memory of a strip grows with the width.
const MAX_SIDE_LENGTH = 65_535;
// WebAssembly memory never shrinks. Only ending the idle thread frees it.
const HEIC_WORKER_IDLE_TIMEOUT_MS = 1000;

// sharp has no HEVC decoder, and the WebAssembly one blocks its thread for seconds.
const heicWorkerPool = new Piscina({
  filename: new URL('./heicWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: HEIC_WORKER_IDLE_TIMEOUT_MS,
});

function assertPixelLimit({ width, height }, maxPixelCount) {
  if (width * height > maxPixelCount || Math.max(width, height) > MAX_SIDE_LENGTH) {
    throw new ApiError(
      'image_too_large',
      `The image must have at most ${maxPixelCount} pixels, and ${MAX_SIDE_LENGTH} on a side, ` +
        `received ${width}x${height}`,
    );
  }
}

async function openHeicImage(content) {
  const maxPixelCount = MAX_PIXEL_COUNT_BY_ENCODING.heic;
  const { width, height, pixels } = await heicWorkerPool.run({ content, maxPixelCount });
  assertPixelLimit({ width, height }, maxPixelCount);
  // sharp reads the header, which the decoder has accepted. Its own limits can refuse a tiled photo.
  const { icc } = await sharp(content, { unlimited: true }).metadata();
  return { image: sharp(pixels, { raw: { width, height, channels: 4 } }), iccProfile: icc };
}

/**
 * Checks the format and dimensions of the `content` buffer, and resolves to `{image, iccProfile}`.
 * `image` is a sharp pipeline, and `iccProfile` a colour profile that it does not apply by itself.
 */
export async function openImage(content) {
  if (content.length === 0) {
    throw new ApiError('file_empty', 'The file has 0 bytes');
  }
  const format = detectImageFormat(content);
  if (!format) {
    throw new ApiError(
      'image_format_unsupported',
      'The file must be JPEG, PNG, WebP, AVIF or HEIC',
    );
  }
  if (format === 'heic') {
    return openHeicImage(content);
  }
  // By default sharp also fails on warnings, which the JPEG files of some phones cause.
  const image = sharp(content, { failOn: 'error', limitInputPixels: false, autoOrient: true });
  const metadata = await image.metadata();
  const encoding = metadata.isProgressive ? 'progressive' : format;
  assertPixelLimit(metadata, MAX_PIXEL_COUNT_BY_ENCODING[encoding]);
  return { image };
}
