// Usage: npm run evaluate:verification -- DIRECTORY
// DIRECTORY holds one subdirectory for each person, with the unmirrored images
// series{1,2}-{front,turn_left,turn_right}.jpg.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createLogger } from '../server/src/createLogger.js';
import { analyzeFrame } from '../server/src/features/verification/analyzeFrame.js';
import { assessSelfie } from '../server/src/features/verification/assessSelfie.js';
import { createRenditions } from '../server/src/images/createRenditions.js';
import { createImageModels } from '../server/src/images/models/createImageModels.js';
import { SELFIE_POSES } from '@wiama/common/enums.js';

const MIN_GENUINE_RATE = 0.6;
const OPPOSITE_POSES = { turn_left: 'turn_right', turn_right: 'turn_left' };

// The ways in which a profile photo is edited before it is submitted as the front frame.
const COPY_EDITS = [
  image => image,
  image => image.flop(),
  (image, { width }) => image.resize(Math.round(width * 0.75)).modulate({ brightness: 1.1 }),
  image => image.rotate(4, { background: 'white' }),
  (image, { height }) => image.resize(height, height, { fit: 'cover' }).jpeg({ quality: 50 }),
];

async function analyzeUpload(imageModels, upload) {
  const { clear } = await createRenditions(upload);
  return analyzeFrame(imageModels, clear);
}

/** Resolves to the analysed frames of one series: `{front, turn_left, turn_right, copies}`. */
async function analyzeSeries(imageModels, pathPrefix) {
  const series = { copies: [] };
  for (const frameName of ['front', ...SELFIE_POSES]) {
    const upload = await fs.readFile(`${pathPrefix}-${frameName}.jpg`);
    series[frameName] = await analyzeUpload(imageModels, upload);
  }
  for (const editImage of COPY_EDITS) {
    const image = sharp(`${pathPrefix}-front.jpg`).autoOrient();
    const upload = await editImage(image, await image.metadata()).toBuffer();
    series.copies.push(await analyzeUpload(imageModels, upload));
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

function mirrorFrame({ faces, mirroredFaces }) {
  return { faces: mirroredFaces, mirroredFaces: faces };
}

/** Yields each attempt that uses the frames of `selfieSeries` against a photo of `photoSeries`. */
function* generateAttempts(selfieSeries, photoSeries) {
  for (const pose of SELFIE_POSES) {
    const selfie = {
      pose,
      frontFrame: selfieSeries.front,
      poseFrame: selfieSeries[pose],
      facesByPhoto: [photoSeries.front.faces],
    };
    if (selfieSeries === photoSeries) {
      for (const frontFrame of photoSeries.copies) {
        yield { kind: 'copied photo', selfie: { ...selfie, frontFrame } };
      }
    } else if (selfieSeries.personName === photoSeries.personName) {
      yield { kind: 'genuine', selfie };
      yield { kind: 'wrong pose', selfie: { ...selfie, pose: OPPOSITE_POSES[pose] } };
      yield { kind: 'wrong pose', selfie: { ...selfie, poseFrame: selfieSeries.front } };
      yield {
        kind: 'wrong pose',
        selfie: { ...selfie, poseFrame: mirrorFrame(selfieSeries.front) },
      };
    } else {
      yield { kind: 'impostor', selfie };
    }
  }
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
