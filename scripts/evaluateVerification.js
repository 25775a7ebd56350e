// Usage: npm run evaluate:verification -- DIRECTORY
// DIRECTORY holds one subdirectory for each person, with the unmirrored images
// series{1,2}-{front,turn_left,turn_right}.jpg.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { getMedian } from '../benchmarks/support/measurements.js';
import { createLogger } from '../server/src/createLogger.js';
import { assessSelfie } from '../server/src/features/verification/assessSelfie.js';
import { createRenditions } from '../server/src/images/createRenditions.js';
import { createImageModels } from '../server/src/images/models/createImageModels.js';
import { SELFIE_POSES } from '@wiama/common/enums.js';

const MIN_GENUINE_RATE = 0.85;
const FRAME_SIZE = { width: 960, height: 1280 };
// The faces of Pointing'04 are centred at this fraction of the image's width.
const FACE_CENTER_RATIO = 0.4;
const OPPOSITE_POSES = { turn_left: 'turn_right', turn_right: 'turn_left' };

// The ways in which a profile photo is edited before it is submitted as the front frame. They are
// in pairs, because the models analyse frames two at a time.
const COPY_EDIT_PAIRS = [
  [image => image, image => image.flop()],
  [image => image.greyscale(), image => image.modulate({ hue: 60, saturation: 1.5 })],
  [
    (image, { width }) => image.resize(Math.round(width * 0.75)).modulate({ brightness: 1.1 }),
    (image, { height }) => image.resize(height, height, { fit: 'cover' }).jpeg({ quality: 50 }),
  ],
  [
    image => image.rotate(4, { background: 'white' }),
    (image, { width, height }) => image.resize(Math.round(width * 1.1), height, { fit: 'fill' }),
  ],
  [image => image.flop().greyscale().rotate(-9), image => image.tint('#a07040').blur(1)],
];

async function createClearImage(upload) {
  return (await createRenditions(upload)).clear;
}

async function cropToFrameShape(image) {
  const { width: imageWidth, height } = await sharp(image).metadata();
  const width = Math.min(imageWidth, Math.round((height * FRAME_SIZE.width) / FRAME_SIZE.height));
  const left = Math.max(0, Math.round(imageWidth * FACE_CENTER_RATIO - width / 2));
  return sharp(image).extract({ left, top: 0, width, height }).png().toBuffer();
}

async function createFrame(portrait) {
  return createClearImage(
    await sharp(portrait).resize({ height: FRAME_SIZE.height }).jpeg().toBuffer(),
  );
}

async function createCopy(portrait, editImage) {
  const image = sharp(portrait);
  return createFrame(await editImage(image, await image.metadata()).toBuffer());
}

/** Runs the models as one decision does, and resolves to the faces and the `cpuSeconds` taken. */
async function analyzeSelfie(imageModels, frames, photo) {
  const startUsage = process.cpuUsage();
  const [frontFaces, poseFaces] = await imageModels.detectFacesInCloseUps(frames);
  const photoFaces = await imageModels.detectFaces(photo);
  const { user, system } = process.cpuUsage(startUsage);
  return { frontFaces, poseFaces, photoFaces, cpuSeconds: (user + system) / 1e6 };
}

/** Resolves to the faces of a series: `selfiesByPose`, and `facesByCopy` of its front image. */
async function analyzeSeries(imageModels, pathPrefix) {
  const readImage = async name => createClearImage(await fs.readFile(`${pathPrefix}-${name}.jpg`));
  const analyzeCopies = async copies =>
    imageModels.detectFacesInCloseUps(await Promise.all(copies));
  const frontImage = await readImage('front');
  const frontPortrait = await cropToFrameShape(frontImage);
  const series = { selfiesByPose: {}, facesByCopy: [] };
  for (const pose of SELFIE_POSES) {
    const portraits = [frontPortrait, await cropToFrameShape(await readImage(pose))];
    const [mirroredFrontFaces, mirroredPoseFaces] = await analyzeCopies(
      portraits.map(portrait => createCopy(portrait, image => image.flop())),
    );
    const frames = await Promise.all(portraits.map(createFrame));
    const selfie = await analyzeSelfie(imageModels, frames, frontImage);
    series.selfiesByPose[pose] = { ...selfie, mirroredFrontFaces, mirroredPoseFaces };
  }
  for (const editPair of COPY_EDIT_PAIRS) {
    const copies = editPair.map(editImage => createCopy(frontPortrait, editImage));
    series.facesByCopy.push(...(await analyzeCopies(copies)));
  }
  return series;
}

async function analyzeDirectory(imageModels, inputDirectory) {
  const entries = await fs.readdir(inputDirectory, { withFileTypes: true });
  const allSeries = [];
  for (const { name: personName } of entries.filter(entry => entry.isDirectory())) {
    for (const seriesName of ['series1', 'series2']) {
      const pathPrefix = path.join(inputDirectory, personName, seriesName);
      allSeries.push({ personName, ...(await analyzeSeries(imageModels, pathPrefix)) });
    }
  }
  if (allSeries.length === 0) {
    throw new Error(`inputDirectory ${inputDirectory} has no subdirectory`);
  }
  return allSeries;
}

/** Returns, by kind of attempt, the changes to make to the selfie of `selfieSeries` for `pose`. */
function listVariants(selfieSeries, photoSeries, pose) {
  const { frontFaces, poseFaces, mirroredFrontFaces, mirroredPoseFaces } =
    selfieSeries.selfiesByPose[pose];
  if (selfieSeries === photoSeries) {
    return { 'copied photo': photoSeries.facesByCopy.map(faces => ({ frontFaces: faces })) };
  }
  if (selfieSeries.personName !== photoSeries.personName) {
    return { impostor: [{}] };
  }
  const { photoFaces } = photoSeries.selfiesByPose[pose];
  return {
    genuine: [{}],
    'wrong pose': [
      { pose: OPPOSITE_POSES[pose] },
      { poseFaces: frontFaces },
      { poseFaces: mirroredFrontFaces },
      { frontFaces: mirroredPoseFaces },
    ],
    // The pose frame mirrors a second profile photo, in which the head is turned.
    'copied photo': [
      {
        pose: OPPOSITE_POSES[pose],
        poseFaces: mirroredPoseFaces,
        facesByPhoto: [photoFaces, poseFaces],
      },
    ],
  };
}

/** Yields each attempt that uses the frames of `selfieSeries` against a photo of `photoSeries`. */
function* generateAttempts(selfieSeries, photoSeries) {
  for (const pose of SELFIE_POSES) {
    const { frontFaces, poseFaces } = selfieSeries.selfiesByPose[pose];
    const facesByPhoto = [photoSeries.selfiesByPose[pose].photoFaces];
    for (const [kind, variants] of Object.entries(listVariants(selfieSeries, photoSeries, pose))) {
      for (const changes of variants) {
        yield { kind, selfie: { pose, frontFaces, poseFaces, facesByPhoto, ...changes } };
      }
    }
  }
}

function getMedianCpuSeconds(allSeries) {
  const selfies = allSeries.flatMap(series => Object.values(series.selfiesByPose));
  return getMedian(selfies.map(selfie => selfie.cpuSeconds));
}

function summarizeAttempts(attempts, kind) {
  const assessments = attempts
    .filter(attempt => attempt.kind === kind)
    .map(attempt => assessSelfie(attempt.selfie));
  const unverifiedAssessments = assessments.filter(assessment => !assessment.isVerified);
  const countsByReason = {};
  for (const { failedChecks } of unverifiedAssessments) {
    for (const reason of failedChecks.length > 0 ? failedChecks : ['low_score']) {
      countsByReason[reason] = (countsByReason[reason] ?? 0) + 1;
    }
  }
  const attemptCount = assessments.length;
  return {
    kind,
    attemptCount,
    verifiedCount: attemptCount - unverifiedAssessments.length,
    countsByReason,
  };
}

function formatSummary({ kind, attemptCount, verifiedCount, countsByReason }) {
  const reasons = Object.entries(countsByReason).map(([reason, count]) => `${reason} ${count}`);
  const reasonList = reasons.join(', ') || 'none';
  return `${kind}: ${verifiedCount} of ${attemptCount} verified; to a moderator: ${reasonList}`;
}

async function evaluateVerification(inputDirectory) {
  if (!inputDirectory) {
    throw new Error('Usage: npm run evaluate:verification -- DIRECTORY');
  }
  const allSeries = await analyzeDirectory(
    createImageModels(createLogger('error')),
    inputDirectory,
  );
  const attempts = allSeries.flatMap(selfieSeries =>
    allSeries.flatMap(photoSeries => [...generateAttempts(selfieSeries, photoSeries)]),
  );
  const genuineSummary = summarizeAttempts(attempts, 'genuine');
  const fraudSummaries = ['impostor', 'wrong pose', 'copied photo'].map(kind =>
    summarizeAttempts(attempts, kind),
  );
  console.log([genuineSummary, ...fraudSummaries].map(formatSummary).join('\n'));
  console.log(
    `median CPU time of one decision's analysis: ${getMedianCpuSeconds(allSeries).toFixed(2)} s`,
  );

  if (genuineSummary.verifiedCount < MIN_GENUINE_RATE * genuineSummary.attemptCount) {
    throw new Error(
      `verifiedCount must be at least ${MIN_GENUINE_RATE * 100}% of genuine attempts, ` +
        `received ${genuineSummary.verifiedCount} of ${genuineSummary.attemptCount}`,
    );
  }
  for (const { kind, verifiedCount } of fraudSummaries) {
    if (verifiedCount > 0) {
      throw new Error(`verifiedCount must be 0 for ${kind} attempts, received ${verifiedCount}`);
    }
  }
}

try {
  await evaluateVerification(process.argv[2]);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
