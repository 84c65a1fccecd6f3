import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const CONNECT_TIMEOUT_MS = 10_000;
export const CASING = 'snake_case';

/** Drizzle's own never gives a connection back if `begin` fails on it, so each outage would shrink the pool for good. */
function transactionsOn(pool: Pool): Database['transaction'] {
  const sessionOn = oncePer((client: PoolClient) => drizzle({ client, casing: CASING }));
  return async (work, config) => {
    const client = await pool.connect();
    return sessionOn(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
}

export function openDatabase(settings: Settings, log: Logger): Database {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without both listeners, a dropped connection would end the process.
  const noteLoss = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  return Object.assign(drizzle({ client: pool, casing: CASING }), { transaction: transactionsOn(pool) });
}

function oncePer<Key extends object, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const built = new WeakMap<Key, Value>();
  return (key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

/** Builds something once for each database: mostly a prepared statement, which doubles a hot read's rate. */
export const oncePerDatabase: <Value>(build: (db: Database) => Value) => (db: Database) => Value = oncePer;
