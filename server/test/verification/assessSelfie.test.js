import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { assessSelfie } from '../../src/features/verification/assessSelfie.js';
import { createFace } from './support/createFace.js';

const FRONT_FACE = createFace(0);
const LEFT_TURNED_FACE = createFace(-0.3, 0.25);
const MEMBER_PHOTO_FACE = createFace(0.4);
const OTHER_PERSON_FACE = createFace(0.8);

function createFrame(faces, mirroredFaces = []) {
  return { faces, mirroredFaces };
}

function assessAttempt(overrides) {
  return assessSelfie({
    pose: 'turn_left',
    frontFrame: createFrame([FRONT_FACE]),
    poseFrame: createFrame([LEFT_TURNED_FACE]),
    facesByPhoto: [[MEMBER_PHOTO_FACE]],
    ...overrides,
  });
}

const FAILED_CHECK_CASES = [
  ['the front frame has no face', 'no_face', { frontFrame: createFrame([]) }],
  ['the pose frame has no face', 'no_face', { poseFrame: createFrame([]) }],
  [
    'a frame has two faces',
    'multiple_faces',
    { frontFrame: createFrame([FRONT_FACE, OTHER_PERSON_FACE]) },
  ],
  [
    'the frames show two people',
    'frames_mismatch',
    { poseFrame: createFrame([createFace(-0.56, 0.25)]) },
  ],
  ['the head turned the other way', 'wrong_pose', { pose: 'turn_right' }],
  [
    'the yaw changed by only 0.1',
    'wrong_pose',
    { poseFrame: createFrame([createFace(-0.3, 0.1)]) },
  ],
  [
    'the pose frame mirrors the front frame',
    'wrong_pose',
    { poseFrame: createFrame([LEFT_TURNED_FACE], [FRONT_FACE]) },
  ],
  ['the front frame is a profile photo', 'copied_photo', { facesByPhoto: [[createFace(0.1)]] }],
  ['the pose frame is a profile photo', 'copied_photo', { facesByPhoto: [[LEFT_TURNED_FACE]] }],
  [
    'the front frame mirrors a profile photo',
    'copied_photo',
    { frontFrame: createFrame([FRONT_FACE], [MEMBER_PHOTO_FACE]) },
  ],
  [
    'one photo shows only someone else',
    'photo_mismatch',
    { facesByPhoto: [[MEMBER_PHOTO_FACE], [OTHER_PERSON_FACE]] },
  ],
  ['no photo shows a face', 'no_photo_face', { facesByPhoto: [[]] }],
];

describe('assessSelfie', () => {
  it('verifies a score of exactly 0.8', () => {
    assert.deepEqual(assessAttempt({ facesByPhoto: [[createFace(0.45)]] }), {
      isVerified: true,
      faceMatchScore: 0.8,
      detectedPose: 'turn_left',
      failedChecks: [],
    });
  });

  it('reports a score of 0.79 without verifying', () => {
    const { isVerified, faceMatchScore } = assessAttempt({ facesByPhoto: [[createFace(0.455)]] });

    assert.deepEqual([isVerified, faceMatchScore], [false, 0.79]);
  });

  it('scores the best matching photo', () => {
    const assessment = assessAttempt({ facesByPhoto: [[createFace(0.5)], [createFace(0.4)]] });

    assert.equal(assessment.faceMatchScore, 0.9);
  });

  it('caps the score at 1', () => {
    assert.equal(assessAttempt({ facesByPhoto: [[createFace(0.25)]] }).faceMatchScore, 1);
  });

  it('verifies a turn to the right when the challenge asks for it', () => {
    const poseFrame = createFrame([createFace(-0.3, -0.25)]);

    assert.equal(assessAttempt({ pose: 'turn_right', poseFrame }).isVerified, true);
  });

  it('verifies against a group photo that includes the member', () => {
    const assessment = assessAttempt({ facesByPhoto: [[OTHER_PERSON_FACE, MEMBER_PHOTO_FACE]] });

    assert.equal(assessment.isVerified, true);
  });

  it('ignores a photo without a face beside a matching one', () => {
    assert.equal(assessAttempt({ facesByPhoto: [[], [MEMBER_PHOTO_FACE]] }).isVerified, true);
  });

  for (const [condition, expectedCheck, overrides] of FAILED_CHECK_CASES) {
    it(`fails ${expectedCheck} and gives no score when ${condition}`, () => {
      const { isVerified, faceMatchScore, failedChecks } = assessAttempt(overrides);

      assert.deepEqual([isVerified, faceMatchScore, failedChecks], [false, null, [expectedCheck]]);
    });
  }

  it('never verifies when every face in the photos is at distance 0.46 or more', () => {
    const faceArbitrary = fc
      .double({ min: 0.46, max: 2, noNaN: true })
      .map(position => createFace(position));

    fc.assert(
      fc.property(fc.array(fc.array(faceArbitrary)), facesByPhoto => {
        assert.equal(assessAttempt({ facesByPhoto }).isVerified, false);
      }),
      { seed: 1 },
    );
  });
});
