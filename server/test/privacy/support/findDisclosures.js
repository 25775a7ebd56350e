import sharp from 'sharp';
import { FIXTURE_RENDITIONS } from '../../support/factories.js';
import { OWNER_PROFILE, OWNER_RENDITIONS } from './createScenario.js';

const COMPARISON_SIZE = 48;
const MARKERS_BY_DISCLOSURE = {
  name: [OWNER_PROFILE.firstName],
  profile: [OWNER_PROFILE.profession],
  birthDate: [OWNER_PROFILE.birthDate],
  coordinates: [String(OWNER_PROFILE.lat)],
  settings: ['"isIncognito":true', '"manual"', '"requiresFemaleModerator":true'],
};

function readPixels(image) {
  return sharp(image)
    .resize(COMPARISON_SIZE, COMPARISON_SIZE, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
}

const REFERENCE_IMAGES = await Promise.all(
  [
    [OWNER_RENDITIONS.approved.clear, ['clearPhoto']],
    [OWNER_RENDITIONS.approved.blurred, ['blurredPhoto']],
    [OWNER_RENDITIONS.unpublished.clear, ['unpublishedImage']],
    [OWNER_RENDITIONS.unpublished.blurred, ['unpublishedImage']],
    [FIXTURE_RENDITIONS.clear, []],
    [FIXTURE_RENDITIONS.blurred, []],
  ].map(async ([image, disclosures]) => ({ pixels: await readPixels(image), disclosures })),
);

/** Compares pixels, not bytes, so that a rendition is recognised in any size and format. */
async function findImageDisclosures(image) {
  const pixels = await readPixels(image);
  const distances = REFERENCE_IMAGES.map(reference =>
    pixels.reduce((sum, value, index) => sum + Math.abs(value - reference.pixels[index]), 0),
  );
  return REFERENCE_IMAGES[distances.indexOf(Math.min(...distances))].disclosures;
}

function listPhotoObjects(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return 'isClear' in value ? [value] : Object.values(value).flatMap(listPhotoObjects);
}

function findPhotoDisclosures({ id, isClear }, { owner, selfieId, viewer }) {
  const [, ...unapprovedPhotoIds] = owner.photoIds;
  if ([...unapprovedPhotoIds, selfieId].includes(id)) {
    return ['unpublishedImage'];
  }
  if (viewer !== owner && viewer.photoIds?.includes(id)) {
    return [];
  }
  return [isClear ? 'clearPhoto' : 'blurredPhoto'];
}

async function findContentDisclosures(content, scenario) {
  if (Buffer.isBuffer(content)) {
    return findImageDisclosures(content);
  }
  if (typeof content === 'number') {
    return content > 0 ? ['count'] : [];
  }
  const json = JSON.stringify(content ?? null);
  return [
    ...Object.keys(MARKERS_BY_DISCLOSURE).filter(disclosure =>
      MARKERS_BY_DISCLOSURE[disclosure].some(marker => json.includes(marker)),
    ),
    ...listPhotoObjects(content).flatMap(photo => findPhotoDisclosures(photo, scenario)),
  ];
}

/**
 * Resolves to the sorted names of what `contents` disclose about the scenario's owner. Each content
 * is a JSON value, the bytes of an image, or a count that only she can raise.
 */
export async function findDisclosures(contents, scenario) {
  const disclosures = await Promise.all(
    contents.map(content => findContentDisclosures(content, scenario)),
  );
  return [...new Set(disclosures.flat())].sort();
}
