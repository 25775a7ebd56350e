import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { assessSelfie } from '../../src/features/verification/assessSelfie.js';
import { isSameImage } from '../../src/features/verification/isSameImage.js';
import { createFace, editFace, mirrorFace } from './support/createFace.js';

const FRONT_FACE = createFace(0);
const LEFT_TURNED_FACE = createFace(-0.3, 0.25);
const MEMBER_PHOTO_FACE = createFace(0.4);
const OTHER_PERSON_FACE = createFace(0.8);

function assessAttempt(overrides) {
  return assessSelfie({
    pose: 'turn_left',
    frontFaces: [FRONT_FACE],
    poseFaces: [LEFT_TURNED_FACE],
    facesByPhoto: [[MEMBER_PHOTO_FACE]],
    ...overrides,
  });
}

const FAILED_CHECK_CASES = [
  ['the front frame has no face', 'no_face', { frontFaces: [] }],
  ['the pose frame has no face', 'no_face', { poseFaces: [] }],
  ['a frame has two faces', 'multiple_faces', { frontFaces: [FRONT_FACE, OTHER_PERSON_FACE] }],
  ['the frames show two people', 'frames_mismatch', { poseFaces: [createFace(-0.56, 0.25)] }],
  ['the head turned the other way', 'wrong_pose', { pose: 'turn_right' }],
  ['the yaw changed by only 0.1', 'wrong_pose', { poseFaces: [createFace(-0.3, 0.1)] }],
  [
    'one frame mirrors the other',
    'wrong_pose',
    { poseFaces: [{ ...mirrorFace(FRONT_FACE), yaw: 0.25 }] },
  ],
  ['the front frame is a profile photo', 'copied_photo', { facesByPhoto: [[FRONT_FACE]] }],
  ['the pose frame is a profile photo', 'copied_photo', { facesByPhoto: [[LEFT_TURNED_FACE]] }],
  ['a frame mirrors a profile photo', 'copied_photo', { facesByPhoto: [[mirrorFace(FRONT_FACE)]] }],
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

  it('verifies against another image with the same descriptor', () => {
    assert.equal(assessAttempt({ facesByPhoto: [[createFace(0)]] }).isVerified, true);
  });

  it('verifies a turn to the right when the challenge asks for it', () => {
    const poseFaces = [createFace(-0.3, -0.25)];

    assert.equal(assessAttempt({ pose: 'turn_right', poseFaces }).isVerified, true);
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
      fc.property(
        fc.array(fc.array(faceArbitrary, { maxLength: 2 }), { maxLength: 3 }),
        facesByPhoto => {
          assert.equal(assessAttempt({ facesByPhoto }).isVerified, false);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('isSameImage', () => {
  it('recognises a copy shifted by up to 5 pixels, at any contrast', () => {
    const shift = fc.integer({ min: -5, max: 5 });
    const contrast = fc.double({ min: 0.1, max: 10, noNaN: true });

    fc.assert(
      fc.property(shift, shift, contrast, (shiftX, shiftY, gain) => {
        const editPixel = (getPixel, x, y) => gain * getPixel(x + shiftX, y + shiftY);

        assert.equal(isSameImage(editFace(FRONT_FACE, editPixel), FRONT_FACE), true);
      }),
      { seed: 1 },
    );
  });

  it('recognises a copy whose thirds are shifted differently', () => {
    const getShift = y => 3 * Math.floor((y - 55) / 40);
    const copy = editFace(FRONT_FACE, (getPixel, x, y) => getPixel(x + getShift(y), y));

    assert.equal(isSameImage(copy, FRONT_FACE), true);
  });

  it('recognises a copy whose lower third is covered', () => {
    const copy = editFace(FRONT_FACE, (getPixel, x, y) => (y < 95 ? getPixel(x, y) : 100));

    assert.equal(isSameImage(copy, FRONT_FACE), true);
  });

  it('recognises a copy that is cropped to the middle of the face', () => {
    const isKept = x => x >= 35 && x < 115;
    const copy = editFace(FRONT_FACE, (getPixel, x, y) => (isKept(x) ? getPixel(x, y) : 0));

    assert.equal(isSameImage(copy, FRONT_FACE), true);
  });

  it('distinguishes two faces that share only their upper third', () => {
    const otherFace = editFace(FRONT_FACE, (getPixel, x, y) =>
      y < 55 ? getPixel(x, y) : getPixel(y, x),
    );

    assert.equal(isSameImage(otherFace, FRONT_FACE), false);
  });
});
