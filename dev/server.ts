import { runUntilStopped } from '@/server/lifecycle';
import { loadEnvironment } from '@/server/settings';

import { startDevServer } from './dev-server';

runUntilStopped(async () => {
  const dev = await startDevServer(loadEnvironment());
  console.log(`API: ${dev.ctx.settings.PUBLIC_URL}`);
  return dev.stop;
});
