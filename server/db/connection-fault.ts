import { TimeoutError, withTimeout } from 'es-toolkit';
import { DatabaseError } from 'pg';

import { SetupError } from '../settings';

const UNKNOWN_DATABASE = '3D000';

/** One sentence for a first connection that failed. */
export function connectionSetupError(error: unknown): SetupError {
  // With no password to give, pg fails by itself, with a plain error that names SASL.
  const wasRefused =
    (error instanceof DatabaseError && !isDatabaseOutage(error)) || String(error).includes('SASL');
  const lacksDatabase = error instanceof DatabaseError && error.code === UNKNOWN_DATABASE;
  const problem = lacksDatabase
    ? 'has no such database'
    : wasRefused
      ? 'refused the login'
      : "can't be reached";
  return new SetupError(
    `PostgreSQL ${problem}: set DATABASE_URL to a running server, as in postgres://user:password@localhost:5432/pacewright.`,
  );
}

// Node's socket errors, and the SQLSTATE classes for a lost connection, a shutdown and a full server.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|08|57P|53300)/;
// pg gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof TimeoutError) return true;
  const hasOutageCode = 'code' in error && OUTAGE_CODE.test(String(error.code));
  return hasOutageCode || OUTAGE_MESSAGE.test(error.message) || isDatabaseOutage(error.cause);
}

const PROMPT_ANSWER_MS = 5000;

/** For the small statement that a request begins with: a database that has frozen then counts as absent. */
export function promptly<Result>(statement: PromiseLike<Result>): Promise<Result> {
  return withTimeout(async () => statement, PROMPT_ANSWER_MS);
}
