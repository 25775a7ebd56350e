import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createDeviceServices } from '../../src/services/device/createDeviceServices.js';
import { startAppServices } from '../../src/startAppServices.js';
import { consoleCrashReporter } from '../consoleCrashReporter.js';
import { DevelopmentApp } from '../DevelopmentApp.jsx';
import { DEVELOPMENT_APP_CONFIG } from '../developmentAppConfig.js';
import { createFakeAccountProvider } from '../fakeAccountProvider.js';
import { createFakeSubscriptions } from '../fakeSubscriptions.js';

const services = startAppServices({
  ...createDeviceServices(DEVELOPMENT_APP_CONFIG),
  accountProvider: createFakeAccountProvider(),
  // Crashlytics collects nothing in a debug build, so its adapter would hide handled errors.
  crashReporter: consoleCrashReporter,
  subscriptions: createFakeSubscriptions(),
});

registerRootComponent(() => createElement(DevelopmentApp, { services }));
