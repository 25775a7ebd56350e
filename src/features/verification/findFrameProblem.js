const MIN_FACE_WIDTH_RATIO = 0.3;
const MAX_FRONT_YAW_DEGREES = 12;
const MIN_TURN_DEGREES = 20;
// Beyond this angle, the server may no longer recognise the two frames as one person.
const MAX_POSE_YAW_DEGREES = 50;

// Only magnitudes are compared, because some phones invert the sign of the angle. The server
// checks the direction.
function findYawProblem(yawDegrees, frontFace) {
  if (!frontFace) {
    return Math.abs(yawDegrees) > MAX_FRONT_YAW_DEGREES ? 'not_facing_forward' : null;
  }
  if (Math.abs(yawDegrees - (frontFace.yawDegrees ?? 0)) < MIN_TURN_DEGREES) {
    return 'not_turned';
  }
  return Math.abs(yawDegrees) > MAX_POSE_YAW_DEGREES ? 'turned_too_far' : null;
}

/**
 * Returns the code of the problem with a frame, or null if the frame can be uploaded.
 * @param {object[]} faces The result of faceDetector.detectFaces.
 * @param {object} [frontFace] The face in the accepted front frame, when checking the pose frame.
 */
export function findFrameProblem(faces, frontFace) {
  if (faces.length !== 1) {
    return faces.length === 0 ? 'no_face' : 'multiple_faces';
  }
  const [{ widthRatio, yawDegrees }] = faces;
  if (widthRatio < MIN_FACE_WIDTH_RATIO) {
    return 'too_far';
  }
  return yawDegrees === null ? null : findYawProblem(yawDegrees, frontFace);
}
