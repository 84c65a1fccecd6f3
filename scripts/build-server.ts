import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['server/main.ts', 'server/commands/*.ts'],
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  sourcemap: true,
  logLevel: 'info',
});
