const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro config for an Expo root in this repository. */
module.exports = function metroConfigFor(expoRoot) {
  const config = getDefaultConfig(expoRoot);
  config.watchFolders = [__dirname];
  // Public settings are inlined into the bundle, so a changed one must not be served from the cache.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  );
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
