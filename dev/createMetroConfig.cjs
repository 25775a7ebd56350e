const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Creates the Metro configuration of the development entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // By default Metro watches the workspaces, but not the app at the repository's root.
  config.watchFolders = [path.join(__dirname, '..')];
  return config;
}

module.exports = { createMetroConfig };
