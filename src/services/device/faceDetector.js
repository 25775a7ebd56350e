export const faceDetector = {};
