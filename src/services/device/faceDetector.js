import FaceDetection from '@react-native-ml-kit/face-detection';

export const faceDetector = {
  /**
   * Resolves to `{widthRatio, yawDegrees}` for each face in a camera `frame`. `widthRatio` is the
   * face's share of the frame's width. `yawDegrees` is null when iOS omits the angle.
   */
  async detectFaces(frame) {
    const faces = await FaceDetection.detect(frame.uri, { performanceMode: 'accurate' });
    return faces.map(face => ({
      widthRatio: face.frame.width / frame.width,
      yawDegrees: face.rotationY ?? null,
    }));
  },
};
