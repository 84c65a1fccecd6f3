// What depends on the operator's settings. Everything else is in app.json.
const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

/** It runs only when a phone project is generated, since the web app can do without the address. */
function requireApiUrl(config) {
  if (/^https?:\/\/./.test(process.env.EXPO_PUBLIC_API_URL ?? '')) return config;
  throw new Error("Set EXPO_PUBLIC_API_URL to the API's address, such as https://pacewright.example.com.");
}

/** Has each release build upload its source maps, with SENTRY_AUTH_TOKEN. */
const sentry = [
  '@sentry/react-native/expo',
  {
    organization: process.env.SENTRY_ORG,
    project: process.env.SENTRY_PROJECT,
    url: process.env.SENTRY_URL || undefined,
  },
];

module.exports = ({ config }) => {
  const app = {
    ...config,
    // Android needs the operator's Firebase project file to get a push token.
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
    plugins: process.env.SENTRY_PROJECT ? [...config.plugins, sentry] : config.plugins,
  };
  return withInfoPlist(withAndroidManifest(app, requireApiUrl), requireApiUrl);
};
