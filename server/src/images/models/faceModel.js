import { fileURLToPath } from 'node:url';
import * as tf from '@tensorflow/tfjs';
import faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { extractTexture } from './extractTexture.js';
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
// The detector can miss a face that is narrower than this fraction of its input's longer side.
const MIN_DETECTABLE_WIDTH_RATIO = 0.07;
const REFINEMENT_COUNT = 2;

await faceApi.nets.ssdMobilenetv1.loadFromDisk(MODEL_DIRECTORY);
await faceApi.nets.faceLandmark68Net.loadFromDisk(MODEL_DIRECTORY);
await faceApi.nets.faceRecognitionNet.loadFromDisk(MODEL_DIRECTORY);

/** Resolves to `runOperation(createTensor())`, and then frees the tensor. */
async function runOnTensor(createTensor, runOperation) {
  const tensor = tf.tidy(createTensor);
  try {
    return await runOperation(tensor);
  } finally {
    tensor.dispose();
  }
}

function runDetector(image) {
  // `run` returns a promise. Awaiting the task itself never settles if the task fails.
  return faceApi.detectAllFaces(image, DETECTOR_OPTIONS).withFaceLandmarks().run();
}

/**
 * Returns the landmarks of the detector's `results`, relative to `origin`. It omits a face much
 * smaller than the largest, which is a distant bystander or a false positive on an ear.
 */
function getForegroundLandmarks(results, origin = { x: 0, y: 0 }) {
  const maxWidth = Math.max(...results.map(({ detection }) => detection.box.width));
  return results
    .filter(({ detection }) => detection.box.width >= maxWidth * MIN_RELATIVE_FACE_WIDTH)
    .map(({ landmarks }) => landmarks.positions.map(point => point.sub(origin)));
}

function padImage(image, verticalPadding, horizontalPadding = [0, 0]) {
  return tf.pad(image, [verticalPadding, horizontalPadding, [0, 0]]);
}

// The detector misses a face that fills the image, so detection is retried with a border.
async function detectLandmarks(image) {
  const results = await runDetector(image);
  if (results.length > 0) {
    return getForegroundLandmarks(results);
  }
  const border = Math.round(Math.max(...image.shape) * CLOSE_UP_PADDING_RATIO);
  const addBorder = () => padImage(image, [border, border], [border, border]);
  const paddedResults = await runOnTensor(addBorder, runDetector);
  return getForegroundLandmarks(paddedResults, { x: border, y: border });
}

function joinHorizontally(images) {
  const maxHeight = Math.max(...images.map(({ shape: [height] }) => height));
  const paddedImages = images.map(image => padImage(image, [0, maxHeight - image.shape[0]]));
  return tf.concat(paddedImages, 1);
}

/** Returns the face, upright and at the models' size. `fillMode` extends the image's edges. */
function cropFace(image, transform, fillMode = 'constant') {
  const cropShape = [FACE_CROP_SIZE, FACE_CROP_SIZE];
  return tf.image.transform(tf.expandDims(image), [transform], 'bilinear', fillMode, 0, cropShape);
}

// The first landmarks vary with the detector's box, and so does the descriptor. Each further pass,
// on the upright face, about halves that variation.
async function refineLandmarks(image, firstLandmarks) {
  let landmarks = firstLandmarks;
  for (let passIndex = 0; passIndex < REFINEMENT_COUNT; passIndex += 1) {
    const transform = calculateCropTransform(landmarks);
    const { positions } = await runOnTensor(
      () => cropFace(image, transform),
      faceApi.detectFaceLandmarks,
    );
    landmarks = positions.map(point => transformPoint(transform, point));
  }
  return landmarks;
}

// It is 0 beyond the image. A black fill would add a strong edge to a tightly cropped copy.
function cropTexture(image, transform) {
  const imageMask = cropFace(tf.onesLike(image), transform).squeeze().mean(-1);
  return extractTexture(cropFace(image, transform, 'nearest')).mul(imageMask);
}

async function describeFace(image, landmarks) {
  const transform = calculateCropTransform(await refineLandmarks(image, landmarks));
  return {
    descriptor: await runOnTensor(() => cropFace(image, transform), faceApi.computeFaceDescriptor),
    texture: await runOnTensor(
      () => cropTexture(image, transform),
      texture => texture.data(),
    ),
    // Refinement aligns the face with a frontal template, which can remove most of its yaw.
    yaw: calculateYaw(landmarks),
  };
}

export async function countFaces(image) {
  return (await detectLandmarks(image)).length;
}

export async function detectFaces(image) {
  const faces = [];
  for (const landmarks of await detectLandmarks(image)) {
    faces.push(await describeFace(image, landmarks));
  }
  return faces;
}

/**
 * Returns the landmarks of a face that lies wholly in the `image` at the column `left` of the
 * detector's input, and is so wide that any other foreground face was detectable, or undefined.
 */
function findCloseUpLandmarks(results, image, left) {
  const [, width] = image.shape;
  const result = results.find(({ detection: { box, imageWidth, imageHeight } }) => {
    const minDetectableWidth = Math.max(imageWidth, imageHeight) * MIN_DETECTABLE_WIDTH_RATIO;
    const isInImage = box.left >= left && box.right <= left + width;
    return isInImage && box.width * MIN_RELATIVE_FACE_WIDTH >= minDetectableWidth;
  });
  return result?.landmarks.positions.map(point => point.sub({ x: left, y: 0 }));
}

// The detector takes most of the time, whatever the size of its input, so both images share one
// pass. Unless it finds only one close-up face in each, each image gets its own pass.
export async function detectFacesInCloseUps(leftImage, rightImage) {
  const [, leftWidth] = leftImage.shape;
  const results = await runOnTensor(() => joinHorizontally([leftImage, rightImage]), runDetector);
  const leftLandmarks = findCloseUpLandmarks(results, leftImage, 0);
  const rightLandmarks = findCloseUpLandmarks(results, rightImage, leftWidth);
  if (results.length !== 2 || !leftLandmarks || !rightLandmarks) {
    return [await detectFaces(leftImage), await detectFaces(rightImage)];
  }
  return [
    [await describeFace(leftImage, leftLandmarks)],
    [await describeFace(rightImage, rightLandmarks)],
  ];
}
