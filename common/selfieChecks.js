/** The values of selfies.failed_checks: the reasons why a selfie has no face match score. */
export const SELFIE_CHECKS = [
  // A frame shows no face.
  'no_face',
  // A frame shows more than one face.
  'multiple_faces',
  // The two frames show different people.
  'frames_mismatch',
  // The head did not turn as the challenge asked.
  'wrong_pose',
  // A frame is nearly identical to a profile photo or its mirror image.
  'copied_photo',
  // A profile photo shows only other people.
  'photo_mismatch',
  // No profile photo shows a face.
  'no_photo_face',
  // The job failed before it could compare the faces.
  'comparison_failed',
];
