import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App.jsx';
import { readAppConfig } from './src/readAppConfig.js';
import { createAccountProvider } from './src/services/device/createAccountProvider.js';
import { createDeviceServices } from './src/services/device/createDeviceServices.js';

const config = readAppConfig();
const services = {
  ...createDeviceServices(config),
  accountProvider: createAccountProvider(config.oidc),
};

registerRootComponent(() => createElement(App, { services }));
