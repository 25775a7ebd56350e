import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

// Selfie frames, picked photos and exports. On Android they share the directory with other caches.
const MEMBER_FILE_PATTERN = Platform.select({
  android: /^nitro_image_|^rn_image_picker_lib_temp_|\.zip$/,
  ios: /\.(jpg|png|gif|zip)$/,
});

/** The directory in which the camera and the image picker write their files. */
export function getTemporaryDirectory() {
  // The library has no constant for NSTemporaryDirectory, which is a sibling of Documents.
  return Platform.OS === 'ios'
    ? fs.dirs.DocumentDir.replace(/Documents$/, 'tmp')
    : fs.dirs.CacheDir;
}

export async function deleteTemporaryFile({ uri }) {
  await fs.unlink(decodeURI(uri.replace('file://', '')));
}

/** Deletes each file of the temporary directory for which `shouldDelete(fileName)` is true. */
export async function deleteTemporaryFiles(shouldDelete) {
  const directory = getTemporaryDirectory();
  const fileNames = (await fs.ls(directory)).filter(shouldDelete);
  await Promise.all(fileNames.map(fileName => fs.unlink(`${directory}/${fileName}`)));
}

/** Deletes the member's files that remained when the system last terminated the app. */
export function deleteOrphanedFiles() {
  return deleteTemporaryFiles(fileName => MEMBER_FILE_PATTERN.test(fileName));
}
