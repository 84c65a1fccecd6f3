// The dev server on a scratch database and a free port. It reads no `.env`, and cleans up even if its parent is killed.
import { rm } from 'node:fs/promises';

import { startDevServer } from '@/dev/dev-server';
import { sourcesStateFile } from '@/dev/stand-ins';
import { runUntilStopped } from '@/server/lifecycle';
import { freePort } from '@/test/server/free-port';
import { createScratchDatabase } from '@/test/server/scratch-database';

runUntilStopped(async () => {
  const database = await createScratchDatabase();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = { DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: url };
  const cleanUp = () => Promise.all([database.drop(), rm(sourcesStateFile(database.url), { force: true })]);

  const dev = await startDevServer(settings, { hasDemoRider: false }).catch(async (error) => {
    await cleanUp();
    throw error;
  });
  if (process.connected) process.send?.({ url, databaseUrl: database.url });
  return () => dev.stop().finally(cleanUp);
});
