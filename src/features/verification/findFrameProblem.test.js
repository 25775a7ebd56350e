import fc from 'fast-check';
import { findFrameProblem } from './findFrameProblem.js';

function createFace(yawDegrees, widthRatio = 0.5) {
  return { yawDegrees, widthRatio };
}

describe('findFrameProblem', () => {
  it.each([
    [0.3, null],
    [0.29, 'too_far'],
  ])('maps the face width ratio %d to %s', (widthRatio, expectedProblem) => {
    expect(findFrameProblem([createFace(0, widthRatio)])).toBe(expectedProblem);
  });

  it.each([
    [12, null],
    [-13, 'not_facing_forward'],
  ])('maps a front frame at %d degrees to %s', (yawDegrees, expectedProblem) => {
    expect(findFrameProblem([createFace(yawDegrees)])).toBe(expectedProblem);
  });

  it.each([
    [0, 20, null],
    [0, 19, 'not_turned'],
    [10, 25, 'not_turned'],
    [0, 50, null],
    [0, 51, 'turned_too_far'],
  ])('maps a turn from %d to %d degrees to %s', (frontYaw, poseYaw, expectedProblem) => {
    expect(findFrameProblem([createFace(poseYaw)], createFace(frontYaw))).toBe(expectedProblem);
  });

  it('accepts a frame whose yawDegrees is null', () => {
    expect(findFrameProblem([createFace(null)], createFace(null))).toBeNull();
  });

  it('gives the same result when the phone inverts the sign of the angles', () => {
    const yawArbitrary = fc.integer({ min: -90, max: 90 });

    fc.assert(
      fc.property(yawArbitrary, yawArbitrary, (frontYaw, poseYaw) => {
        expect(findFrameProblem([createFace(-poseYaw)], createFace(-frontYaw))).toBe(
          findFrameProblem([createFace(poseYaw)], createFace(frontYaw)),
        );
      }),
      { seed: 1 },
    );
  });
});
