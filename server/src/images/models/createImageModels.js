import { Piscina } from 'piscina';
import sharp from 'sharp';

const MAX_INPUT_SIZE = 800;
// An idle thread exits, which frees the models' memory.
const IDLE_TIMEOUT_MS = 10 * 60_000;
// On Linux, the thread runs at a lower CPU priority than requests.
const NICE_INCREMENT = 10;

// sharp decodes on libuv's threads. It stays out of the worker, which `close` terminates abruptly.
async function decodeImage(image) {
  const { data, info } = await sharp(image)
    .resize(MAX_INPUT_SIZE, MAX_INPUT_SIZE, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/**
 * Creates the face and nudity models. They run in one worker thread, one task at a time, and the
 * thread and each model load on first use. An `image` is the Buffer of an upright image file.
 */
export function createImageModels(logger) {
  const abortController = new AbortController();
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    niceIncrement: NICE_INCREMENT,
  });
  pool.on('error', error => logger.error({ err: error }, 'Model worker error'));

  async function runTask(name, ...images) {
    const decodedImages = await Promise.all(images.map(decodeImage));
    return pool.run(decodedImages, { name, signal: abortController.signal });
  }

  return {
    /** Resolves to the number of faces, without computing any descriptor. */
    countFaces: image => runTask('countFaces', image),
    /** Resolves to `{descriptor, texture, yaw}` for each face. It is biometric data: never store it. */
    detectFaces: image => runTask('detectFaces', image),
    /** Resolves to the result of detectFaces for each of two `images` whose faces are large. */
    detectFacesInCloseUps: images => runTask('detectFacesInCloseUps', ...images),
    /** Resolves to the probability, from 0 to 1, that the image is sexually explicit. */
    scoreNudity: image => runTask('scoreNudity', image),
    /** Terminates the thread. Every running, waiting or later task rejects with an AbortError. */
    async close() {
      abortController.abort();
      await pool.destroy();
    },
  };
}
