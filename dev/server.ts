import { runUntilStopped } from '@/server/lifecycle';
import { loadEnvironment } from '@/server/settings';

import { startDevServer } from './dev-server';
import { printPlaces, serverPlaces } from './places';

runUntilStopped(async () => {
  const dev = await startDevServer(loadEnvironment());
  printPlaces(serverPlaces(dev));
  return dev.stop;
});
