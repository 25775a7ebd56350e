import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const FORWARD_FACE = { widthRatio: 0.5, yawDegrees: 0 };
export const TURNED_FACE = { widthRatio: 0.5, yawDegrees: 30 };

/**
 * Creates `{camera, faceDetector}`. The frames are `file:///frame-1.jpg` and so on, and
 * `camera.listFiles()` returns those that have not been deleted.
 */
export function createFakeCamera() {
  const fileUris = new Set();
  let frameCount = 0;

  async function captureFrame() {
    frameCount += 1;
    const uri = `file:///frame-${frameCount}.jpg`;
    fileUris.add(uri);
    return {
      uri,
      uploadPart: { uri, name: 'frame.jpg', type: 'image/jpeg' },
      width: 960,
      isMirrored: true,
    };
  }

  function CameraView({ ref, ...props }) {
    const { isActive, onReadyChange } = props;
    useImperativeHandle(ref, () => ({ captureFrame }));
    useEffect(() => onReadyChange(isActive), [isActive, onReadyChange]);
    return <View testID="camera-view" {...props} />;
  }

  return {
    camera: {
      CameraView,
      hasFrontCamera: jest.fn(async () => true),
      deleteFrame: async frame => fileUris.delete(frame.uri),
      listFiles: () => [...fileUris],
    },
    faceDetector: { detectFaces: jest.fn() },
  };
}
