const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// By default Metro watches the workspaces, but not the app at the repository's root.
config.watchFolders = [path.join(__dirname, '../..')];

module.exports = config;
