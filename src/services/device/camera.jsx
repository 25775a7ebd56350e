import { useImperativeHandle } from 'react';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { deleteTemporaryFile } from './temporaryFiles.js';

const MAX_FRAME_SIZE = 1280;
const JPEG_QUALITY = 85;

// The face detector ignores EXIF orientation on iOS. Resizing redraws the pixels upright.
async function saveUprightImage(image) {
  const scale = Math.min(MAX_FRAME_SIZE / Math.max(image.width, image.height), 1);
  const width = Math.round(image.width * scale);
  const uprightImage = await image.resizeAsync(width, Math.round(image.height * scale));
  try {
    return { path: await uprightImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY), width };
  } finally {
    uprightImage.dispose();
  }
}

async function captureFrame(photoOutput) {
  const photo = await photoOutput.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  let image;
  try {
    image = await photo.toImageAsync();
    const { path, width } = await saveUprightImage(image);
    const uri = `file://${path}`;
    const uploadPart = { uri, name: 'frame.jpg', type: 'image/jpeg' };
    return { uri, uploadPart, width, isMirrored: photo.isMirrored };
  } finally {
    image?.dispose();
    photo.dispose();
  }
}

/**
 * The front camera's live view. While `onReadyChange` has last reported true, `ref.captureFrame()`
 * resolves to a temporary file `{uri, uploadPart, width, isMirrored}`.
 */
function CameraView({ ref, isActive, onReadyChange, onError, style }) {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });
  useImperativeHandle(ref, () => ({ captureFrame: () => captureFrame(photoOutput) }), [
    photoOutput,
  ]);

  return (
    <Camera
      device="front"
      isActive={isActive}
      outputs={[photoOutput]}
      orientationSource="interface"
      // Android then draws the view inside the screenshot-protected window, not on its own surface.
      implementationMode="compatible"
      resizeMode="cover"
      onStarted={() => onReadyChange(true)}
      onStopped={() => onReadyChange(false)}
      onInterruptionStarted={() => onReadyChange(false)}
      onInterruptionEnded={() => onReadyChange(true)}
      onError={onError}
      style={style}
    />
  );
}

export const camera = {
  CameraView,
  hasFrontCamera: async () => Boolean(await getDefaultCameraDevice('front')),
  deleteFrame: deleteTemporaryFile,
};
