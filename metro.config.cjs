const { getDefaultConfig } = require('expo/metro-config');
const { readAppConfig } = require('./src/readAppConfig.js');

// Throws on an invalid setting, which would otherwise crash the app at launch.
const appConfig = readAppConfig();

const config = getDefaultConfig(__dirname);
// Metro caches modules with the settings already inlined, so other settings need another cache.
config.cacheVersion = JSON.stringify(appConfig);

// @hookform/resolvers loads the CommonJS build of react-hook-form, so an ES import would bundle a
// second copy.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport && moduleName !== 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
