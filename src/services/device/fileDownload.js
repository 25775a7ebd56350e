import { PermissionsAndroid, Platform, Share } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { RequestError } from '../http/RequestError.js';
import { getTemporaryDirectory } from './temporaryFiles.js';

// From this API level, adding a file to Downloads needs no permission.
const SCOPED_STORAGE_API_LEVEL = 29;

async function downloadToPath({ url, headers }, path) {
  let response;
  try {
    response = await ReactNativeBlobUtil.config({ path }).fetch('GET', url, headers);
  } catch (error) {
    throw new RequestError({ code: 'network_error', message: error.message });
  }
  // The library resolves for every status, and writes an error body to the file.
  const { status } = response.info();
  if (status !== 200) {
    throw new RequestError({ code: 'unknown', message: `The download returned status ${status}` });
  }
}

async function requestStoragePermission() {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  return (await PermissionsAndroid.request(PERMISSIONS.WRITE_EXTERNAL_STORAGE)) === RESULTS.GRANTED;
}

async function copyToDownloads({ fileName, mimeType }, path) {
  if (Platform.Version < SCOPED_STORAGE_API_LEVEL && !(await requestStoragePermission())) {
    return 'denied';
  }
  const descriptor = { name: fileName, parentFolder: '', mimeType };
  await ReactNativeBlobUtil.MediaCollection.copyToMediaStore(descriptor, 'Download', path);
  return 'downloaded';
}

// Unlike the library's options menu, Share resolves after the chosen app has taken its copy.
async function shareFile(path) {
  const { action } = await Share.share({ url: `file://${path}` });
  return action === Share.sharedAction ? 'shared' : 'cancelled';
}

export const fileDownload = {
  /**
   * Saves `file`, `{url, headers, fileName, mimeType, isCancelled}`, in Downloads on Android or
   * through the share sheet on iOS, unless `isCancelled()` is true when the download ends. It keeps
   * no copy, and resolves to 'downloaded', 'denied', 'shared' or 'cancelled'.
   */
  async saveFile(file) {
    const { fs } = ReactNativeBlobUtil;
    const path = `${getTemporaryDirectory()}/${file.fileName}`;
    try {
      await downloadToPath(file, path);
      if (file.isCancelled()) {
        return 'cancelled';
      }
      return await (Platform.OS === 'android' ? copyToDownloads(file, path) : shareFile(path));
    } finally {
      // On Android, unlink rejects for a missing file.
      if (await fs.exists(path)) {
        await fs.unlink(path);
      }
    }
  },
};
