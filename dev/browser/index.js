import './preview.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { startAppServices } from '../../src/startAppServices.js';
import { consoleCrashReporter } from '../consoleCrashReporter.js';
import { DEVELOPMENT_APP_CONFIG } from '../developmentAppConfig.js';
import { createFakeAccountProvider } from '../fakeAccountProvider.js';
import { createFakeBackgroundFetch } from '../fakeBackgroundFetch.js';
import { createFakeSubscriptions } from '../fakeSubscriptions.js';
import { browserApplication } from './browserApplication.js';
import { browserFileDownload } from './browserFileDownload.js';
import { BrowserGradient } from './BrowserGradient.jsx';
import { browserKeychain } from './browserKeychain.js';
import { browserNetwork } from './browserNetwork.js';
import { browserShareSheet } from './browserShareSheet.js';
import { cancelClickAfterDrag } from './cancelClickAfterDrag.js';
import { createBrowserAuthenticator } from './createBrowserAuthenticator.js';
import { createBrowserCamera } from './createBrowserCamera.jsx';
import { createBrowserDatabaseAdapter } from './createBrowserDatabaseAdapter.js';
import { createBrowserImagePicker } from './createBrowserImagePicker.js';
import { createBrowserLocation } from './createBrowserLocation.js';
import { createBrowserPermissions } from './createBrowserPermissions.js';
import { createBrowserPush } from './createBrowserPush.js';
import { createBrowserScreenCapture } from './createBrowserScreenCapture.js';
import { isolateTabStorage } from './isolateTabStorage.js';
import { mapEscapeToBackButton } from './mapEscapeToBackButton.js';
import { matchNativeListLayout } from './matchNativeListLayout.js';
import { PreviewApp } from './PreviewApp.jsx';
import { reportMissingTranslations } from './reportMissingTranslations.js';

isolateTabStorage();

const accountProvider = createFakeAccountProvider();
const services = startAppServices({
  config: {
    ...DEVELOPMENT_APP_CONFIG,
    // Each end-to-end test runs its own server, and stores its address here.
    apiUrl: sessionStorage.getItem('apiUrl') ?? DEVELOPMENT_APP_CONFIG.apiUrl,
  },
  accountProvider,
  application: browserApplication,
  authenticator: createBrowserAuthenticator(),
  backgroundFetch: createFakeBackgroundFetch(),
  ...createBrowserCamera(),
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  crashReporter: consoleCrashReporter,
  createDatabaseAdapter: createBrowserDatabaseAdapter,
  fileDownload: browserFileDownload,
  GradientView: BrowserGradient,
  haptics: { playLightImpact() {} },
  imagePicker: createBrowserImagePicker(),
  keychain: browserKeychain,
  location: createBrowserLocation(),
  nativeAppearance: { setColorScheme() {} },
  network: browserNetwork,
  permissions: createBrowserPermissions(),
  push: createBrowserPush(accountProvider),
  screenCapture: createBrowserScreenCapture(),
  shareSheet: browserShareSheet,
  subscriptions: createFakeSubscriptions(),
});

cancelClickAfterDrag();
mapEscapeToBackButton();
matchNativeListLayout();
reportMissingTranslations();

registerRootComponent(() => createElement(PreviewApp, { services }));
