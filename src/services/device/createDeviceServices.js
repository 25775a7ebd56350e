import { Appearance } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { authenticator } from './authenticator.js';
import { backgroundFetch } from './backgroundFetch.js';
import { camera } from './camera.jsx';
import { clipboard } from './clipboard.js';
import { crashReporter } from './crashReporter.js';
import { createApplication } from './createApplication.js';
import { createDatabaseAdapter } from './createDatabaseAdapter.js';
import { createNetworkMonitor } from './createNetworkMonitor.js';
import { createPushService } from './createPushService.js';
import { faceDetector } from './faceDetector.js';
import { fileDownload } from './fileDownload.js';
import { haptics } from './haptics.js';
import { imagePicker } from './imagePicker.js';
import { keychain } from './keychain.js';
import { location } from './location.js';
import { permissions } from './permissions.js';
import { screenCapture } from './screenCapture.js';
import { shareSheet } from './shareSheet.js';
import { deleteOrphanedFiles } from './temporaryFiles.js';
import { unavailableSubscriptions } from './unavailableSubscriptions.js';

/**
 * Creates the adapters that every phone build uses, in release and in development, and deletes the
 * temporary files that they left in an earlier launch.
 */
export function createDeviceServices(config) {
  deleteOrphanedFiles().catch(crashReporter.recordError);
  return {
    config,
    application: createApplication(config),
    authenticator,
    backgroundFetch,
    camera,
    clipboard,
    crashReporter,
    createDatabaseAdapter,
    faceDetector,
    fileDownload,
    GradientView: LinearGradient,
    haptics,
    imagePicker,
    keychain,
    location,
    nativeAppearance: Appearance,
    network: createNetworkMonitor(config.apiUrl),
    permissions,
    push: createPushService(),
    screenCapture,
    shareSheet,
    subscriptions: unavailableSubscriptions,
  };
}
