import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App.jsx';
import { readAppConfig } from './src/readAppConfig.js';
import { reportUncaughtErrors } from './src/services/device/crashReporter.js';
import { createAccountProvider } from './src/services/device/createAccountProvider.js';
import { createDeviceServices } from './src/services/device/createDeviceServices.js';
import { startAppServices } from './src/startAppServices.js';

reportUncaughtErrors();

const config = readAppConfig();
const services = startAppServices({
  ...createDeviceServices(config),
  accountProvider: createAccountProvider(config.oidc),
});

registerRootComponent(() => createElement(App, { services }));
