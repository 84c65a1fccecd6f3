// The dev server's worker process. Its parent sends the clock's offset whenever the clock is moved.
import { closeContext, openContext } from '@/server/context';
import { runUntilStopped } from '@/server/lifecycle';
import { configuredServices } from '@/server/services';
import { readSettings } from '@/server/settings';
import { startWorker } from '@/server/worker';

import { createDevClock } from './dev-clock';

const clock = createDevClock();
process.on('message', (offsetMs: number) => {
  clock.offsetMs = offsetMs;
  process.send?.('moved');
});

runUntilStopped(async () => {
  const ctx = await openContext(readSettings(process.env), { ...configuredServices(process.env), clock });
  const worker = startWorker(ctx);
  return () => worker.stop().then(() => closeContext(ctx));
});
