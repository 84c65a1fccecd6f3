import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';

import type { Environment } from '@/server/settings';

interface ExportOptions {
  /** The Expo root: the repository for the release entry, and `dev` for the dev entry. */
  root?: '.' | 'dev';
  flags: string[];
  /** The only `EXPO_PUBLIC_` settings that reach the bundle. Those of the shell and of `.env` are left out. */
  settings?: Environment;
}

export function exportApp({ root = '.', flags, settings }: ExportOptions): void {
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('EXPO_PUBLIC_'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...flags], {
    cwd: root,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...Object.fromEntries(inherited),
      ...settings,
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}

/** Lends `work` a folder that holds an export of the release entry. */
export async function withReleaseExport<Result>(
  { flags, settings }: Omit<ExportOptions, 'root'>,
  work: (folder: string) => Result | Promise<Result>,
): Promise<Result> {
  // Expo exports only into the project.
  mkdirSync('dist', { recursive: true });
  const folder = mkdtempSync('dist/scratch-');
  try {
    exportApp({ flags: [...flags, '--output-dir', folder], settings });
    return await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
