import { runUntilStopped } from '@/server/lifecycle';

import { loadDevEnvironment, startDevServer } from './dev-server';
import { printPlaces, serverPlaces } from './places';

runUntilStopped(async () => {
  const dev = await startDevServer(loadDevEnvironment());
  printPlaces(serverPlaces(dev));
  return dev.stop;
});
