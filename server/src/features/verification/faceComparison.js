// Distances are Euclidean, between the descriptors that imageModels.detectFaces returns.

/** Above this distance, two faces count as different people. */
const MAX_SAME_PERSON_DISTANCE = 0.55;
/** Below this distance, two faces count as the same picture. */
const MAX_COPY_DISTANCE = 0.2;

function calculateDistance(firstDescriptor, secondDescriptor) {
  return Math.hypot(...firstDescriptor.map((value, index) => value - secondDescriptor[index]));
}

export function isSamePerson(face, otherFace) {
  return calculateDistance(face.descriptor, otherFace.descriptor) <= MAX_SAME_PERSON_DISTANCE;
}

/** Whether `face` is `otherFace` or its mirror image, possibly resized or re-encoded. */
export function isSamePicture(face, otherFace) {
  return [otherFace.descriptor, otherFace.mirroredDescriptor].some(
    descriptor => calculateDistance(face.descriptor, descriptor) < MAX_COPY_DISTANCE,
  );
}

/** Whether a photo has `photoFaces` and none of them is `memberFace`. */
export function showsOnlyOtherPeople(photoFaces, memberFace) {
  return photoFaces.length > 0 && !photoFaces.some(face => isSamePerson(face, memberFace));
}

/** Returns a score from 0 to 1. The distance 0.45 scores 0.8. */
export function calculateFaceMatchScore(face, otherFace) {
  const distance = calculateDistance(face.descriptor, otherFace.descriptor);
  return Math.min(Math.max(1.7 - 2 * distance, 0), 1);
}
