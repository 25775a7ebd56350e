import { createHash } from 'node:crypto';
import { FACE_CROP_SIZE } from '../../../src/images/models/faceGeometry.js';

let faceCount = 0;

/**
 * A detected face, whose texture is noise that no other face shares. The distance between two faces
 * is the difference of their `position` values.
 */
export function createFace(position, yaw = 0) {
  faceCount += 1;
  const hash = createHash('shake256', { outputLength: FACE_CROP_SIZE ** 2 });
  const texture = Float32Array.from(hash.update(String(faceCount)).digest(), byte => byte - 127.5);
  return { descriptor: [position], texture, yaw };
}

/** Returns the faces of a front frame and of a pose frame that answers `pose`. */
export function createGenuineFrames(pose, frontFace = createFace(0)) {
  return [[frontFace], [createFace(-0.3, pose === 'turn_left' ? 0.25 : -0.25)]];
}

/** Copies `face`. The copy's pixel at `x`, `y` is `editPixel(getPixel, x, y)`. */
export function editFace(face, editPixel) {
  const getPixel = (x, y) => face.texture[y * FACE_CROP_SIZE + x] ?? 0;
  const texture = face.texture.map((_value, index) =>
    editPixel(getPixel, index % FACE_CROP_SIZE, Math.floor(index / FACE_CROP_SIZE)),
  );
  return { ...face, texture };
}

export function mirrorFace(face) {
  const copy = editFace(face, (getPixel, x, y) => getPixel(FACE_CROP_SIZE - 1 - x, y));
  return { ...copy, yaw: -face.yaw };
}
