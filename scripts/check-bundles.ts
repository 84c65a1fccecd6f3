// Exports the release app for web, iOS and Android, and fails if a bundle holds anything from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

const STAND_IN_SOURCE = /^\/?(dev|test|bench)\/|^(?!.*node_modules).*__tests__/;
const PLATFORMS = ['web', 'ios', 'android'];

// Expo exports only into the project.
const folder = mkdtempSync('node_modules/.bundle-check-');
try {
  const options = ['--platform', 'all', '--source-maps', '--no-bytecode', '--output-dir', folder];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  for (const platform of PLATFORMS) {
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
} finally {
  rmSync(folder, { recursive: true, force: true });
}
