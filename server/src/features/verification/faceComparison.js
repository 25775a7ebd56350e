// Distances are Euclidean, between the descriptors that imageModels.detectFaces returns.

/** Above this distance, two faces count as different people. */
const MAX_SAME_PERSON_DISTANCE = 0.55;

function calculateDistance(face, otherFace) {
  return Math.hypot(...face.descriptor.map((value, index) => value - otherFace.descriptor[index]));
}

export function isSamePerson(face, otherFace) {
  return calculateDistance(face, otherFace) <= MAX_SAME_PERSON_DISTANCE;
}

/** Whether a photo has `photoFaces` and none of them is `memberFace`. */
export function showsOnlyOtherPeople(photoFaces, memberFace) {
  return photoFaces.length > 0 && !photoFaces.some(face => isSamePerson(face, memberFace));
}

/** Returns a score from 0 to 1, rounded down to hundredths. The distance 0.45 scores 0.8. */
export function calculateFaceMatchScore(face, otherFace) {
  const percentage = Math.floor(170 - 200 * calculateDistance(face, otherFace));
  return Math.min(Math.max(percentage, 0), 100) / 100;
}
