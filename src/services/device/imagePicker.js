import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { deleteTemporaryFile, deleteTemporaryFiles } from './temporaryFiles.js';

// iOS converts HEIC only if `quality` is below 1, and resizes only if both limits are set.
const PHOTO_OPTIONS = { mediaType: 'photo', quality: 0.8, maxWidth: 2048, maxHeight: 2048 };
const ANDROID_FILE_NAME_PREFIX = 'rn_image_picker_lib_temp_';

const reportedFileNames = new Set();

function getFileName(uri) {
  return uri.split('/').at(-1);
}

function readPickedFiles({ assets = [], errorCode, errorMessage }) {
  if (errorCode) {
    throw new Error(`The image picker failed with errorCode ${errorCode}`, { cause: errorMessage });
  }
  assets.forEach(({ uri }) => reportedFileNames.add(getFileName(uri)));
  // The original file name stays on the phone. Android refuses a form part without a type.
  return assets.map(({ uri, type }) => ({
    uri,
    uploadPart: { uri, name: 'photo', type: type ?? 'image/jpeg' },
  }));
}

// On Android the library also copies each original into the cache, and never reports that copy.
function isUnreportedCopy(fileName) {
  return fileName.startsWith(ANDROID_FILE_NAME_PREFIX) && !reportedFileNames.has(fileName);
}

/**
 * Both pick methods resolve to an array of temporary files, `{uri, uploadPart}`, which is empty if
 * the member cancels. The caller passes each file to deleteFile when it is done with it.
 */
export const imagePicker = {
  /** `maxCount` must be at least 1, because the library treats 0 as unlimited. */
  async pickFromLibrary(maxCount) {
    const response = await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount });
    // The document picker of older Android versions ignores selectionLimit.
    const files = readPickedFiles({ ...response, assets: response.assets?.slice(0, maxCount) });
    await deleteTemporaryFiles(isUnreportedCopy);
    return files;
  },

  /** Requires the camera permission. */
  async pickFromCamera() {
    return readPickedFiles(await launchCamera({ ...PHOTO_OPTIONS, cameraType: 'front' }));
  },

  deleteFile: deleteTemporaryFile,
};
