const path = require('node:path');

const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro config for an Expo root in this repository. */
module.exports = function metroConfigFor(expoRoot) {
  // Sentry's config marks each bundle and its source map with one id, by which it finds the map for a crash.
  const config = (process.env.EXPO_PUBLIC_SENTRY_DSN ? getSentryExpoConfig : getDefaultConfig)(expoRoot);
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
