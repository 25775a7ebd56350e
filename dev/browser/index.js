import './preview.css';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { consoleCrashReporter } from '../consoleCrashReporter.js';
import { DevelopmentApp } from '../DevelopmentApp.jsx';
import { DEVELOPMENT_APP_CONFIG } from '../developmentAppConfig.js';
import { createFakeAccountProvider } from '../fakeAccountProvider.js';
import { FakeNotificationBanner } from '../FakeNotificationBanner.jsx';
import { createFakePush } from '../fakePush.js';
import { createFakeSubscriptions } from '../fakeSubscriptions.js';
import { browserApplication } from './browserApplication.js';
import { BrowserAuthenticationPrompt } from './BrowserAuthenticationPrompt.jsx';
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
import { createBrowserScreenCapture } from './createBrowserScreenCapture.js';
import { mapEscapeToBackButton } from './mapEscapeToBackButton.js';
import { matchNativeListLayout } from './matchNativeListLayout.js';
import { reportMissingTranslations } from './reportMissingTranslations.js';

const services = {
  config: {
    ...DEVELOPMENT_APP_CONFIG,
    // Each end-to-end test runs its own server, and stores its address here.
    apiUrl: sessionStorage.getItem('apiUrl') ?? DEVELOPMENT_APP_CONFIG.apiUrl,
  },
  accountProvider: createFakeAccountProvider(),
  application: browserApplication,
  authenticator: createBrowserAuthenticator(),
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
  push: createFakePush(),
  screenCapture: createBrowserScreenCapture(),
  shareSheet: browserShareSheet,
  subscriptions: createFakeSubscriptions(),
};

cancelClickAfterDrag();
mapEscapeToBackButton();
matchNativeListLayout();
reportMissingTranslations();

registerRootComponent(() =>
  createElement(
    DevelopmentApp,
    { services },
    createElement(FakeNotificationBanner, { push: services.push }),
    createElement(BrowserAuthenticationPrompt, { authenticator: services.authenticator }),
  ),
);
