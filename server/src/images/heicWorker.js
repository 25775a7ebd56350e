import decodeHeic from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

/**
 * Decodes the HEIC bytes `content` to `{width, height, pixels}`, upright and in RGBA. An image of
 * more than `maxPixelCount` pixels is not decoded, and has no `pixels`.
 */
export default async function decodeHeicPixels({ content, maxPixelCount }) {
  const images = await decodeHeic.all({ buffer: content });
  try {
    const [{ width, height, decode }] = images;
    if (width * height > maxPixelCount) {
      return { width, height };
    }
    const { data: pixels } = await decode();
    // A transfer avoids copying up to 200 MB on the event loop.
    return move({
      [transferableSymbol]: [pixels.buffer],
      [valueSymbol]: { width, height, pixels },
    });
  } finally {
    images.dispose();
  }
}
