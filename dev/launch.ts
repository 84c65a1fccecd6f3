// `npm run dev`: the dev server, then Expo.
import { spawn } from 'node:child_process';

import { runUntilStopped } from '@/server/lifecycle';

import { expoPort, networkHost } from './addresses';
import { loadDevEnvironment, startDevServer } from './dev-server';
import { printPlaces, serverPlaces } from './places';
import { tieTo } from './tie-to';

runUntilStopped(async () => {
  const environment = loadDevEnvironment();
  const host = networkHost();
  const dev = await startDevServer(environment, { networkHost: host });

  const port = expoPort(environment);
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--go', '--port', port], {
    cwd: __dirname,
    stdio: 'inherit',
    // Offline mode only stops Expo's CLI calling Expo's servers; phones still connect.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Metro would ask for an `import()` outside this folder at "/../", which no URL can hold.
      EXPO_NO_METRO_LAZY: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(dev.ctx.settings.PORT),
    },
  });
  const stopExpo = tieTo(expo);

  printPlaces({
    'In a browser': `http://localhost:${port}`,
    ...(host && { 'On a phone': `exp://${host}:${port} in Expo Go, on the same network` }),
    ...serverPlaces(dev),
  });
  return () => Promise.all([stopExpo(), dev.stop()]);
});
