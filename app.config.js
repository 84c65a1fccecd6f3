// What depends on the operator's settings. Everything else is in app.json.
const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const { EXPO_PUBLIC_API_URL, GOOGLE_SERVICES_FILE, SENTRY_ORG, SENTRY_PROJECT, SENTRY_URL } = process.env;

/** It runs only when a phone project is generated, since the web app can do without the address. */
function requireApiUrl(config) {
  if (/^https?:\/\/./.test(EXPO_PUBLIC_API_URL ?? '')) return config;
  throw new Error("Set EXPO_PUBLIC_API_URL to the API's address, such as https://pacewright.example.com.");
}

/** Has each release build upload its source maps, with SENTRY_AUTH_TOKEN. */
const sentry = [
  '@sentry/react-native/expo',
  { organization: SENTRY_ORG, project: SENTRY_PROJECT, url: SENTRY_URL || undefined },
];

module.exports = ({ config }) => {
  const app = {
    ...config,
    // Android needs the operator's Firebase project file to get a push token.
    android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_FILE },
    plugins: SENTRY_PROJECT ? [...config.plugins, sentry] : config.plugins,
  };
  return withInfoPlist(withAndroidManifest(app, requireApiUrl), requireApiUrl);
};
