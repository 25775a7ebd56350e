import FaceDetection from '@react-native-ml-kit/face-detection';
import { faceDetector } from './faceDetector.js';

jest.mock('@react-native-ml-kit/face-detection', () => ({ detect: jest.fn(async () => []) }));

const FRAME = { uri: 'file:///tmp/frame.jpg', width: 960 };
const FACE_BOUNDS = { left: 240, top: 300, width: 480, height: 480 };

describe('faceDetector', () => {
  it('runs the accurate detector on the file URI', async () => {
    await faceDetector.detectFaces(FRAME);

    expect(FaceDetection.detect).toHaveBeenCalledWith('file:///tmp/frame.jpg', {
      performanceMode: 'accurate',
    });
  });

  it("reports each face's widthRatio and yawDegrees", async () => {
    FaceDetection.detect.mockResolvedValueOnce([
      { frame: FACE_BOUNDS, rotationX: 3, rotationY: -28, rotationZ: 1 },
    ]);

    expect(await faceDetector.detectFaces(FRAME)).toEqual([{ widthRatio: 0.5, yawDegrees: -28 }]);
  });

  it('reports a null yaw when iOS omits the angles', async () => {
    FaceDetection.detect.mockResolvedValueOnce([{ frame: FACE_BOUNDS }]);

    expect(await faceDetector.detectFaces(FRAME)).toEqual([{ widthRatio: 0.5, yawDegrees: null }]);
  });
});
