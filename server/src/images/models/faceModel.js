import { fileURLToPath } from 'node:url';
import * as tf from '@tensorflow/tfjs';
import faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import {
  calculateCropTransform,
  calculateYaw,
  FACE_CROP_SIZE,
  transformPoint,
} from './faceGeometry.js';

const MODEL_DIRECTORY = fileURLToPath(
  new URL('model', import.meta.resolve('@vladmandic/face-api/package.json')),
);
// The package's tiny detector misses many faces framed by a hijab. SSD MobileNet finds them.
const DETECTOR_OPTIONS = new faceApi.SsdMobilenetv1Options({ minConfidence: 0.5, maxResults: 10 });
const CLOSE_UP_PADDING_RATIO = 0.3;
const MIN_RELATIVE_FACE_WIDTH = 0.4;

await faceApi.nets.ssdMobilenetv1.loadFromDisk(MODEL_DIRECTORY);
await faceApi.nets.faceLandmark68Net.loadFromDisk(MODEL_DIRECTORY);
await faceApi.nets.faceRecognitionNet.loadFromDisk(MODEL_DIRECTORY);

// A detection much smaller than the largest is a distant bystander, or a false positive on an ear.
function removeBackgroundFaces(faces) {
  const maxWidth = Math.max(...faces.map(({ detection }) => detection.box.width));
  return faces.filter(({ detection }) => detection.box.width >= maxWidth * MIN_RELATIVE_FACE_WIDTH);
}

async function detectLandmarksWithPadding(image, padding) {
  const paddedImage = tf.pad(image, [
    [padding, padding],
    [padding, padding],
    [0, 0],
  ]);
  try {
    // `run` returns a promise. Awaiting the task itself never settles if the task fails.
    const faces = await faceApi
      .detectAllFaces(paddedImage, DETECTOR_OPTIONS)
      .withFaceLandmarks()
      .run();
    return removeBackgroundFaces(faces).map(({ landmarks }) =>
      landmarks.positions.map(({ x, y }) => ({ x: x - padding, y: y - padding })),
    );
  } finally {
    paddedImage.dispose();
  }
}

// The detector misses a face that fills the image, so detection is retried with a border.
async function detectLandmarks(image) {
  const landmarksByFace = await detectLandmarksWithPadding(image, 0);
  if (landmarksByFace.length > 0) {
    return landmarksByFace;
  }
  const padding = Math.round(Math.max(...image.shape) * CLOSE_UP_PADDING_RATIO);
  return detectLandmarksWithPadding(image, padding);
}

/** Resolves to `runModel(crop)`, where `crop` is the face, upright and at the models' size. */
async function runOnAlignedCrop(image, transform, runModel) {
  const cropShape = [FACE_CROP_SIZE, FACE_CROP_SIZE];
  const crop = tf.tidy(() =>
    tf.image.transform(tf.expandDims(image), [transform], 'bilinear', 'constant', 0, cropShape),
  );
  try {
    return await runModel(crop);
  } finally {
    crop.dispose();
  }
}

// The first landmarks vary with the detector's box. Without a second pass, cropping a photo moves
// its descriptor enough to hide a copy.
async function refineLandmarks(image, landmarks) {
  const transform = calculateCropTransform(landmarks);
  const { positions } = await runOnAlignedCrop(image, transform, faceApi.detectFaceLandmarks);
  return positions.map(point => transformPoint(transform, point));
}

async function describeFace(image, landmarks) {
  const transform = calculateCropTransform(landmarks);
  return {
    descriptor: await runOnAlignedCrop(image, transform, faceApi.computeFaceDescriptor),
    yaw: calculateYaw(landmarks),
  };
}

export async function countFaces(image) {
  return (await detectLandmarks(image)).length;
}

export async function detectFaces(image) {
  const faces = [];
  for (const landmarks of await detectLandmarks(image)) {
    faces.push(await describeFace(image, await refineLandmarks(image, landmarks)));
  }
  return faces;
}
