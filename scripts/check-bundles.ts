// Exports the release app for web, iOS and Android, and fails if a bundle holds anything from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { withReleaseExport } from './expo-export';

const STAND_IN_SOURCE = /^\/?(dev|test|bench)\/|^(?!.*node_modules).*__tests__/;
const PLATFORMS = ['web', 'ios', 'android'];

function checkBundle(folder: string, platform: string): void {
  const bundles = path.join(folder, '_expo/static/js', platform);
  const sources = readdirSync(bundles)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(bundles, file), 'utf8')).sources);
  if (!sources.some((source) => /^\/?components\//.test(source)))
    throw new Error(`The ${platform} source map doesn't list the app's own files.`);

  const standIns = sources.filter((source) => STAND_IN_SOURCE.test(source));
  if (standIns.length > 0) throw new Error(`The ${platform} bundle holds ${standIns.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

// Minifying and compiling to bytecode are slow, and change no bundle's list of modules.
const flags = ['--platform', 'all', '--source-maps', '--no-minify', '--no-bytecode'];
// Only written into the bundles, which are never run.
const settings = { EXPO_PUBLIC_API_URL: 'https://pacewright.invalid' };
void withReleaseExport({ flags, settings }, (folder) =>
  PLATFORMS.forEach((platform) => checkBundle(folder, platform)),
);
