import { randomBytes } from 'node:crypto';

import { dropDatabase, ensureDatabase, localDatabaseUrl, siblingDatabaseUrl } from '@/dev/local-database';

/** A new, empty database on the server that DATABASE_URL names, or else on the local one. */
export async function createScratchDatabase() {
  const server = process.env.DATABASE_URL || localDatabaseUrl('postgres');
  const url = siblingDatabaseUrl(server, `pacewright_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
