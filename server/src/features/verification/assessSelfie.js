import { calculateFaceMatchScore, isSamePerson, showsOnlyOtherPeople } from './faceComparison.js';
import { isSameImage } from './isSameImage.js';

const MIN_VERIFIED_SCORE = 0.8;
const MIN_YAW_CHANGE = 0.1;

/** The assessment of a selfie that gets no score, and so waits for a moderator. */
export function createFailedAssessment(failedChecks, detectedPose = null) {
  return { isVerified: false, faceMatchScore: null, detectedPose, failedChecks };
}

function listFailedChecks(hasFailedByCheck) {
  return Object.keys(hasFailedByCheck).filter(check => hasFailedByCheck[check]);
}

// In an unmirrored image, the member's left is the image's right, where yaw is positive.
function detectPose(frontFace, poseFace) {
  const yawChange = poseFace.yaw - frontFace.yaw;
  // Mirroring or warping one image changes its yaw too, although no head has turned.
  if (Math.abs(yawChange) <= MIN_YAW_CHANGE || isSameImage(frontFace, poseFace)) {
    return null;
  }
  return yawChange > 0 ? 'turn_left' : 'turn_right';
}

/**
 * Decides whether a selfie verifies its member. It never rejects one.
 * @param {object} selfie
 * @param {string} selfie.pose The pose that the challenge asked for.
 * @param {object[]} selfie.frontFaces The faces in the front frame.
 * @param {object[]} selfie.poseFaces The faces in the pose frame.
 * @param {object[][]} selfie.facesByPhoto The faces in each profile photo.
 * @returns `{isVerified, faceMatchScore, detectedPose, failedChecks}`
 */
export function assessSelfie({ pose, frontFaces, poseFaces, facesByPhoto }) {
  const facesByFrame = [frontFaces, poseFaces];
  const failedFrameChecks = listFailedChecks({
    no_face: facesByFrame.some(faces => faces.length === 0),
    multiple_faces: facesByFrame.some(faces => faces.length > 1),
  });
  if (failedFrameChecks.length > 0) {
    return createFailedAssessment(failedFrameChecks);
  }

  const [[frontFace], [poseFace]] = facesByFrame;
  const photoFaces = facesByPhoto.flat();
  const detectedPose = detectPose(frontFace, poseFace);
  const failedChecks = listFailedChecks({
    frames_mismatch: !isSamePerson(frontFace, poseFace),
    wrong_pose: detectedPose !== pose,
    copied_photo: photoFaces.some(
      face => isSameImage(frontFace, face) || isSameImage(poseFace, face),
    ),
    photo_mismatch: facesByPhoto.some(faces => showsOnlyOtherPeople(faces, frontFace)),
    no_photo_face: photoFaces.length === 0,
  });
  if (failedChecks.length > 0) {
    return createFailedAssessment(failedChecks, detectedPose);
  }

  const faceMatchScore = Math.max(
    ...photoFaces.map(face => calculateFaceMatchScore(frontFace, face)),
  );
  return {
    isVerified: faceMatchScore >= MIN_VERIFIED_SCORE,
    faceMatchScore,
    detectedPose,
    failedChecks,
  };
}
