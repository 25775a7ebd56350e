import sharp from 'sharp';
import { createRenditions } from '../../images/createRenditions.js';
import { writeRenditions } from '../../images/imageFiles.js';

export function getSelfiePrefix(userId, selfieId) {
  return `${userId}/selfies/${selfieId}/`;
}

async function createUnmirroredRenditions(file, isMirrored) {
  // The first pass validates the upload and turns it upright, so that the flip is horizontal.
  const renditions = await createRenditions(file);
  if (!isMirrored) {
    return renditions;
  }
  return createRenditions(await sharp(renditions.clear).flop().jpeg({ quality: 100 }).toBuffer());
}

/** Stores both frames unmirrored, and resolves to `{frontStorageKey, poseStorageKey}`. */
export async function writeSelfieFrames(storage, prefix, { frontFile, poseFile, isMirrored }) {
  const frontRenditions = await createUnmirroredRenditions(frontFile, isMirrored);
  const poseRenditions = await createUnmirroredRenditions(poseFile, isMirrored);
  const frontStorageKey = `${prefix}front/`;
  const poseStorageKey = `${prefix}pose/`;
  await writeRenditions(storage, frontStorageKey, frontRenditions);
  await writeRenditions(storage, poseStorageKey, poseRenditions);
  return { frontStorageKey, poseStorageKey };
}
