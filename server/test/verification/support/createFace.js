/** A detected face. The distance between two faces is the difference of their `position` values. */
export function createFace(position, yaw = 0) {
  return { descriptor: [position], yaw };
}
