import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { connectionSetupError } from '@/server/db/connection-fault';
import { SetupError } from '@/server/settings';

// Linux packages let the local user in through this socket, where TCP would ask for a password.
const SOCKET_FOLDER = '/var/run/postgresql';

/** A database on the PostgreSQL of this machine, signing in as the current user. */
export function localDatabaseUrl(name: string): string {
  const socket = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `?host=${SOCKET_FOLDER}` : '';
  return `postgres://${encodeURIComponent(process.env.PGUSER ?? userInfo().username)}@localhost:5432/${name}${socket}`;
}

function parsed(url: string): URL {
  if (!URL.canParse(url))
    throw new SetupError(
      'Set DATABASE_URL to an address such as postgres://user:password@localhost:5432/pacewright.',
    );
  return new URL(url);
}

/** The address of another database on the same server. */
export function siblingDatabaseUrl(url: string, name: string): string {
  return Object.assign(parsed(url), { pathname: name }).href;
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function quotedName(url: string): string {
  return escapeIdentifier(decodeURIComponent(parsed(url).pathname.slice(1)));
}

export async function ensureDatabase(url: string): Promise<void> {
  const create = `create database ${quotedName(url)}`;
  await runStatement(url, 'select')
    .catch((error: unknown) => {
      if (!(error instanceof DatabaseError)) throw error;
      return runStatement(siblingDatabaseUrl(url, 'postgres'), create);
    })
    .catch((error: unknown) => {
      throw connectionSetupError(error);
    });
}

export function dropDatabase(url: string): Promise<void> {
  return runStatement(
    siblingDatabaseUrl(url, 'postgres'),
    `drop database if exists ${quotedName(url)} with (force)`,
  );
}
