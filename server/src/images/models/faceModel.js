import { fileURLToPath } from 'node:url';
import * as tf from '@tensorflow/tfjs';
import faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { calculateCropTransform, calculateYaw, FACE_CROP_SIZE } from './faceGeometry.js';

const MODEL_DIRECTORY = fileURLToPath(
  new URL('model', import.meta.resolve('@vladmandic/face-api/package.json')),
);
// The package's tiny detector misses many faces framed by a hijab. SSD MobileNet finds them.
const DETECTOR_OPTIONS = new faceApi.SsdMobilenetv1Options({ minConfidence: 0.5, maxResults: 10 });
const CLOSE_UP_PADDING_RATIO = 0.3;

await faceApi.nets.ssdMobilenetv1.loadFromDisk(MODEL_DIRECTORY);
await faceApi.nets.faceLandmark68Net.loadFromDisk(MODEL_DIRECTORY);
await faceApi.nets.faceRecognitionNet.loadFromDisk(MODEL_DIRECTORY);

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
    return faces.map(({ landmarks }) =>
      landmarks.positions.map(({ x, y }) => ({ x: x - padding, y: y - padding })),
    );
  } finally {
    paddedImage.dispose();
  }
}

// The detector misses a face that fills the image, so it gets a second try with a border.
async function detectLandmarks(image) {
  const landmarksByFace = await detectLandmarksWithPadding(image, 0);
  if (landmarksByFace.length > 0) {
    return landmarksByFace;
  }
  const padding = Math.round(Math.max(...image.shape) * CLOSE_UP_PADDING_RATIO);
  return detectLandmarksWithPadding(image, padding);
}

/** Returns the face, upright and at the recognition model's size, and its mirror image. */
function createAlignedCrops(image, landmarks) {
  return tf.tidy(() => {
    const crop = tf.image.transform(
      tf.expandDims(image),
      [calculateCropTransform(landmarks)],
      'bilinear',
      'constant',
      0,
      [FACE_CROP_SIZE, FACE_CROP_SIZE],
    );
    return [crop, tf.image.flipLeftRight(crop)];
  });
}

async function describeFace(image, landmarks) {
  const crops = createAlignedCrops(image, landmarks);
  try {
    const [descriptor, mirroredDescriptor] = await faceApi.computeFaceDescriptor(crops);
    return { descriptor, mirroredDescriptor, yaw: calculateYaw(landmarks) };
  } finally {
    tf.dispose(crops);
  }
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
