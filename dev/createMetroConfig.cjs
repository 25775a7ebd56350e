const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Creates the Metro configuration of the development entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // By default Metro watches the workspaces, but not the app at the repository's root.
  config.watchFolders = [path.join(__dirname, '..')];
  // By default Metro uses one of two cores, which doubles the time of the first build.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  return config;
}

module.exports = { createMetroConfig };
