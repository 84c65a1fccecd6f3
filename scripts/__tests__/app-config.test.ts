import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

/** The config with its plugins applied, as `expo prebuild` would write it. */
async function phoneConfig(settings) {
  const env = {
    PATH: process.env.PATH,
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    ...settings,
  };
  const command = ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'];
  return JSON.parse((await promisify(execFile)(process.execPath, command, { env })).stdout);
}

test('no phone project is made without the address of its server', async () => {
  await expect(phoneConfig({})).rejects.toThrow('Set EXPO_PUBLIC_API_URL');
});

test("Android asks for nothing that the app doesn't use, and Sentry gets its plugin", async () => {
  const config = await phoneConfig({
    EXPO_PUBLIC_API_URL: 'https://pacewright.invalid',
    SENTRY_ORG: 'club',
    SENTRY_PROJECT: 'app',
  });
  const granted = config._internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(granted).toContain('android.permission.INTERNET');
  expect(granted.join()).not.toMatch(/SYSTEM_ALERT_WINDOW|RECORD_AUDIO|STORAGE/);
  expect(config._internal.pluginHistory).toHaveProperty(['@sentry/react-native']);
});
