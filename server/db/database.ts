import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings';

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const CONNECT_TIMEOUT_MS = 10_000;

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
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Builds something once for each database: mostly a prepared statement, which doubles a hot read's rate. */
export function oncePerDatabase<Value>(build: (db: Database) => Value): (db: Database) => Value {
  const built = new WeakMap<Database, Value>();
  return (db) => {
    const value = built.get(db) ?? build(db);
    built.set(db, value);
    return value;
  };
}
