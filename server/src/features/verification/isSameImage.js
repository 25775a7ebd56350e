import { FACE_CROP_SIZE } from '../../images/models/faceGeometry.js';
import { isSamePerson } from './faceComparison.js';

const MIN_COPY_CORRELATION = 0.93;
// Each of the 3×3 blocks is aligned by itself, because an edit moves the landmarks or warps the face.
const BLOCK_STARTS = [15, 55, 95];
const BLOCK_SIZE = 40;
const MAX_BLOCK_SHIFT = 5;
// A texture is blurred, so every second pixel holds its detail.
const PIXEL_STRIDE = 2;

function mirrorTexture(texture) {
  const mirroredTexture = texture.slice();
  for (let rowStart = 0; rowStart < texture.length; rowStart += FACE_CROP_SIZE) {
    mirroredTexture.subarray(rowStart, rowStart + FACE_CROP_SIZE).reverse();
  }
  return mirroredTexture;
}

/** Correlates a block of `texture` with the one `indexOffset` further on in `otherTexture`. */
function correlateBlock(texture, otherTexture, { left, top }, indexOffset) {
  let dotProduct = 0;
  let squaredNorm = 0;
  let otherSquaredNorm = 0;
  for (let y = top; y < top + BLOCK_SIZE; y += PIXEL_STRIDE) {
    for (let x = left; x < left + BLOCK_SIZE; x += PIXEL_STRIDE) {
      const index = y * FACE_CROP_SIZE + x;
      const value = texture[index];
      const otherValue = otherTexture[index + indexOffset];
      // A texture is 0 beyond the edge of its image.
      if (value !== 0 && otherValue !== 0) {
        dotProduct += value * otherValue;
        squaredNorm += value * value;
        otherSquaredNorm += otherValue * otherValue;
      }
    }
  }
  return dotProduct === 0 ? 0 : dotProduct / Math.sqrt(squaredNorm * otherSquaredNorm);
}

function findMaxCorrelation(texture, otherTexture, block) {
  let maxCorrelation = -1;
  for (let shiftY = -MAX_BLOCK_SHIFT; shiftY <= MAX_BLOCK_SHIFT; shiftY += 1) {
    for (let shiftX = -MAX_BLOCK_SHIFT; shiftX <= MAX_BLOCK_SHIFT; shiftX += 1) {
      const indexOffset = shiftY * FACE_CROP_SIZE + shiftX;
      const correlation = correlateBlock(texture, otherTexture, block, indexOffset);
      maxCorrelation = Math.max(maxCorrelation, correlation);
    }
  }
  return maxCorrelation;
}

// A majority of the blocks is enough, so that a sticker or a reflection does not hide a copy.
function isSameTexture(texture, otherTexture) {
  const blocks = BLOCK_STARTS.flatMap(top => BLOCK_STARTS.map(left => ({ left, top })));
  const matchingBlocks = blocks.filter(
    block => findMaxCorrelation(texture, otherTexture, block) >= MIN_COPY_CORRELATION,
  );
  return matchingBlocks.length > blocks.length / 2;
}

/**
 * Whether two faces come from one image, possibly mirrored or edited. It compares their pixels,
 * because descriptors can be closer for two photos of a person than for a photo and its copy.
 */
export function isSameImage(face, otherFace) {
  return (
    isSamePerson(face, otherFace) &&
    (isSameTexture(face.texture, otherFace.texture) ||
      isSameTexture(face.texture, mirrorTexture(otherFace.texture)))
  );
}
