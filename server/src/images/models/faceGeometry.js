// `landmarks` are the 68 points `{x, y}` of the iBUG 300-W layout. Left and right are the image's.

export const FACE_CROP_SIZE = 150;

const LEFT_EYE_INDEXES = [36, 37, 38, 39, 40, 41];
const RIGHT_EYE_INDEXES = [42, 43, 44, 45, 46, 47];
const NOSE_TIP_INDEX = 30;
const LEFT_MOUTH_CORNER_INDEX = 48;
const RIGHT_MOUTH_CORNER_INDEX = 54;

// The key points of dlib's mean face in a crop with 25% padding, on which the recognition model
// was trained. They are in the order of getKeyPoints.
const CROP_KEY_POINTS = [
  { x: 47.6, y: 46.6 },
  { x: 100.5, y: 46.6 },
  { x: 74, y: 76.6 },
  { x: 50.4, y: 103 },
  { x: 97.6, y: 103 },
];

function calculateCentroid(points) {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

function subtractPoints(point, origin) {
  return { x: point.x - origin.x, y: point.y - origin.y };
}

function getKeyPoints(landmarks) {
  return [
    calculateCentroid(LEFT_EYE_INDEXES.map(index => landmarks[index])),
    calculateCentroid(RIGHT_EYE_INDEXES.map(index => landmarks[index])),
    landmarks[NOSE_TIP_INDEX],
    landmarks[LEFT_MOUTH_CORNER_INDEX],
    landmarks[RIGHT_MOUTH_CORNER_INDEX],
  ];
}

/**
 * Returns the nose's offset from the midpoint of the eyes, as a fraction of the distance between
 * them, positive to the right. It is measured along the eye line, so a tilt does not change it.
 */
export function calculateYaw(landmarks) {
  const [leftEye, rightEye, noseTip] = getKeyPoints(landmarks);
  const eyeLine = subtractPoints(rightEye, leftEye);
  const noseOffset = subtractPoints(noseTip, calculateCentroid([leftEye, rightEye]));
  return (noseOffset.x * eyeLine.x + noseOffset.y * eyeLine.y) / (eyeLine.x ** 2 + eyeLine.y ** 2);
}

/**
 * Returns the least-squares similarity transform from crop to image coordinates, as the eight
 * coefficients that tf.image.transform takes.
 */
export function calculateCropTransform(landmarks) {
  const keyPoints = getKeyPoints(landmarks);
  const cropCenter = calculateCentroid(CROP_KEY_POINTS);
  const imageCenter = calculateCentroid(keyPoints);
  let dotProduct = 0;
  let crossProduct = 0;
  let squaredNorm = 0;
  for (const [index, keyPoint] of keyPoints.entries()) {
    const source = subtractPoints(CROP_KEY_POINTS[index], cropCenter);
    const target = subtractPoints(keyPoint, imageCenter);
    dotProduct += source.x * target.x + source.y * target.y;
    crossProduct += source.x * target.y - source.y * target.x;
    squaredNorm += source.x ** 2 + source.y ** 2;
  }
  const scaledCosine = dotProduct / squaredNorm;
  const scaledSine = crossProduct / squaredNorm;
  const offsetX = imageCenter.x - scaledCosine * cropCenter.x + scaledSine * cropCenter.y;
  const offsetY = imageCenter.y - scaledSine * cropCenter.x - scaledCosine * cropCenter.y;
  return [scaledCosine, -scaledSine, offsetX, scaledSine, scaledCosine, offsetY, 0, 0];
}

/** Applies a `transform` from calculateCropTransform to a point of the crop. */
export function transformPoint(transform, { x, y }) {
  return {
    x: transform[0] * x + transform[1] * y + transform[2],
    y: transform[3] * x + transform[4] * y + transform[5],
  };
}
