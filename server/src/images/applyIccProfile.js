import { promisify } from 'node:util';
import zlib from 'node:zlib';
import sharp from 'sharp';

// The signature and the IHDR chunk.
const PNG_HEADER_BYTE_COUNT = 33;

const deflate = promisify(zlib.deflate);

function createPngChunk(type, content) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length);
  chunk.writeUInt32BE(zlib.crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/**
 * Resolves to a pipeline that converts the pixels of `image` from `iccProfile` to sRGB. sharp
 * converts from a profile that a file embeds, but has no call that assigns one to raw pixels.
 */
export async function applyIccProfile(image, iccProfile) {
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  // A name, its terminator and the compression method precede the profile.
  const content = Buffer.concat([Buffer.from('icc\0\0'), await deflate(iccProfile)]);
  const taggedPng = Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTE_COUNT),
    createPngChunk('iCCP', content),
    png.subarray(PNG_HEADER_BYTE_COUNT),
  ]);
  return sharp(taggedPng, { failOn: 'error' });
}
